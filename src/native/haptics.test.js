import HapticFeedback from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['light', 'impactLight'],
  ['medium', 'impactMedium'],
  ['heavy', 'impactHeavy'],
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('%s triggers %s', (type, expectedType) => {
  haptics.trigger(type);

  expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(expectedType);
});
