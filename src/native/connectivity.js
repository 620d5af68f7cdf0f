import NetInfo from '@react-native-community/netinfo';

// On iOS the library otherwise polls a Google host. This must precede its first use.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Uses `isConnected`, because `isInternetReachable` stays false without that poll. */
export const connectivity = {
  async isOnline() {
    const { isConnected } = await NetInfo.fetch();
    return isConnected !== false;
  },

  /** Calls `listener` on each change from offline to online. Returns the function that unsubscribes. */
  onReconnect(listener) {
    let wasOffline = false;
    return NetInfo.addEventListener(({ isConnected }) => {
      if (wasOffline && isConnected) {
        listener();
      }
      wasOffline = !isConnected;
    });
  },
};
