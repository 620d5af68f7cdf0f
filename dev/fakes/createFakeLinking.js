import { createEmitter } from '../../src/utils/createEmitter';

export function createFakeLinking({ deviceLog }) {
  const incomingUrls = createEmitter();
  let initialUrl = null;
  let hasHandlerApp = true;

  return {
    async openUrl(url) {
      if (!hasHandlerApp) {
        throw new Error(`Unable to open URL: ${url}`);
      }
      deviceLog.record('openUrl', url);
    },
    openAppSettings: async () => deviceLog.record('openSettings', 'app'),
    getInitialUrl: async () => initialUrl,
    onUrl: incomingUrls.subscribe,

    receiveUrl: incomingUrls.emit,
    setInitialUrl(url) {
      initialUrl = url;
    },
    setHasHandlerApp(value) {
      hasHandlerApp = value;
    },
  };
}
