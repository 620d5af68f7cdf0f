import { cleanTranscript } from './cleanTranscript';
import { createSampleBuffer } from './createSampleBuffer';
import { createSpeechDetector } from './createSpeechDetector';
import { findNextSegment } from './findNextSegment';

/** A preview needs about two new words to be worth a decode. */
const MIN_PREVIEW_SPEECH_MS = 700;
/**
 * A decode cannot be aborted, so a preview that is running on release delays the
 * note. Before a preview, the engine idles for this multiple of its last decode time.
 */
const PREVIEW_IDLE_RATIO = 1;

/**
 * Transcribes one recording while it is made, one decode at a time. It has no
 * timer: the audio received is its clock.
 *
 * @param {object} options
 * @param {(samples: Int16Array) => Promise<string>} options.decode
 * @param {(transcript: {text: string, isPreview: boolean}) => void} options.onText
 *   All text so far. A preview was cut in mid-speech, so its last word may be wrong.
 * @param {(error: Error) => void} options.onError Nothing is decoded afterwards.
 */
export function createTranscriber({ decode, onText, onError }) {
  const buffer = createSampleBuffer();
  const detector = createSpeechDetector();
  const closedTexts = [];
  let closedUntilMs = 0;
  /** The last decode of the segment that is still open: `{text, endMs, isPreview}`. */
  let openResult = null;
  let nextPreviewAtMs = 0;
  let runningJob = null;
  let hasFailed = false;
  /** @type {'recording'|'draining'|'ended'|'discarded'} */
  let status = 'recording';

  const getText = () =>
    [...closedTexts, openResult?.text].filter(Boolean).join(' ');

  function isPreviewDue() {
    const decodedUntilMs = openResult?.endMs ?? closedUntilMs;
    const newRanges = detector
      .getSpeechRanges()
      .filter(range => range.endMs > decodedUntilMs);
    if (newRanges.length === 0 || detector.getDurationMs() < nextPreviewAtMs) {
      return false;
    }
    const newSpeechStartMs = Math.max(decodedUntilMs, newRanges[0].startMs);
    return newRanges.at(-1).endMs - newSpeechStartMs >= MIN_PREVIEW_SPEECH_MS;
  }

  function closeSegment() {
    closedTexts.push(openResult.text);
    closedUntilMs = openResult.endMs;
    openResult = null;
    buffer.discardBefore(closedUntilMs);
  }

  async function decodeSegment(segment) {
    const startedAtMs = detector.getDurationMs();
    const output = await decode(buffer.copyRange(segment));
    if (status === 'discarded') {
      return;
    }
    const finishedAtMs = detector.getDurationMs();
    nextPreviewAtMs =
      finishedAtMs + (finishedAtMs - startedAtMs) * PREVIEW_IDLE_RATIO;
    const isPreview = segment.state === 'speaking';
    // Added noise can make Whisper judge a whole segment blank, words that it had heard included.
    const finishedText =
      openResult && !openResult.isPreview ? openResult.text : '';
    openResult = {
      text: cleanTranscript(output) || finishedText,
      endMs: segment.endMs,
      isPreview,
    };
    if (segment.state === 'closed') {
      closeSegment();
    }
    onText({ text: getText(), isPreview });
  }

  async function runJob(segment) {
    try {
      await decodeSegment(segment);
    } catch (error) {
      hasFailed = true;
      onError(error);
    }
    runningJob = null;
    scheduleJob();
  }

  function scheduleJob() {
    const canDecode = status === 'recording' || status === 'ended';
    if (!canDecode || hasFailed || runningJob) {
      return;
    }
    const segment = findNextSegment(detector, {
      fromMs: closedUntilMs,
      hasEnded: status === 'ended',
    });
    if (!segment) {
      return;
    }
    const isDecoded =
      openResult !== null && openResult.endMs >= segment.requiredEndMs;
    if (isDecoded && segment.state === 'closed') {
      closeSegment();
      scheduleJob();
    } else if (!isDecoded && (segment.state !== 'speaking' || isPreviewDue())) {
      runningJob = runJob(segment);
    }
  }

  function append(samples) {
    buffer.append(samples);
    detector.append(samples);
    scheduleJob();
  }

  /**
   * Decodes the speech that no decode has covered. After a failure, `text` is what had been transcribed.
   *
   * @param {Promise<void>} [draining] Resolves after the last `append`. No decode starts until then.
   */
  async function finish(draining) {
    status = 'draining';
    await draining;
    status = 'ended';
    scheduleJob();
    while (runningJob) {
      await runningJob;
    }
    return { text: getText(), hasFailed };
  }

  function discard() {
    status = 'discarded';
  }

  return { detector, append, finish, discard };
}
