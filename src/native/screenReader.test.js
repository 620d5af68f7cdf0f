import { AccessibilityInfo } from 'react-native';
import { screenReader } from './screenReader';

test('onChange listens for the screen reader event', () => {
  const listener = jest.fn();

  screenReader.onChange(listener);

  expect(AccessibilityInfo.addEventListener).toHaveBeenCalledWith(
    'screenReaderChanged',
    listener,
  );
});
