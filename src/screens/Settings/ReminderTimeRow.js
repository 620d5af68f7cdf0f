import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { useFormatter } from '../../hooks/useFormatter';
import { PreferenceRow } from './PreferenceRow';

const HOURS = Array.from({ length: 24 }, (_value, hour) => hour);
/** The width of "10:00 AM" at the default text size. */
const HOUR_LABEL_WIDTH_POINTS = 70;
const OPTION_PADDING_POINTS = 2;

// On a fixed date, because today may skip an hour for daylight saving.
const formatHour = (hour, { formatTime }) =>
  formatTime(new Date(2025, 0, 15, hour).getTime());

/** The default reminder hour, `value`, from 0 to 23. */
export function ReminderTimeRow({ value, onChange }) {
  const formatter = useFormatter();
  return (
    <PreferenceRow
      icon={Bell}
      label="Default reminder time"
      value={formatHour(value, formatter)}
      renderSheet={closeSheet => (
        <HourSheet value={value} onSelect={onChange} onClose={closeSheet} />
      )}
    />
  );
}

function HourSheet({ value, onSelect, onClose }) {
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const flexBasis =
    HOUR_LABEL_WIDTH_POINTS * fontScale + 2 * OPTION_PADDING_POINTS;

  function selectHour(hour) {
    onClose();
    onSelect(hour);
  }

  return (
    <Sheet title="Reminder" accent="time" onClose={onClose}>
      <AppText color="textSecondary" style={styles.introduction}>
        Used when you say a day but no time.
      </AppText>
      <View role="radiogroup" style={styles.grid}>
        {HOURS.map(hour => (
          <Button
            key={hour}
            role="radio"
            aria-checked={hour === value}
            label={formatHour(hour, formatter)}
            variant={hour === value ? 'primary' : 'muted'}
            size="small"
            onPress={() => selectHour(hour)}
            style={[styles.option, { flexBasis }]}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // At most four columns, so that 24 options always fill their last row.
  option: {
    flexGrow: 1,
    minWidth: '20%',
    paddingHorizontal: OPTION_PADDING_POINTS,
  },
});
