import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SELECTION_INSET = 3;

/**
 * @param {object} props
 * @param {{value: unknown, label: string, icon?: object}[]} props.options
 * @param {boolean} [props.isOnCard] Uses the lighter track that suits a card or sheet.
 */
export function SegmentedControl({
  options,
  value,
  onChange,
  isOnCard = false,
  style,
}) {
  const styles = useStyles(buildStyles);
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      style={[styles.track, isOnCard && styles.trackOnCard, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.label}
            role="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View
              style={[
                styles.content,
                isLargeText && styles.narrowContent,
                isSelected && styles.selection,
              ]}
            >
              {option.icon && !isLargeText && (
                <Icon icon={option.icon} color={color} size={16} />
              )}
              <AppText
                variant="label"
                color={color}
                align="center"
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = ({ isDark, colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.smallButton,
    backgroundColor: isDark ? colors.surface : colors.border,
  },
  trackOnCard: {
    backgroundColor: isDark ? colors.background : colors.surfaceMuted,
  },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    padding: SELECTION_INSET,
  },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.smallButton - SELECTION_INSET,
  },
  narrowContent: { paddingHorizontal: 2 },
  selection: {
    backgroundColor: isDark ? colors.banner : colors.surface,
    boxShadow: shadows.card,
  },
  label: { flexShrink: 1 },
});
