/** Behaves as Android does, where `check` cannot tell a refusal from a question not yet asked. */
export function createFakeMicrophonePermission({ deviceLog }) {
  let state = 'granted';

  return {
    check: async () => (state === 'granted' ? 'granted' : 'requestable'),
    async request() {
      if (state === 'undetermined') {
        deviceLog.record('requestPermission', 'microphone');
        state = 'granted';
      }
      return state === 'granted' ? 'granted' : 'blocked';
    },

    /** @param {'granted'|'undetermined'|'denied'} value From 'undetermined', the user allows it when asked. */
    setState(value) {
      state = value;
    },
  };
}
