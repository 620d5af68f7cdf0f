import { useNavigation } from '@react-navigation/native';
import { Keyboard, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { buildCardStyle } from '../../components/common/Card';
import { Touchable } from '../../components/common/Touchable';
import { NoteTitle } from '../../components/note/NoteTitle';
import { PhotoImage } from '../../components/note/PhotoImage';
import { NotebookChip } from '../../components/notebook/NotebookChip';
import { useNow } from '../../context/NowContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { radii, SCREEN_MARGIN } from '../../theme/layout';
import { Highlights } from './Highlights';

export function SearchResultCard({ result: { note, titleSegments, snippet } }) {
  const styles = useStyles(buildStyles);
  const navigation = useNavigation();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const day = useFormatter().formatDay(note.lastCapturedAt, now);
  const snippetText = snippet.segments.map(({ text }) => text).join('');

  function openNote() {
    Keyboard.dismiss();
    navigation.navigate('NoteDetail', { noteId: note.id });
  }

  return (
    <Touchable
      accessibilityLabel={[note.title, snippetText, note.notebook.name, day]
        .filter(Boolean)
        .join(', ')}
      onPress={openNote}
      style={styles.card}
    >
      <View style={styles.text}>
        <NoteTitle isDone={note.isDone}>
          <Highlights segments={titleSegments} />
        </NoteTitle>
        {snippetText !== '' && (
          <AppText
            variant="footnote"
            color="textSecondary"
            numberOfLines={isLargeText ? 5 : 3}
          >
            {snippet.isUtterance && '“'}
            <Highlights segments={snippet.segments} />
            {snippet.isUtterance && '”'}
          </AppText>
        )}
        <View style={styles.footer}>
          <NotebookChip notebook={note.notebook} />
          <AppText variant="caption" weight="medium" color="textSecondary">
            {day}
          </AppText>
        </View>
      </View>
      {note.photoPath && !isLargeText && (
        <PhotoImage filePath={note.photoPath} style={styles.photo} />
      )}
    </Touchable>
  );
}

const buildStyles = theme => ({
  card: {
    ...buildCardStyle(theme),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 8,
    padding: 14,
    paddingLeft: 16,
  },
  text: { flex: 1, gap: 4 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    marginTop: 6,
  },
  photo: { width: 64, height: 64, borderRadius: radii.badge },
});
