import { Linking } from 'react-native';
import { linking } from './linking';

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(linking.openUrl('tel:5550100')).rejects.toThrow(
    'Unable to open URL',
  );
});

test('onUrl passes the URL of the event', () => {
  const listener = jest.fn();
  linking.onUrl(listener);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  emitUrl({ url: 'saykeep://type' });

  expect(listener).toHaveBeenCalledWith('saykeep://type');
});
