import { AppState } from 'react-native';

function onState(expectedState, listener) {
  const subscription = AppState.addEventListener('change', state => {
    if (state === expectedState) {
      listener();
    }
  });
  return () => subscription.remove();
}

/** Each `on…` function returns the function that unsubscribes. */
export const appState = {
  isInBackground: () => AppState.currentState === 'background',
  onForeground: listener => onState('active', listener),
  onBackground: listener => onState('background', listener),
  /** iOS only: a call, a system dialog or the app switcher covers the app. */
  onInactive: listener => onState('inactive', listener),
};
