import { StyleSheet } from 'react-native';
import { NoteMoneyRow } from '../../components/money/NoteMoneyRow';
import { NoteDetailCard } from '../../components/note/NoteDetailCard';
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
    <NoteDetailCard style={styles.card}>
      {sortedReminders.map(reminder => (
        <NoteReminderRow key={reminder.id} reminder={reminder} />
      ))}
      {moneyEntries.map(entry => (
        <NoteMoneyRow key={entry.id} entry={entry} />
      ))}
    </NoteDetailCard>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, marginTop: 20 },
});
