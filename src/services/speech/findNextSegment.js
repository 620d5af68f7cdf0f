/** Audio kept around the speech, for a soft first or last word that the detector missed. */
const EDGE_PADDING_MS = 1000;
/** Longer than a gap within a word, and long enough for a final consonant to fade. */
const SHORT_PAUSE_MS = 300;
/** A breath between phrases. It ends a segment that is long enough. */
const PHRASE_PAUSE_MS = 460;
/** Ends a segment of any length, because Whisper invents text for a long silence. */
const LONG_PAUSE_MS = 2500;
/** A short note stays in one segment, so that a hesitation does not become a full stop. */
const MIN_FIRST_SEGMENT_MS = 6000;
/** Later segments are shorter, which leaves less to decode on release. */
const MIN_SEGMENT_MS = 3000;
/** With its padding, a segment must fit in Whisper's window of 30 s. */
const MAX_SEGMENT_MS = 24_000;
/** Speech with no pause is cut at the quietest moment in this much of the segment's end. */
const FORCED_CUT_WINDOW_MS = 4000;

/**
 * @typedef {object} Segment
 * @property {number} startMs
 * @property {number} endMs
 * @property {number} requiredEndMs A decode that reaches this time has all of the segment's speech.
 * @property {'speaking'|'paused'|'closed'} state A segment can grow until it is closed.
 */

/**
 * The audio to decode next.
 *
 * @param {object} detector From `createSpeechDetector`.
 * @param {{fromMs: number, hasEnded: boolean}} recording `fromMs` is the end of the previous segment.
 * @returns {?Segment} Null when no speech follows `fromMs`.
 */
export function findNextSegment(detector, { fromMs, hasEnded }) {
  const durationMs = detector.getDurationMs();
  const ranges = detector
    .getSpeechRanges()
    .filter(range => range.endMs > fromMs);
  if (ranges.length === 0) {
    return null;
  }
  const startMs = Math.max(fromMs, ranges[0].startMs - EDGE_PADDING_MS);
  const limitMs = startMs + MAX_SEGMENT_MS;
  const pauses = listPauses(ranges, durationMs).filter(
    pause => pause.startMs <= limitMs,
  );
  const endAtPause = (pause, state, paddingMs) => ({
    startMs,
    endMs: Math.min(durationMs, pause.startMs + paddingMs),
    requiredEndMs: Math.min(durationMs, pause.startMs + SHORT_PAUSE_MS),
    state,
  });

  const finalPause = pauses.find(
    pause => pause.durationMs >= LONG_PAUSE_MS || (hasEnded && pause.isLast),
  );
  if (finalPause) {
    return endAtPause(finalPause, 'closed', EDGE_PADDING_MS);
  }
  // Taking the last one lets a slow engine catch up in fewer calls.
  const phrasePause = pauses
    .filter(pause => pause.durationMs >= PHRASE_PAUSE_MS)
    .at(-1);
  const minSegmentMs = fromMs === 0 ? MIN_FIRST_SEGMENT_MS : MIN_SEGMENT_MS;
  if (phrasePause && phrasePause.startMs - ranges[0].startMs >= minSegmentMs) {
    return endAtPause(phrasePause, 'closed', SHORT_PAUSE_MS);
  }
  const lastPause = pauses.find(pause => pause.isLast);
  if (lastPause) {
    const state =
      lastPause.durationMs >= SHORT_PAUSE_MS ? 'paused' : 'speaking';
    return endAtPause(lastPause, state, SHORT_PAUSE_MS);
  }
  const endMs = detector.findQuietestTime({
    startMs: limitMs - FORCED_CUT_WINDOW_MS,
    endMs: limitMs,
  });
  return { startMs, endMs, requiredEndMs: endMs, state: 'closed' };
}

/** The gap after each speech range. The last one runs to the end of the audio, and may be empty. */
function listPauses(ranges, durationMs) {
  return ranges.map(({ endMs }, index) => ({
    startMs: endMs,
    durationMs: (ranges[index + 1]?.startMs ?? durationMs) - endMs,
    isLast: index === ranges.length - 1,
  }));
}
