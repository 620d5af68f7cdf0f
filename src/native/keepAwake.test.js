import { TurboModuleRegistry } from 'react-native';

const nativeModule = { activate: jest.fn(), deactivate: jest.fn() };
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockReturnValueOnce(nativeModule);
const { keepAwake } = require('./keepAwake');

test.each([
  [true, 'activate'],
  [false, 'deactivate'],
])('setEnabled(%s) calls the native %s', (isEnabled, methodName) => {
  keepAwake.setEnabled(isEnabled);

  expect(nativeModule[methodName]).toHaveBeenCalledTimes(1);
});
