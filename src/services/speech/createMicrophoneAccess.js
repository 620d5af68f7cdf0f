import { createStore } from 'zustand/vanilla';

/** Tracks the microphone permission as `status`: 'undetermined', 'granted' or 'denied'. */
export function createMicrophoneAccess({ microphonePermission, linking }) {
  const store = createStore(() => ({ status: 'undetermined' }));
  const getStatus = () => store.getState().status;

  function recordResult(result) {
    store.setState({ status: result === 'granted' ? 'granted' : 'denied' });
  }

  async function refreshStatus() {
    const result = await microphonePermission.check();
    if (result !== 'requestable') {
      recordResult(result);
    } else if (getStatus() === 'granted') {
      // A refusal is kept, because Android's check reports that as 'requestable' too.
      store.setState({ status: 'undetermined' });
    }
  }

  async function requestAccess() {
    const result = await microphonePermission.request();
    recordResult(result);
    return result;
  }

  /** After a refusal: asks again where the system allows it, and opens its settings otherwise. */
  async function restoreAccess() {
    if ((await requestAccess()) === 'blocked') {
      await linking.openAppSettings();
    }
  }

  return { store, getStatus, refreshStatus, requestAccess, restoreAccess };
}
