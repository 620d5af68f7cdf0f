/** Behaves as on Android. Set `preventsSuspension` to false for iOS. */
export function createFakeBackgroundTask({ appState }) {
  let isRunning = false;

  return {
    preventsSuspension: true,
    register() {},
    async start() {
      if (!isRunning && appState.isInBackground()) {
        throw new Error('ForegroundServiceStartNotAllowedException');
      }
      isRunning = true;
    },
    async stop() {
      isRunning = false;
    },

    // For tests.
    isRunning: () => isRunning,
  };
}
