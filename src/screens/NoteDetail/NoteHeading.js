import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { HEADING_MARGIN, MIN_TOUCH_SIZE } from '../../theme/layout';
import { HeadingSheet } from './HeadingSheet';

/** A longer title would fill more than two lines at full size. */
const MAX_SHORT_TITLE_LENGTH = 40;
const SHORT_TITLE_PROPS = { variant: 'title1' };
// A larger scale splits long words on a narrow phone.
const LONG_TITLE_PROPS = { variant: 'title2', maxFontSizeMultiplier: 1.4 };

/** The title and summary, which open their edit sheet when pressed. */
export function NoteHeading({ note }) {
  const [isEditing, setIsEditing] = useState(false);
  const isLongTitle = note.title.length > MAX_SHORT_TITLE_LENGTH;
  return (
    <>
      <Touchable
        accessibilityLabel={[note.title, note.summary]
          .filter(Boolean)
          .join(', ')}
        accessibilityHint="Edits the title and summary"
        onPress={() => setIsEditing(true)}
        style={styles.heading}
      >
        <View style={styles.titleRow}>
          <AppText
            {...(isLongTitle ? LONG_TITLE_PROPS : SHORT_TITLE_PROPS)}
            color={note.isDone ? 'textSecondary' : 'textPrimary'}
            style={[styles.title, note.isDone && styles.doneTitle]}
          >
            {note.title}
          </AppText>
          <View style={styles.icon}>
            <Icon icon={Pencil} color="textSecondary" size={18} />
          </View>
        </View>
        {note.summary !== '' && (
          <AppText
            variant={isLongTitle ? 'body' : 'bodyLarge'}
            color="textSecondary"
          >
            {note.summary}
          </AppText>
        )}
      </Touchable>
      {isEditing && (
        <HeadingSheet note={note} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: 4,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: HEADING_MARGIN,
    paddingTop: 18,
  },
  titleRow: { flexDirection: 'row', gap: 12 },
  title: { flex: 1, minWidth: 0 },
  doneTitle: { textDecorationLine: 'line-through' },
  icon: { paddingTop: 7 },
});
