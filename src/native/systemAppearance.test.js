import { Appearance } from 'react-native';
import { systemAppearance } from './systemAppearance';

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
