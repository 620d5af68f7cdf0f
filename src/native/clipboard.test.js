import Clipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test('copyText puts the text on the clipboard', () => {
  clipboard.copyText('Hello');

  expect(Clipboard.setString).toHaveBeenCalledWith('Hello');
});
