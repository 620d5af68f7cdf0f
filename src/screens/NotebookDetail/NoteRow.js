import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconLabel } from '../../components/common/IconLabel';
import { TouchableRow } from '../../components/common/TouchableRow';
import { formatTotals } from '../../components/money/formatTotals';
import { MergeCount } from '../../components/note/MergeCount';
import { NoteTitle } from '../../components/note/NoteTitle';
import { PhotoImage } from '../../components/note/PhotoImage';
import { ReminderLabel } from '../../components/note/ReminderLabel';
import { useNow } from '../../context/NowContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii } from '../../theme/layout';
import { sumByCurrency } from '../../utils/sumByCurrency';

/** A `NotePreview` in a notebook's list. It opens the note. */
export function NoteRow({ note }) {
  const navigation = useNavigation();
  const now = useNow();
  const { formatDate } = useFormatter();
  const isLargeText = useIsLargeText();

  return (
    <TouchableRow
      onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}
      style={[styles.row, isLargeText && styles.stackedRow]}
    >
      {note.photoPath && (
        <PhotoImage filePath={note.photoPath} style={styles.photo} />
      )}
      <View style={[styles.text, !isLargeText && styles.fill]}>
        <NoteTitle isDone={note.isDone}>{note.title}</NoteTitle>
        {note.summary !== '' && (
          <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
            {note.summary}
          </AppText>
        )}
        <NoteLabels note={note} />
      </View>
      <View style={isLargeText ? styles.detailsRow : styles.details}>
        <AppText variant="footnote" weight="medium" color="textSecondary">
          {formatDate(note.lastCapturedAt, now)}
        </AppText>
        <MergeCount utteranceCount={note.utteranceCount} />
      </View>
    </TouchableRow>
  );
}

function NoteLabels({
  note: { checklistItems, moneyEntries, nextReminderAt },
}) {
  const formatter = useFormatter();
  const checkedCount = checklistItems.filter(item => item.isChecked).length;
  return (
    <>
      {checklistItems.length > 0 && (
        <IconLabel
          icon={ListChecks}
          label={`${checkedCount} of ${checklistItems.length} done`}
        />
      )}
      {moneyEntries.length > 0 && (
        <IconLabel
          icon={Wallet}
          label={formatTotals(sumByCurrency(moneyEntries), formatter)}
        />
      )}
      {nextReminderAt !== null && <ReminderLabel dueAt={nextReminderAt} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', columnGap: 12, rowGap: 4, padding: 16 },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch' },
  photo: { width: 48, height: 48, borderRadius: radii.badge },
  text: { gap: 5 },
  fill: { flex: 1 },
  details: { alignItems: 'flex-end', gap: 7, paddingTop: 1 },
  detailsRow: { flexDirection: 'row', alignItems: 'center', gap: 16 },
});
