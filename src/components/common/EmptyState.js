import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { HEADING_MARGIN, radii } from '../../theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/**
 * Fills the space of missing content and says what to do next.
 *
 * @param {{icon: object, title: string, message: string, action?: object}} props `action` holds `Button` props.
 */
export function EmptyState({ icon, title, message, action }) {
  const styles = useStyles(buildStyles);
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      {!isLargeText && (
        <View style={styles.ring}>
          <View style={styles.circle}>
            <Icon icon={icon} color="primary" size={38} />
          </View>
        </View>
      )}
      <AppText variant="title2" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="tinted" style={styles.action} {...action} />}
    </View>
  );
}

const buildStyles = ({ colors, shadows }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: HEADING_MARGIN,
    paddingVertical: 32,
  },
  ring: {
    padding: 18,
    marginBottom: 24,
    borderRadius: radii.capsule,
    backgroundColor: colors.primaryTint,
  },
  circle: {
    padding: 19,
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  message: { marginTop: 8, maxWidth: 290 },
  action: { marginTop: 24, paddingHorizontal: 24 },
});
