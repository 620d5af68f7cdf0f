import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { buildCardStyle } from '../../components/common/Card';
import { IconLabel } from '../../components/common/IconLabel';
import { Touchable } from '../../components/common/Touchable';
import {
  AmountText,
  CARD_CONTENT_WIDTH_POINTS,
} from '../../components/money/AmountText';
import { MergeCount } from '../../components/note/MergeCount';
import { NoteTitle } from '../../components/note/NoteTitle';
import { PhotoImage } from '../../components/note/PhotoImage';
import { ReminderLabel } from '../../components/note/ReminderLabel';
import { NotebookChip } from '../../components/notebook/NotebookChip';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { sumByCurrency } from '../../utils/sumByCurrency';
import { ChecklistPreview } from './ChecklistPreview';
import { getNoteStatus } from './getNoteStatus';
import { useNoteLabel } from './useNoteLabel';

/** The width of a card's content in two columns on a 320-point phone. */
const COLUMN_CONTENT_WIDTH_POINTS = 112;

export function NoteCard({ note, isHighlighted, isFullWidth }) {
  const styles = useStyles(buildStyles);
  const navigation = useNavigation();
  const label = useNoteLabel(note);
  const status = getNoteStatus(note);
  const totals = sumByCurrency(note.moneyEntries);
  const hasChecklist = note.checklistItems.length > 0;
  const hasSummary = note.summary !== '';
  const contentWidth = isFullWidth
    ? CARD_CONTENT_WIDTH_POINTS
    : COLUMN_CONTENT_WIDTH_POINTS;

  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}
      style={[styles.card, isHighlighted && styles.highlighted]}
    >
      {note.photoPath && (
        <PhotoImage filePath={note.photoPath} style={styles.photo} />
      )}
      <View style={styles.body}>
        <NoteTitle isDone={note.isDone}>{note.title}</NoteTitle>
        {totals.map(({ totalMinor, currency }) => (
          <AmountText
            key={currency}
            signedAmountMinor={totalMinor}
            currency={currency}
            variant={hasChecklist || hasSummary ? 'cardTitle' : 'title2'}
            maxWidth={contentWidth}
          />
        ))}
        {hasChecklist && <ChecklistPreview items={note.checklistItems} />}
        {!hasChecklist && hasSummary && (
          <AppText variant="footnote" color="textSecondary" numberOfLines={3}>
            {note.summary}
          </AppText>
        )}
        {note.nextReminderAt !== null && (
          <ReminderLabel dueAt={note.nextReminderAt} />
        )}
        {status && <IconLabel {...status} />}
        <View style={styles.footer}>
          <NotebookChip notebook={note.notebook} />
          <MergeCount utteranceCount={note.utteranceCount} />
        </View>
      </View>
    </Touchable>
  );
}

const buildStyles = theme => ({
  card: { ...buildCardStyle(theme), borderRadius: radii.tile },
  highlighted: {
    borderColor: theme.colors.accent,
    boxShadow: `0px 0px 0px 1px ${theme.colors.accent}`,
  },
  photo: { height: 96 },
  body: { gap: 5, padding: 12 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    marginTop: 6,
  },
});
