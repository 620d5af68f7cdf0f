import { Platform, TurboModuleRegistry } from 'react-native';

const nativeModule = { check: jest.fn(), request: jest.fn() };
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockReturnValueOnce(nativeModule);
const { microphonePermission } = require('./microphonePermission');

test('request asks for the microphone permission of the platform', async () => {
  await microphonePermission.request();

  expect(nativeModule.request).toHaveBeenCalledWith(
    Platform.select({
      ios: 'ios.permission.MICROPHONE',
      android: 'android.permission.RECORD_AUDIO',
    }),
  );
});

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])(
  'check reads the native result %s as %s',
  async (nativeResult, expectedStatus) => {
    nativeModule.check.mockResolvedValue(nativeResult);

    expect(await microphonePermission.check()).toBe(expectedStatus);
  },
);
