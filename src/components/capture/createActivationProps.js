import { Platform } from 'react-native';

/** Makes a view that a gesture drives a button, which a screen reader or switch can activate. */
export function createActivationProps(onActivate) {
  return {
    accessible: true,
    role: 'button',
    ...Platform.select({
      ios: { onAccessibilityTap: () => onActivate() },
      android: {
        accessibilityActions: [{ name: 'activate' }],
        onAccessibilityAction: () => onActivate(),
      },
    }),
  };
}
