import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles';

/** The root of a screen, clear of the status bar and side cutouts. Its content pads for the home bar. */
export function Screen({ style, ...viewProps }) {
  const styles = useStyles(buildStyles);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
        style,
      ]}
      {...viewProps}
    />
  );
}

const buildStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
});
