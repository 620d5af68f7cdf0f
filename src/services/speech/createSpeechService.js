import { createDictation } from './createDictation';
import { createMicrophoneAccess } from './createMicrophoneAccess';
import { createSpeechSession } from './createSpeechSession';
import { createWakeLock } from './createWakeLock';

/** Speech to text for every screen. `listen` returns the text, and `dictateNote` saves it. */
export function createSpeechService(dependencies) {
  const { appState, errors, keepAwake, voiceModel } = dependencies;
  const microphoneAccess = createMicrophoneAccess(dependencies);
  const wakeLock = createWakeLock(keepAwake);
  const { record, ...session } = createSpeechSession({
    ...dependencies,
    wakeLock,
  });

  /** True for a moment after launch, until the model's file has been looked for. */
  const isCheckingModel = () =>
    voiceModel.store.getState().status === 'checking';

  /** @returns {?('microphoneDenied'|'modelNotReady')} */
  function getUnavailableReason() {
    if (microphoneAccess.getStatus() === 'denied') {
      return 'microphoneDenied';
    }
    return voiceModel.store.getState().isReady || isCheckingModel()
      ? null
      : 'modelNotReady';
  }

  /** Calls `listener` when `getUnavailableReason` changes. Returns the function that unsubscribes. */
  function onAvailabilityChange(listener) {
    let lastReason = getUnavailableReason();
    function compareReason() {
      if (getUnavailableReason() !== lastReason) {
        lastReason = getUnavailableReason();
        listener();
      }
    }
    const subscriptions = [microphoneAccess.store, voiceModel.store].map(
      store => store.subscribe(compareReason),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  /** The session's `record`, when voice is available. The hold that raises the permission dialog records nothing. */
  async function listen(options = {}) {
    if (!session.isIdle() || isCheckingModel()) {
      return { outcome: 'cancelled', text: '' };
    }
    const unavailableReason = getUnavailableReason();
    if (unavailableReason) {
      return { outcome: unavailableReason, text: '' };
    }
    if (microphoneAccess.getStatus() === 'granted') {
      return record(options);
    }
    const isGranted = (await microphoneAccess.requestAccess()) === 'granted';
    return {
      outcome: isGranted ? 'microphoneAllowed' : 'microphoneDenied',
      text: '',
    };
  }

  /** Follows the permission, which the user can change in the system's settings. */
  function start() {
    const refreshAccess = () =>
      errors.runInBackground(
        microphoneAccess.refreshStatus,
        'The microphone couldn’t be checked.',
      );
    refreshAccess();
    const unsubscribe = appState.onForeground(refreshAccess);
    return () => {
      unsubscribe();
      session.stop();
    };
  }

  return {
    ...session,
    ...createDictation(dependencies, listen),
    microphoneAccess,
    wakeLock,
    getUnavailableReason,
    onAvailabilityChange,
    listen,
    start,
  };
}
