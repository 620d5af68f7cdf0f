import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { IconBadge } from './IconBadge';

/** The offset of the text that follows a row's badge, for a card's `dividerInset`. */
export const BADGE_ROW_TEXT_INSET = 64;

/** A read-only row of a card: an icon badge, then `children`. A screen reader reads it as one element. */
export function BadgeRow({ icon, hue, accessibilityLabel, style, children }) {
  const isLargeText = useIsLargeText();
  return (
    <View
      accessible
      accessibilityLabel={accessibilityLabel}
      style={[styles.row, isLargeText && styles.topAligned, style]}
    >
      <IconBadge icon={icon} hue={hue} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  topAligned: { alignItems: 'flex-start' },
  content: { flex: 1 },
});
