import { Appearance } from 'react-native';

export const systemAppearance = {
  /**
   * Makes the keyboard, pickers and share sheet match the app.
   *
   * @param {'system'|'light'|'dark'} appearance
   */
  setAppearance(appearance) {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  },
};
