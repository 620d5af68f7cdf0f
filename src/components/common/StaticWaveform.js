import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppearanceContext';

/** A decorative row of rounded bars with the given `heights`. */
export function StaticWaveform({
  heights,
  barWidth = 5,
  gap = 5,
  color = 'accent',
}) {
  const { colors } = useAppTheme();
  const barStyle = {
    width: barWidth,
    borderRadius: barWidth / 2,
    backgroundColor: colors[color],
  };
  return (
    <View aria-hidden style={[styles.row, { gap }]}>
      {heights.map((height, index) => (
        <View key={index} style={[barStyle, { height }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
