import { TurboModuleRegistry } from 'react-native';

const nativeModule = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockReturnValueOnce(nativeModule);
const { keychain } = require('./keychain');

const SERVER_URL = 'https://ai.example.com/v1/chat/completions';

test('setCredential stores the key for this device only, readable while locked', async () => {
  await keychain.setCredential({ url: SERVER_URL, key: 'secret' });

  expect(nativeModule.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'saykeep.server',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    SERVER_URL,
    'secret',
  );
});

test.each([
  [
    { username: SERVER_URL, password: 'secret' },
    { url: SERVER_URL, key: 'secret' },
  ],
  [false, null],
])(
  'getCredential reads the native result %j as %j',
  async (nativeResult, expectedCredential) => {
    nativeModule.getGenericPasswordForOptions.mockResolvedValue(nativeResult);

    expect(await keychain.getCredential()).toEqual(expectedCredential);
  },
);

test('deleteCredential resets the entry that setCredential writes', async () => {
  await keychain.deleteCredential();

  expect(nativeModule.resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: 'saykeep.server',
  });
});
