import { StyleSheet } from 'react-native';
import { useAppTheme } from '../context/AppearanceContext';
import { memoize } from '../utils/memoize';

const getStyleSheetsByTheme = memoize(buildStyles =>
  memoize(theme => StyleSheet.create(buildStyles(theme))),
);

/** Returns `buildStyles(theme)` as a style sheet. `buildStyles` must be a module-level function. */
export function useStyles(buildStyles) {
  return getStyleSheetsByTheme(buildStyles)(useAppTheme());
}
