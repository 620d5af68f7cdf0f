import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { durationsMs } from '../../theme/motion';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const SHORT_DURATION_MS = 3000;
/** Long enough to read an error or reach a button. */
const LONG_DURATION_MS = 6000;

/**
 * Shows a short message at the top of the screen.
 *
 * @param {string} message
 * @param {{icon?: object, isError?: boolean, action?: {label: string, onPress: () => void}}} [options]
 */
export function showToast(message, { icon, isError = false, action } = {}) {
  showMessage({
    message,
    content: { icon: isError ? CircleAlert : icon, action },
    duration: isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

const fadeTransition = progress => ({ opacity: progress });

/** Renders the toasts, those for the services' reported errors included. */
export function ToastHost() {
  const styles = useStyles(buildStyles);
  const { errors } = useServices();
  const { top } = useSafeAreaInsets();

  useEffect(
    () => errors.onMessage(message => showToast(message, { isError: true })),
    [errors],
  );

  return (
    <View style={[styles.host, { top }]}>
      <FlashMessage
        MessageComponent={Toast}
        autoHide={false}
        transitionConfig={fadeTransition}
        animationDuration={durationsMs.dialog}
      />
    </View>
  );
}

function Toast({ message: toast }) {
  const styles = useStyles(buildStyles);
  const { screenReader } = useServices();
  const { icon, action } = toast.content;

  useEffect(() => screenReader.announce(toast.message), [screenReader, toast]);

  // The library's own timer can start after it has unmounted.
  useEffect(() => {
    const timer = setTimeout(() => hideMessage(), toast.duration);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    hideMessage();
    action.onPress();
  }

  return (
    <Pressable
      accessible={false}
      onPress={() => hideMessage()}
      style={styles.toast}
    >
      {icon && <Icon icon={icon} color="onBanner" />}
      <AppText variant="label" color="onBanner" style={styles.message}>
        {toast.message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="banner"
          size="small"
          onPress={runAction}
        />
      )}
    </Pressable>
  );
}

const buildStyles = ({ colors, shadows }) => ({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    marginTop: 6,
    marginHorizontal: 12,
    paddingVertical: 6,
    paddingLeft: 16,
    paddingRight: 6,
    borderRadius: radii.card,
    backgroundColor: colors.banner,
    boxShadow: shadows.overlay,
  },
  message: { flex: 1, paddingVertical: 4, paddingRight: 10 },
});
