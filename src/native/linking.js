import { Linking } from 'react-native';

/** A URL that arrived while `onUrl` had no listener. */
let pendingUrl = null;

// After a background launch on iOS, the first screen mounts only after the event of a shortcut.
Linking.addEventListener('url', ({ url }) => {
  pendingUrl = url;
});

export const linking = {
  /** Rejects when no installed app handles `url`. */
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),

  /** The URL that opened the app before its first screen, or null. */
  async getInitialUrl() {
    const url = pendingUrl;
    pendingUrl = null;
    return url ?? Linking.getInitialURL();
  },

  /** Calls `listener` with each URL that opens the running app. Returns the function that unsubscribes. */
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      pendingUrl = null;
      listener(url);
    });
    return () => subscription.remove();
  },
};
