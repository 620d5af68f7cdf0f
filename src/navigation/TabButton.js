import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useStyles } from '../hooks/useStyles';
import { radii } from '../theme/layout';

/** Beyond this, "Notebooks" is wider than a quarter of a small phone. */
const MAX_LABEL_FONT_SCALE = 1.15;

/** @param {{badge?: {text?: string, description: string}}} props A badge without `text` is a dot. */
export function TabButton({ label, icon, badge, isSelected, onPress }) {
  const styles = useStyles(buildStyles);
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      accessibilityLabel={badge ? `${label}, ${badge.description}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={icon} color={color} size={22} />
        {badge && <TabBadge text={badge.text} />}
      </View>
      <AppText
        variant="caption"
        weight={isSelected ? 'bold' : 'semibold'}
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function TabBadge({ text }) {
  const styles = useStyles(buildStyles);
  if (!text) {
    return <View style={[styles.badge, styles.dot]} />;
  }
  return (
    <View style={[styles.badge, styles.count]}>
      <AppText
        variant="overline"
        color="onPrimary"
        maxFontSizeMultiplier={1}
        style={styles.countText}
      >
        {text}
      </AppText>
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 57,
  },
  // The opaque background stops Android from losing the radius when the color changes.
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
  badge: {
    position: 'absolute',
    borderRadius: radii.capsule,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  dot: { top: 0, left: 34, width: 12, height: 12 },
  count: {
    top: -4,
    left: 31,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  countText: { letterSpacing: 0 },
});
