import { keyValueStore } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('a stored value is read back', async () => {
  await keyValueStore.setItem('key', 'value');

  expect(await keyValueStore.getItem('key')).toBe('value');
});

test('a removed key reads as null', async () => {
  await keyValueStore.setItem('key', 'value');

  await keyValueStore.removeItem('key');

  expect(await keyValueStore.getItem('key')).toBeNull();
});
