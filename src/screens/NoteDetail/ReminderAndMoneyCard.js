import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { NoteMoneyRow } from '../../components/money/NoteMoneyRow';
import { NoteReminderRow } from '../../components/reminder/NoteReminderRow';
import { SCREEN_MARGIN } from '../../theme/layout';

/** The note's reminders, earliest first, and then its amounts. */
export function ReminderAndMoneyCard({ reminders, moneyEntries }) {
  if (reminders.length === 0 && moneyEntries.length === 0) {
    return null;
  }
  const sortedReminders = [...reminders].sort(
    (first, second) => first.dueAt - second.dueAt,
  );
  return (
    <Card dividerInset={64} style={styles.card}>
      {sortedReminders.map(reminder => (
        <NoteReminderRow key={reminder.id} reminder={reminder} />
      ))}
      {moneyEntries.map(entry => (
        <NoteMoneyRow key={entry.id} entry={entry} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, marginTop: 20 },
});
