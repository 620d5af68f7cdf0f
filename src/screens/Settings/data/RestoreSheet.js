import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Checkbox } from '../../../components/common/Checkbox';
import { Icon } from '../../../components/common/Icon';
import { Sheet } from '../../../components/common/Sheet';
import { TouchableRow } from '../../../components/common/TouchableRow';
import { useNow } from '../../../context/NowContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatCount } from '../../../utils/text';

const COUNT_ROWS = [
  { name: 'notes', label: 'Notes', icon: FileText },
  { name: 'photos', label: 'Photos', icon: Image },
  { name: 'reminders', label: 'Reminders', icon: Bell },
  { name: 'amounts', label: 'Amounts', icon: Wallet },
  { name: 'notebooks', label: 'Your notebooks', icon: LibraryBig },
];

const PREFERENCE_LABELS = {
  aiEnabled: 'AI organizing off',
  reviewCadence: 'review schedule',
  defaultReminderHour: 'reminder time',
  currency: 'currency',
  appearance: 'appearance',
};

function CountRow({ icon, label, count }) {
  return (
    <View
      accessible
      accessibilityLabel={`${label}, ${count}`}
      style={styles.row}
    >
      <Icon icon={icon} color="primary" />
      <AppText weight="medium" style={styles.text}>
        {label}
      </AppText>
      <AppText color="textSecondary" isTabular>
        {count}
      </AppText>
    </View>
  );
}

function PreferencesOption({ names, isChecked, onChange }) {
  const detail = `Changes: ${names.map(name => PREFERENCE_LABELS[name]).join(', ')}`;
  return (
    <Card>
      <TouchableRow
        role="checkbox"
        accessibilityLabel={`Use its preferences, ${detail}`}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <Checkbox isChecked={isChecked} />
        <View style={styles.text}>
          <AppText variant="label">Use its preferences</AppText>
          <AppText variant="footnote" color="textSecondary">
            {detail}
          </AppText>
        </View>
      </TouchableRow>
    </Card>
  );
}

/** Shows what a backup holds, and calls `onConfirm({includesPreferences})`. */
export function RestoreSheet({ summary, onConfirm, onClose }) {
  const { createdAt, counts, storedNoteCount, preferenceChanges } = summary;
  const { formatDayAndTime, formatNumber } = useFormatter();
  const now = useNow();
  const preferenceNames = Object.keys(preferenceChanges);
  const hasPreferences = preferenceNames.length > 0;
  // A phone that has some of these notes is not new, so its own preferences are probably the later ones.
  const [includesPreferences, setIncludesPreferences] = useState(
    hasPreferences && storedNoteCount === 0,
  );

  return (
    <Sheet
      title="Restore this"
      accent="backup"
      onClose={onClose}
      footer={
        <Button
          label="Add what’s missing"
          onPress={() => onConfirm({ includesPreferences })}
        />
      }
    >
      <View style={styles.introduction}>
        <AppText variant="label">{formatDayAndTime(createdAt, now)}</AppText>
        <AppText color="textSecondary">
          {storedNoteCount > 0 &&
            `${formatCount(storedNoteCount, 'note is', 'notes are')} already here. `}
          No note on this phone is replaced or removed.
        </AppText>
      </View>
      <Card dividerInset={48}>
        {COUNT_ROWS.map(({ name, label, icon }) => (
          <CountRow
            key={name}
            icon={icon}
            label={label}
            count={formatNumber(counts[name])}
          />
        ))}
      </Card>
      {hasPreferences && (
        <PreferencesOption
          names={preferenceNames}
          isChecked={includesPreferences}
          onChange={setIncludesPreferences}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 2, paddingHorizontal: 4 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: { flex: 1 },
});
