import { Appearance, NativeModules } from 'react-native';
import { systemAppearance } from './systemAppearance';

NativeModules.Appearance = {
  getColorScheme: () => 'dark',
  setColorScheme: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])(
  'the appearance "%s" sets the color scheme "%s"',
  (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    systemAppearance.setAppearance(appearance);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  },
);

test('with the appearance "system", React Native reports the system’s scheme', () => {
  systemAppearance.setAppearance('system');

  expect(Appearance.getColorScheme()).toBe('dark');
});
