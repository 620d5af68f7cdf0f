import seedrandom from 'seedrandom';
import { SAMPLE_RATE_HZ } from '../../src/constants/audio';
import { sumBy } from '../../src/utils/collections';

const FULL_SCALE = 32767;
/** The noise swells and fades by this much, as speed and road surface change. */
const ROAD_SWELL_DB = 3;

/** The mean power in dB relative to full scale. */
export function getPowerDb(samples) {
  return (
    10 *
    Math.log10(
      sumBy(samples, sample => (sample / FULL_SCALE) ** 2) / samples.length,
    )
  );
}

export function applyGain(samples, gainDb) {
  const gain = 10 ** (gainDb / 20);
  return samples.map(sample => sample * gain);
}

export function convertToPcm(samples) {
  return Int16Array.from(samples, sample =>
    Math.max(-FULL_SCALE, Math.min(FULL_SCALE, Math.round(sample))),
  );
}

function createLowPassFilter(cutoffHz) {
  const weight = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
  let output = 0;
  return input => {
    output += weight * (input - output);
    return output;
  };
}

/** Synthetic cabin noise: rumble, tyre roar, an engine tone and a turn signal, with a slow swell. */
export function createRoadNoise({ sampleCount, powerDb, seed }) {
  const getRandom = seedrandom(seed);
  const getWhiteNoise = () => getRandom() * 2 - 1;
  const filterRumble = createLowPassFilter(120);
  const filterRoar = createLowPassFilter(1000);
  const engineHz = 60 + 60 * getRandom();
  const swellHz = 0.1 + 0.15 * getRandom();
  const swellPhase = 2 * Math.PI * getRandom();

  const samples = Float32Array.from({ length: sampleCount }, (_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    const swellDb =
      ROAD_SWELL_DB * Math.sin(2 * Math.PI * swellHz * seconds + swellPhase);
    const road =
      filterRumble(getWhiteNoise()) + 0.15 * filterRoar(getWhiteNoise());
    const engine = 0.05 * Math.sin(2 * Math.PI * engineHz * seconds);
    const turnSignal = seconds % 0.4 < 0.005 ? 0.3 * getWhiteNoise() : 0;
    return (road + engine) * 10 ** (swellDb / 20) + turnSignal;
  });
  return applyGain(samples, powerDb - getPowerDb(samples));
}
