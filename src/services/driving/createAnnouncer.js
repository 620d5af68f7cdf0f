import { Mutex } from 'async-mutex';

/**
 * Speaks messages in order. One that arrives during a recording waits for it to end.
 *
 * @param {(canSpeak: boolean) => void} onAvailabilityChange
 */
export function createAnnouncer(
  { textToSpeech, speech, locale, appState, errors },
  onAvailabilityChange,
) {
  const mutex = new Mutex();
  let messages = [];
  let hasVoice = false;
  let isStarted = false;

  async function speakMessages() {
    if (!hasVoice) {
      hasVoice = await textToSpeech.selectOfflineVoice(
        `en-${locale.getRegion().countryCode}`,
      );
    }
    // In the background, the phone may be in a call.
    if (!hasVoice || appState.isInBackground()) {
      messages = [];
    }
    while (messages.length > 0 && speech.isIdle()) {
      await textToSpeech.speak(messages.shift());
    }
  }

  async function flushMessages() {
    try {
      await mutex.runExclusive(speakMessages);
    } catch (error) {
      errors.logError(error);
      hasVoice = false;
      messages = [];
    }
    onAvailabilityChange(hasVoice);
  }

  /** Does nothing unless the announcer is started. */
  function announce(message) {
    if (isStarted) {
      messages.push(message);
      flushMessages();
    }
  }

  /** Returns the function that silences the announcer. */
  function start() {
    isStarted = true;
    flushMessages();
    const unsubscribe = speech.store.subscribe(() => {
      if (messages.length > 0 && speech.isIdle()) {
        flushMessages();
      }
    });
    return () => {
      isStarted = false;
      messages = [];
      unsubscribe();
      textToSpeech.stop().catch(errors.logError);
    };
  }

  return { announce, start };
}
