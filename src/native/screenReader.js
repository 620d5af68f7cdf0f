import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  announce: message => AccessibilityInfo.announceForAccessibility(message),
  /** Moves the screen reader's focus to a host view's ref. */
  focus: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),

  /** Calls `listener(isEnabled)` on each change. Returns the function that unsubscribes. */
  onChange(listener) {
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      listener,
    );
    return () => subscription.remove();
  },
};
