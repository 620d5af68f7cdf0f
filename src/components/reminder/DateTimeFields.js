import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../../context/AppearanceContext';
import { useNow } from '../../context/NowContext';
import { useServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/**
 * The date of the timestamp `value` and, with `hasTime`, its time. Each opens the
 * system's picker, which offers no day after the timestamp `maximum`.
 */
export function DateTimeFields({ value, onChange, hasTime = true, maximum }) {
  const styles = useStyles(buildStyles);
  const { dateTimePicker, errors } = useServices();
  const { isDark, colors } = useAppTheme();
  const { formatDay, formatTime, uses24HourClock } = useFormatter();
  const now = useNow();
  const [openMode, setOpenMode] = useState(null);

  const fields = [
    {
      mode: 'date',
      label: 'Date',
      icon: Calendar,
      text: formatDay(value, now),
    },
    hasTime && {
      mode: 'time',
      label: 'Time',
      icon: Clock,
      text: formatTime(value),
    },
  ].filter(Boolean);

  return (
    <>
      <View style={styles.fields}>
        {fields.map(({ mode, label, icon, text }) => (
          <View key={mode} style={styles.field}>
            <AppText
              variant="overline"
              color="textSecondary"
              aria-hidden
              style={styles.label}
            >
              {label}
            </AppText>
            <Touchable
              accessibilityLabel={`${label}, ${text}`}
              aria-expanded={mode === openMode}
              onPress={() => setOpenMode(mode === openMode ? null : mode)}
              style={[styles.control, mode === openMode && styles.openControl]}
            >
              <Icon icon={icon} color="primary" />
              <AppText variant="label">{text}</AppText>
            </Touchable>
          </View>
        ))}
      </View>
      {openMode && (
        <dateTimePicker.Picker
          key={openMode}
          mode={openMode}
          value={value}
          maximum={maximum}
          uses24HourClock={uses24HourClock}
          isDark={isDark}
          accentColor={colors.primary}
          onChange={onChange}
          onClose={() => setOpenMode(null)}
          onError={error =>
            errors.reportError(error, 'The picker didn’t open.')
          }
        />
      )}
    </>
  );
}

const buildStyles = ({ colors }) => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  field: { flexGrow: 1, minWidth: '45%', gap: 8 },
  label: { marginLeft: 4 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
  },
  openControl: {
    paddingHorizontal: 13,
    borderWidth: 2,
    borderColor: colors.accent,
  },
});
