import { Platform } from 'react-native';
import Tts from 'react-native-tts';

const DEFAULT_LANGUAGE_TAG = 'en-US';
/** An utterance that is stopped before it starts may send no event. */
const STOP_TIMEOUT_MS = 300;

let activeUtterance = null;

/** `completion` settles on the event that ends an utterance, or when `end` is called. */
function watchUtterance() {
  let end;
  let fail;
  const ending = new Promise((resolve, reject) => {
    end = () => resolve();
    fail = reject;
  });
  const subscriptions = [
    Tts.addListener('tts-finish', end),
    Tts.addListener('tts-cancel', end),
  ];
  // iOS does not declare this event, and logs an error for a listener.
  if (Platform.OS === 'android') {
    subscriptions.push(
      Tts.addListener('tts-error', ({ utteranceId }) =>
        fail(new Error(`Text-to-speech failed for utteranceId ${utteranceId}`)),
      ),
    );
  }
  const completion = ending.finally(() =>
    subscriptions.forEach(subscription => subscription.remove()),
  );
  return { completion, end, fail };
}

export const textToSpeech = {
  /** Selects an installed English voice, of `languageTag` if there is one. Resolves with false when there is none. */
  async selectOfflineVoice(languageTag) {
    await Tts.getInitStatus();
    const voices = (await Tts.voices()).filter(
      ({ language, networkConnectionRequired, notInstalled }) =>
        language.startsWith('en') &&
        !networkConnectionRequired &&
        !notInstalled,
    );
    const findVoice = tag => voices.find(({ language }) => language === tag);
    const voice =
      findVoice(languageTag) ?? findVoice(DEFAULT_LANGUAGE_TAG) ?? voices[0];
    if (!voice) {
      return false;
    }
    // The list on iOS includes novelty voices, so the system chooses within the language.
    await (Platform.OS === 'ios'
      ? Tts.setDefaultLanguage(voice.language)
      : Tts.setDefaultVoice(voice.id));
    return true;
  },

  /**
   * Resolves when `text` has been spoken or stopped. One call at a time, and
   * never while recording: on iOS it switches the audio session to playback.
   */
  async speak(text) {
    activeUtterance = watchUtterance();
    // Sent together, so that a stop() cannot arrive between them.
    Promise.all([
      Tts.setDucking(true),
      Tts.setIgnoreSilentSwitch('ignore'),
      Tts.speak(text),
    ]).catch(activeUtterance.fail);
    try {
      await activeUtterance.completion;
    } finally {
      activeUtterance = null;
    }
  },

  /** Resolves after the cancel event, on which iOS deactivates the audio session. */
  async stop() {
    if (!activeUtterance) {
      return;
    }
    const { completion, end } = activeUtterance;
    const timer = setTimeout(end, STOP_TIMEOUT_MS);
    await Tts.stop(false);
    // A failure of the utterance is the result of speak().
    await Promise.allSettled([completion]);
    clearTimeout(timer);
  },
};
