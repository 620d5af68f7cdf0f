import { DeviceEventEmitter, Linking } from 'react-native';

Linking.addEventListener.mockImplementation((name, listener) =>
  DeviceEventEmitter.addListener(name, listener),
);
Linking.getInitialURL.mockResolvedValue(null);

// The adapter subscribes as it loads, so the mocks come first.
const { linking } = require('./linking');

const emitUrl = url => DeviceEventEmitter.emit('url', { url });

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(linking.openUrl('tel:5550100')).rejects.toThrow(
    'Unable to open URL',
  );
});

test('onUrl passes the URL of the event', () => {
  const listener = jest.fn();
  const unsubscribe = linking.onUrl(listener);

  emitUrl('saykeep://type');
  unsubscribe();

  expect(listener).toHaveBeenCalledWith('saykeep://type');
});

test('a URL that arrives before any listener is the initial URL, once', async () => {
  emitUrl('saykeep://driving');

  expect(await linking.getInitialUrl()).toBe('saykeep://driving');
  expect(await linking.getInitialUrl()).toBeNull();
});

test('a URL that a listener received is not the initial URL', async () => {
  const unsubscribe = linking.onUrl(jest.fn());

  emitUrl('saykeep://driving');
  unsubscribe();

  expect(await linking.getInitialUrl()).toBeNull();
});
