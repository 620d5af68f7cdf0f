import { SAMPLE_RATE_HZ } from '../../constants/audio';
import { sumBy } from '../../utils/collections';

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
 * Measures the power above `cutoffHz`, frame by frame. The noise floor is the
 * lowest smoothed power of the last `windowFrameCount` frames: speech dips to it
 * between words, and steady noise never leaves it.
 */
export function createBandMeter({ cutoffHz, windowFrameCount }) {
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
    if (smoothedPowers.length > windowFrameCount) {
      smoothedPowers.shift();
    }
    return power;
  }

  return {
    measurePower,
    /** Infinity until enough frames have been measured. */
    getNoiseFloor: () => Math.min(...smoothedPowers),
  };
}
