import alea from 'seedrandom/lib/alea';
import { SAMPLE_RATE_HZ, SAMPLES_PER_MS } from '../../src/constants/audio';

const PITCH_HZ = 140;
const SPEECH_AMPLITUDE = 6000;
const ROOM_NOISE_AMPLITUDE = 30;
const MIN_SYLLABLE_MS = 260;
const MAX_SYLLABLE_MS = 560;
/** How far the level falls between two syllables. */
const SYLLABLE_DEPTH_DB = 44;

/** Makes repeatable test audio: syllables of a buzzing voice over steady noise. */
export function createAudioSynthesizer({
  seed = 'audio',
  speechAmplitude = SPEECH_AMPLITUDE,
  noiseAmplitude = ROOM_NOISE_AMPLITUDE,
} = {}) {
  const getRandom = alea(seed);
  const getNoiseSample = () => (getRandom() * 2 - 1) * noiseAmplitude;
  let syllable = { index: 0, length: 0 };

  function createSyllable() {
    const durationMs =
      MIN_SYLLABLE_MS + getRandom() * (MAX_SYLLABLE_MS - MIN_SYLLABLE_MS);
    return {
      index: 0,
      length: durationMs * SAMPLES_PER_MS,
      amplitude: speechAmplitude * (0.25 + 0.75 * getRandom()),
    };
  }

  function getVoiceSample() {
    if (syllable.index >= syllable.length) {
      syllable = createSyllable();
    }
    syllable.index += 1;
    const levelDb =
      SYLLABLE_DEPTH_DB *
      (Math.sin((Math.PI * syllable.index) / syllable.length) - 1);
    const sawtooth =
      (((syllable.index * PITCH_HZ) / SAMPLE_RATE_HZ) % 1) * 2 - 1;
    return syllable.amplitude * 10 ** (levelDb / 20) * sawtooth;
  }

  const createSamples = (durationMs, getSample) =>
    new Int16Array(Math.round(durationMs * SAMPLES_PER_MS)).map(getSample);

  return {
    createSpeech: durationMs =>
      createSamples(durationMs, () => getVoiceSample() + getNoiseSample()),
    createSilence: durationMs => createSamples(durationMs, getNoiseSample),
  };
}
