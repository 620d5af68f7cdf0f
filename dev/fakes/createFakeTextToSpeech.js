export function createFakeTextToSpeech({ deviceLog }) {
  let hasOfflineVoice = true;
  let speaksUntilStopped = false;
  let endUtterance = null;

  return {
    selectOfflineVoice: async () => hasOfflineVoice,
    async speak(text) {
      deviceLog.record('speak', text);
      if (speaksUntilStopped) {
        await new Promise(resolve => {
          endUtterance = resolve;
        });
      }
    },
    async stop() {
      endUtterance?.();
      endUtterance = null;
    },

    isSpeaking: () => endUtterance !== null,
    setHasOfflineVoice(value) {
      hasOfflineVoice = value;
    },
    setSpeaksUntilStopped(value) {
      speaksUntilStopped = value;
    },
  };
}
