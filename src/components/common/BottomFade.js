import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useAppTheme } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';

const FADE_HEIGHT = 44;

/** Fills its parent with the screen's background, fading in at the top, behind floating controls. */
export function BottomFade() {
  const styles = useStyles(buildStyles);
  const { colors } = useAppTheme();
  const gradientId = useId();
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg width="100%" height={FADE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.solid} />
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  container: { pointerEvents: 'none' },
  solid: { flex: 1, backgroundColor: colors.background },
});
