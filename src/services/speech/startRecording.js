import { millisecondsInMinute } from 'date-fns/constants';
import { createTranscriber } from './createTranscriber';

const MAX_RECORDING_MS = 10 * millisecondsInMinute;
/** Hands-free: the silence that ends a note, and the longer wait for its first word. */
const END_SILENCE_MS = 2000;
const FIRST_WORD_TIMEOUT_MS = 8000;
const DISCARDED_OUTCOMES = ['cancelled', 'tooShort'];

/**
 * Records and transcribes until `end` is called or something interrupts.
 * `result` resolves with `{outcome, text, endedAt}`, and never rejects.
 *
 * @param {object} listeners
 * @param {(progress: {level: number, durationMs: number}) => void} listeners.onAudio
 * @param {(transcript: {text: string, isPreview: boolean}) => void} listeners.onText
 * @param {() => void} listeners.onFinishing The microphone is closing, and the last decode follows.
 */
export function startRecording(
  { microphone, decoder, appState, clock, errors },
  { onAudio, onText, onFinishing },
) {
  let stopsOnSilence = false;
  let end;
  const ending = new Promise(resolve => {
    end = resolve;
  });

  function handleEngineError(error) {
    errors.logError(error);
    end('engineFailed');
  }

  const transcriber = createTranscriber({
    decode: decoder.decode,
    onText,
    onError: handleEngineError,
  });
  const { detector } = transcriber;

  function handleSamples(samples) {
    transcriber.append(samples);
    const durationMs = detector.getDurationMs();
    onAudio({ level: detector.getLevel(), durationMs });
    if (durationMs >= MAX_RECORDING_MS) {
      end('timeLimit');
    } else if (stopsOnSilence && hasSpeakerFinished(detector)) {
      end('completed');
    }
  }

  async function recordUntilEnd() {
    const interrupt = () => end('interrupted');
    const closeMicrophone = microphone.open({
      onSamples: handleSamples,
      onUnavailable: interrupt,
    });
    decoder.loadModel().catch(handleEngineError);
    const subscriptions = [
      appState.onInactive(interrupt),
      appState.onBackground(interrupt),
    ];

    const endReason = await ending;
    // iOS can suspend the app during the last decode, for hours.
    const endedAt = clock.now();
    subscriptions.forEach(unsubscribe => unsubscribe());
    const draining = closeMicrophone();
    if (DISCARDED_OUTCOMES.includes(endReason)) {
      transcriber.discard();
      return { outcome: endReason, text: '', endedAt };
    }
    onFinishing();
    const { text, hasFailed } = await transcriber.finish(draining);
    return {
      outcome: getOutcome({
        endReason: hasFailed ? 'engineFailed' : endReason,
        hasText: text !== '',
        detector,
      }),
      text,
      endedAt,
    };
  }

  return {
    result: recordUntilEnd(),
    /** @type {(reason: 'completed'|'cancelled'|'tooShort') => void} Only the first call counts. */
    end,
    ignoreNext: detector.ignoreNext,
    stopOnSilence() {
      stopsOnSilence = true;
    },
  };
}

/** True when a hands-free recording has been silent for long enough to end. */
export function hasSpeakerFinished(detector) {
  const lastRange = detector.getSpeechRanges().at(-1);
  const deadlineMs = lastRange
    ? lastRange.endMs + END_SILENCE_MS
    : FIRST_WORD_TIMEOUT_MS;
  return detector.getDurationMs() >= deadlineMs;
}

function getOutcome({ endReason, hasText, detector }) {
  if (endReason === 'engineFailed') {
    return hasText ? 'incomplete' : 'engineFailed';
  }
  if (hasText) {
    return endReason;
  }
  // During a call, Android starts the recorder and gives it only zeros.
  const expectsSignal =
    endReason === 'interrupted' || detector.getDurationMs() > 0;
  return expectsSignal && !detector.hasSignal()
    ? 'microphoneBusy'
    : 'nothingHeard';
}
