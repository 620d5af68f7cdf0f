import { Mutex } from 'async-mutex';

/** The recorder reports an interruption only by going quiet. A Bluetooth headset can take 2 s to start. */
const NO_DATA_TIMEOUT_MS = 3000;
/** How the recorder rejects during a call, or while another app records. */
const BUSY_ERROR_CODES = ['init_failed', 'start_failed'];

/** Starts and stops the recorder in order, and never while the phone is speaking. */
export function createMicrophone({ recorder, textToSpeech, errors }) {
  const mutex = new Mutex();

  /**
   * @param {{onSamples: (samples: Int16Array) => void, onUnavailable: () => void}} listeners
   * @returns {() => Promise<void>} Closes the microphone. It resolves after the last samples, and never rejects.
   */
  function open({ onSamples, onUnavailable }) {
    let timer;

    function restartTimeout() {
      clearTimeout(timer);
      timer = setTimeout(onUnavailable, NO_DATA_TIMEOUT_MS);
    }

    async function startRecorder() {
      await textToSpeech.stop().catch(errors.logError);
      await recorder.start(samples => {
        restartTimeout();
        onSamples(samples);
      });
      restartTimeout();
    }

    mutex.runExclusive(startRecorder).catch(error => {
      if (!BUSY_ERROR_CODES.includes(error.code)) {
        errors.logError(error);
      }
      onUnavailable();
    });

    return async () => {
      await mutex.runExclusive(recorder.stop).catch(errors.logError);
      clearTimeout(timer);
    };
  }

  return { open };
}
