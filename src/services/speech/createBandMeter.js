import { SAMPLE_RATE_HZ } from '../../constants/audio';
import { sumBy } from '../../utils/collections';

export const FRAME_MS = 20;
/** Short enough to follow a car that speeds up. */
export const NOISE_WINDOW_MS = 1200;
/** A fluent phrase has no gap and would lift the floor over its own last word, so the floor rises only 6 dB in 5 s. */
const MAX_FLOOR_RISE_RATIO = 4;
const FLOOR_RISE_WINDOW_MS = 5000;
/** Averaging this many frames keeps one unusually quiet frame from setting the noise floor. */
const SMOOTHING_FRAME_COUNT = 5;

/** A second-order Butterworth high-pass filter. The returned function gives the mean power of a filtered frame. */
function createHighPassFilter(cutoffHz) {
  const angle = (2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ;
  const alpha = Math.sin(angle) / Math.SQRT2;
  const b0 = (1 + Math.cos(angle)) / 2 / (1 + alpha);
  const a1 = (-2 * Math.cos(angle)) / (1 + alpha);
  const a2 = (1 - alpha) / (1 + alpha);
  let state1 = 0;
  let state2 = 0;

  return frame => {
    let energy = 0;
    for (let index = 0; index < frame.length; index += 1) {
      const input = b0 * frame[index];
      const output = input + state1;
      state1 = state2 - 2 * input - a1 * output;
      state2 = input - a2 * output;
      energy += output * output;
    }
    return energy / frame.length;
  };
}

/**
 * Measures the power above `cutoffHz` in frames of `FRAME_MS`. The noise floor is the
 * lowest recent power: speech dips to it between words, and steady noise never leaves it.
 */
export function createBandMeter(cutoffHz) {
  const getFilteredPower = createHighPassFilter(cutoffHz);
  const recentPowers = [];
  const smoothedPowers = [];

  function measurePower(frame) {
    const power = getFilteredPower(frame);
    recentPowers.push(power);
    if (recentPowers.length === SMOOTHING_FRAME_COUNT) {
      smoothedPowers.push(
        sumBy(recentPowers, value => value) / SMOOTHING_FRAME_COUNT,
      );
      recentPowers.shift();
    }
    if (smoothedPowers.length > FLOOR_RISE_WINDOW_MS / FRAME_MS) {
      smoothedPowers.shift();
    }
    return power;
  }

  /** Infinity until enough frames have been measured. */
  function getNoiseFloor() {
    const recentMinimum = Math.min(
      ...smoothedPowers.slice(-NOISE_WINDOW_MS / FRAME_MS),
    );
    return Math.min(
      recentMinimum,
      Math.min(...smoothedPowers) * MAX_FLOOR_RISE_RATIO,
    );
  }

  return { measurePower, getNoiseFloor };
}
