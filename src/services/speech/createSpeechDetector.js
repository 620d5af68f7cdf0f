import { SAMPLES_PER_MS } from '../../constants/audio';
import { createBandMeter, FRAME_MS, NOISE_WINDOW_MS } from './createBandMeter';

/** The first band has the vowels without engine rumble; the second has the consonants, where road noise is weak. */
const BAND_CUTOFFS_HZ = [300, 1500];
/** Steady noise varies by less than this above its floor. */
const SPEECH_MARGIN_DB = 6;
/** A click, a tap on the phone or a turn signal is shorter than any syllable. */
const MIN_SPEECH_MS = 100;
/** Soon after speech, a shorter sound counts too: in loud noise only the peak of a syllable stands out. */
const MIN_CONTINUED_SPEECH_MS = 60;
const CONTINUATION_WINDOW_MS = 2000;
/** In squared sample units. Rounding noise must not count as speech in a near-silent room. */
const MIN_NOISE_FLOOR_POWER = 4;
/** The margin that fills the waveform. */
const FULL_LEVEL_MARGIN_DB = 40;

/**
 * Finds speech in a stream of samples by its margin over the background noise,
 * so that the result does not depend on the microphone's gain.
 *
 * @typedef {{startMs: number, endMs: number}} TimeRange From the start of the recording.
 */
export function createSpeechDetector() {
  const meters = BAND_CUTOFFS_HZ.map(createBandMeter);
  const frameSamples = new Int16Array(FRAME_MS * SAMPLES_PER_MS);
  const frames = [];
  let filledCount = 0;
  let speechRanges = [];
  let runStartMs = 0;
  let ignoredUntilMs = 0;

  const getDurationMs = () => frames.length * FRAME_MS;

  function getMinRunMs() {
    const gapMs = runStartMs - (speechRanges.at(-1)?.endMs ?? -Infinity);
    return gapMs < CONTINUATION_WINDOW_MS
      ? MIN_CONTINUED_SPEECH_MS
      : MIN_SPEECH_MS;
  }

  function classifyFrame(frame, noiseFloors) {
    const ratios = frame.powers.map((power, band) => power / noiseFloors[band]);
    frame.marginDb = 10 * Math.log10(Math.max(...ratios));
    if (frame.isIgnored || frame.marginDb < SPEECH_MARGIN_DB) {
      runStartMs = frame.endMs;
    } else if (speechRanges.at(-1)?.startMs === runStartMs) {
      speechRanges.at(-1).endMs = frame.endMs;
    } else if (frame.endMs - runStartMs >= getMinRunMs()) {
      speechRanges.push({ startMs: runStartMs, endMs: frame.endMs });
    }
  }

  function addFrame() {
    // A microphone that is starting or muted gives zeros, which say nothing about the noise.
    const isMuted = frameSamples.every(sample => sample === 0);
    const frame = {
      endMs: getDurationMs() + FRAME_MS,
      powers: meters.map(meter =>
        isMuted ? 0 : meter.measurePower(frameSamples),
      ),
      isIgnored: getDurationMs() < ignoredUntilMs,
    };
    frames.push(frame);

    const noiseFloors = meters.map(meter =>
      Math.max(meter.getNoiseFloor(), MIN_NOISE_FLOOR_POWER),
    );
    if (frame.endMs > NOISE_WINDOW_MS) {
      classifyFrame(frame, noiseFloors);
      return;
    }
    // A word at the very start stands out only once the quiet after it has been heard.
    speechRanges = [];
    runStartMs = 0;
    frames.forEach(earlierFrame => classifyFrame(earlierFrame, noiseFloors));
  }

  function append(samples) {
    let offset = 0;
    while (offset < samples.length) {
      const part = samples.subarray(
        offset,
        offset + frameSamples.length - filledCount,
      );
      frameSamples.set(part, filledCount);
      offset += part.length;
      filledCount = (filledCount + part.length) % frameSamples.length;
      if (filledCount === 0) {
        addFrame();
      }
    }
  }

  /** The end of the quietest frame in a range. */
  function findQuietestTime({ startMs, endMs }) {
    return frames
      .slice(startMs / FRAME_MS, endMs / FRAME_MS)
      .reduce((quietest, frame) =>
        frame.powers[0] < quietest.powers[0] ? frame : quietest,
      ).endMs;
  }

  /** The input level now, from 0 at the noise floor to 1. */
  function getLevel() {
    const marginDb = frames.at(-1)?.marginDb ?? 0;
    return Math.min(1, Math.max(0, marginDb / FULL_LEVEL_MARGIN_DB));
  }

  return {
    append,
    findQuietestTime,
    getDurationMs,
    getLevel,
    /** @returns {TimeRange[]} */
    getSpeechRanges: () => speechRanges,
    /** False while every sample has been zero. */
    hasSignal: () => frames.some(frame => frame.powers[0] > 0),
    /** The next `durationMs` of audio does not count as speech. */
    ignoreNext(durationMs) {
      ignoredUntilMs = getDurationMs() + durationMs;
    },
  };
}
