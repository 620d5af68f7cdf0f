import { createEmitter } from '../../src/utils/createEmitter';

export function createFakeConnectivity() {
  const reconnects = createEmitter();
  let isConnected = true;

  return {
    isOnline: async () => isConnected,
    onReconnect: reconnects.subscribe,
    setOnline(isOnline) {
      const wasConnected = isConnected;
      isConnected = isOnline;
      if (isOnline && !wasConnected) {
        reconnects.emit();
      }
    },
  };
}
