import { createStore } from 'zustand/vanilla';
import { createDecoder } from './createDecoder';
import { createMicrophone } from './createMicrophone';
import { startRecording } from './startRecording';

/** A shorter hold is a tap. */
const MIN_HOLD_MS = 500;
/** The microphone hears the haptic. This covers its length and the recorder's latency. */
const HAPTIC_NOISE_MS = 200;
/** Enough bars for the waveform on the widest phone. */
const LEVEL_HISTORY_LENGTH = 44;

const INITIAL_STATE = {
  /** @type {'idle'|'listening'|'finishing'} */
  status: 'idle',
  isLocked: false,
  text: '',
  durationMs: 0,
  /** Input levels from 0 to 1, oldest first. */
  levels: new Array(LEVEL_HISTORY_LENGTH).fill(0),
};

/** The app's one recording at a time, and the rules of the hold gesture. */
export function createSpeechSession(dependencies) {
  const { appState, clock, errors, haptics, wakeLock } = dependencies;
  const microphone = createMicrophone(dependencies);
  const decoder = createDecoder(dependencies);
  const store = createStore(() => INITIAL_STATE);
  /** `{recording, options, startedAt}` while the user can still end or lock the recording. */
  let active = null;

  const isHeld = () => active !== null && !store.getState().isLocked;

  function triggerHaptic(type) {
    active.recording.ignoreNext(HAPTIC_NOISE_MS);
    haptics.trigger(type);
  }

  function createListeners({ onFinishedText }) {
    return {
      onAudio: ({ level, durationMs }) =>
        store.setState(({ levels }) => ({
          durationMs,
          levels: [...levels.slice(1), level],
        })),
      onText({ text, isPreview }) {
        store.setState({ text });
        if (!isPreview) {
          onFinishedText?.(text);
        }
      },
      onFinishing() {
        active = null;
        store.setState({ status: 'finishing' });
      },
    };
  }

  /**
   * Call it on touch-down, while `status` is 'idle'.
   *
   * @param {object} options
   * @param {boolean} [options.locksOnTap] A tap locks the recording instead of cancelling it.
   * @param {boolean} [options.isHandsFree] Once locked, the recording ends on silence.
   * @param {(text: string) => void} [options.onFinishedText] Receives all text so far at each pause.
   * @returns {Promise<{outcome: import('./speechOutcomes').SpeechOutcome, text: string, endedAt: number}>}
   */
  async function record(options) {
    const releaseWakeLock = wakeLock.acquire();
    const recording = startRecording(
      { microphone, decoder, appState, clock, errors },
      createListeners(options),
    );
    active = { recording, options, startedAt: clock.now() };
    triggerHaptic('medium');
    store.setState({ ...INITIAL_STATE, status: 'listening' });

    const result = await recording.result;
    releaseWakeLock();
    store.setState({ status: 'idle' });
    return result;
  }

  function endRecording(reason) {
    active?.recording.end(reason);
    active = null;
  }

  function discardRecording(reason) {
    if (active) {
      triggerHaptic('warning');
      endRecording(reason);
    }
  }

  /** Keeps a held recording going after the finger lifts. */
  function lock() {
    if (!isHeld()) {
      return;
    }
    triggerHaptic('light');
    if (active.options.isHandsFree) {
      active.recording.stopOnSilence();
    }
    store.setState({ isLocked: true });
  }

  /** Call it when the finger lifts. */
  function release() {
    if (!isHeld()) {
      return;
    }
    if (clock.now() - active.startedAt >= MIN_HOLD_MS) {
      endRecording('completed');
    } else if (active.options.locksOnTap) {
      lock();
    } else {
      discardRecording('tooShort');
    }
  }

  return {
    store,
    record,
    isIdle: () => store.getState().status === 'idle',
    isHeld,
    lock,
    release,
    /** Ends the recording and keeps what was said. */
    stop: () => endRecording('completed'),
    cancel: () => discardRecording('cancelled'),
  };
}
