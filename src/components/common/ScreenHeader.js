import { View } from 'react-native';
import { useFittedFont } from '../../hooks/useFittedFont';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { HEADING_MARGIN, SCREEN_MARGIN } from '../../theme/layout';
import { AccentTitle } from './AccentTitle';
import { AppText } from './AppText';

/** The header does not scroll away, so it must stay short with large text. */
const MAX_OVERLINE_FONT_SCALE = 1.3;

/**
 * The heading of a tab. `children` are the controls at its right.
 *
 * @param {object} props
 * @param {boolean} [props.hasDivider] Draws a line between it and content that has scrolled under it.
 */
export function ScreenHeader({
  overline,
  title,
  accent,
  hasDivider = false,
  style,
  children,
}) {
  const styles = useStyles(buildStyles);
  const isLargeText = useIsLargeText();
  const { onLayout, fontProps } = useFittedFont(`${title} ${accent}`, 'title1');
  return (
    <View style={[styles.header, hasDivider && styles.divider, style]}>
      <View style={styles.heading} onLayout={onLayout}>
        <AppText
          variant="overline"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_OVERLINE_FONT_SCALE}
          style={isLargeText && styles.narrowOverline}
        >
          {overline}
        </AppText>
        <AccentTitle
          title={title}
          accent={accent}
          numberOfLines={1}
          {...fontProps}
        />
      </View>
      {children}
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 72,
    paddingLeft: HEADING_MARGIN,
    paddingRight: SCREEN_MARGIN,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.background,
  },
  divider: { borderBottomColor: colors.border },
  heading: { flex: 1, gap: 2 },
  narrowOverline: { letterSpacing: 0 },
});
