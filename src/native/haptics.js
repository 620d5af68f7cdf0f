import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  light: 'impactLight',
  medium: 'impactMedium',
  heavy: 'impactHeavy',
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
};

export const haptics = {
  /** @param {keyof FEEDBACK_TYPES} type */
  trigger: type => HapticFeedback.trigger(FEEDBACK_TYPES[type]),
};
