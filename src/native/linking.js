import { Linking } from 'react-native';

export const linking = {
  /** Rejects when no installed app handles `url`. */
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  /** The URL that launched the app, or null. */
  getInitialUrl: () => Linking.getInitialURL(),

  /** Calls `listener` with each URL that opens the running app. Returns the function that unsubscribes. */
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
