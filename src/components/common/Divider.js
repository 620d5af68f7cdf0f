import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';

/** A horizontal line that starts `inset` points from the left, where the row's text does. */
export function Divider({ inset = 0 }) {
  const styles = useStyles(buildStyles);
  return <View style={[styles.line, { marginLeft: inset }]} />;
}

const buildStyles = ({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
});
