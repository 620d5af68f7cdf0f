import Share from 'react-native-share';
import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shareText asks the library not to reject when the sheet is dismissed', async () => {
  await share.shareText('Hello');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Hello',
    failOnCancel: false,
  });
});
