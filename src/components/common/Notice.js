import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppearanceContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';

/**
 * A tinted message inside a screen.
 *
 * @param {object} props
 * @param {'warning'|'danger'|'primary'} [props.tone]
 * @param {{label: string, onPress: () => void}} [props.action]
 */
export function Notice({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  style,
}) {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const actionButton = action && (
    <LinkButton color={tone} isUnderlined {...action} />
  );
  return (
    <View
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      {!isLargeText && <Icon icon={icon} color={tone} />}
      <View style={styles.text}>
        <AppText variant="cardTitle" color={tone}>
          {title}
        </AppText>
        {message && (
          <AppText variant="footnote" color={tone}>
            {message}
          </AppText>
        )}
        {isLargeText && actionButton}
      </View>
      {!isLargeText && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  text: { flex: 1, alignItems: 'flex-start' },
});
