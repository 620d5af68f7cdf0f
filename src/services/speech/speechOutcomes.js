/**
 * How an attempt to record ended. The first four come with text.
 *
 * @typedef {'completed'|'interrupted'|'timeLimit'|'incomplete'|'cancelled'|'tooShort'|'nothingHeard'
 *   |'microphoneBusy'|'microphoneAllowed'|'microphoneDenied'|'modelNotReady'|'engineFailed'|'saveFailed'} SpeechOutcome
 */

/** What the user is told, on screen or aloud. 'completed' and 'cancelled' need no message. */
export const SPEECH_OUTCOME_MESSAGES = {
  interrupted: 'The recording was interrupted. What you said was kept.',
  timeLimit: 'Recordings stop at 10 minutes. What you said was kept.',
  incomplete: 'The last part couldn’t be transcribed. The rest was kept.',
  tooShort: 'Keep holding the button while you talk.',
  nothingHeard: 'Didn’t catch that.',
  microphoneBusy: 'A call or another app is using the microphone.',
  microphoneAllowed: 'The microphone is ready. Hold the button and talk.',
  microphoneDenied: 'The microphone is off for Saykeep.',
  modelNotReady: 'The voice model isn’t ready yet.',
  engineFailed:
    'Voice didn’t work. If it happens again, download the voice model again in Settings.',
  saveFailed:
    'Your note couldn’t be saved yet. It’s waiting on the Home screen.',
};
