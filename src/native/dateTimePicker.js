import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

/**
 * @typedef {object} PickerProps
 * @property {'date'|'time'} mode The other part of `value` is kept.
 * @property {number} value Epoch milliseconds, as are `maximum` and the argument of `onChange`.
 * @property {number} [maximum]
 * @property {boolean} uses24HourClock
 * @property {boolean} isDark
 * @property {string} accentColor
 * @property {(value: number) => void} onChange
 * @property {() => void} onClose The picker closed by itself, and should be unmounted.
 * @property {(error: Error) => void} onError
 */

const toSharedOptions = ({ mode, value, maximum }) => ({
  mode,
  value: new Date(value),
  maximumDate: maximum === undefined ? undefined : new Date(maximum),
});

function DialogPicker(props) {
  const { mode, uses24HourClock, onChange, onClose, onError } = props;

  // The library's own component opens the dialog again whenever a callback prop changes.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toSharedOptions(props),
      is24Hour: uses24HourClock,
      onValueChange(event, date) {
        onChange(date.getTime());
        onClose();
      },
      onDismiss: onClose,
      onError(error) {
        onError(error);
        onClose();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function InlinePicker(props) {
  const { mode, isDark, accentColor, onChange } = props;
  return (
    <DateTimePicker
      {...toSharedOptions(props)}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={(event, date) => onChange(date.getTime())}
      style={styles.inline}
    />
  );
}

const styles = StyleSheet.create({ inline: { alignSelf: 'center' } });

export const dateTimePicker = {
  /** Takes `PickerProps`. Open while mounted: a dialog on Android, inline on iOS. */
  Picker: Platform.OS === 'android' ? DialogPicker : InlinePicker,
};
