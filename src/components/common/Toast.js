import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../context/ServicesContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { durationsMs } from '../../theme/motion';
import { MAX_BANNER_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const SHORT_DURATION_MS = 3000;
/** Long enough to read an error or reach a button. */
const LONG_DURATION_MS = 6000;

/**
 * Shows a short message at the top of the screen. While a screen reader is on, one
 * with an `action` stays until it is dismissed or replaced.
 *
 * @param {string} message
 * @param {{icon?: object, isError?: boolean, action?: {label: string, onPress: () => void}}} [options]
 */
export function showToast(message, { icon, isError = false, action } = {}) {
  showMessage({
    message,
    content: {
      icon: isError ? CircleAlert : icon,
      action,
      announcement: action
        ? `${message}\n${action.label} is at the top of the screen.`
        : message,
    },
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
  const isLargeText = useIsLargeText();
  const { icon, action } = toast.content;
  const isPersistent = useIsScreenReaderEnabled() && action !== undefined;

  useEffect(
    () => screenReader.announce(toast.content.announcement),
    [screenReader, toast],
  );

  // The library's own timer can start after it has unmounted.
  useEffect(() => {
    if (isPersistent) {
      return undefined;
    }
    const timer = setTimeout(() => hideMessage(), toast.duration);
    return () => clearTimeout(timer);
  }, [toast, isPersistent]);

  function runAction() {
    hideMessage();
    action.onPress();
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => hideMessage()}
      style={[styles.toast, !isLargeText && styles.row]}
    >
      <View style={[styles.row, styles.summary]}>
        {icon && <Icon icon={icon} color="onBanner" />}
        <AppText
          variant="label"
          color="onBanner"
          maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
          style={styles.message}
        >
          {toast.message}
        </AppText>
      </View>
      {action && (
        <View style={[styles.row, styles.actions]}>
          <Button
            label={action.label}
            variant="banner"
            size="small"
            onPress={runAction}
          />
          {isPersistent && (
            <IconButton
              icon={X}
              color="onBanner"
              accessibilityLabel="Dismiss message"
              onPress={() => hideMessage()}
            />
          )}
        </View>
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
    justifyContent: 'center',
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
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexGrow: 1, flexShrink: 1, gap: 10 },
  message: { flexShrink: 1, paddingVertical: 4, paddingRight: 10 },
  actions: { justifyContent: 'flex-end' },
});
