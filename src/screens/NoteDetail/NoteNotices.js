import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components/common/Notice';
import { MAX_UTTERANCES_PER_NOTE } from '../../constants/limits';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useSettings } from '../../hooks/useSettings';
import { SCREEN_MARGIN } from '../../theme/layout';
import { describeOrganizing } from './describeOrganizing';

/** Says that the note `mergedNoteId` went into this one, that it is not organized, or that it is full. */
export function NoteNotices({ note, mergedNoteId }) {
  const { organizing } = useServices();
  const status = describeOrganizing(note, useSettings());
  const organize = useAction(() => organizing.organizeNote(note.id));
  const isMergeTarget =
    mergedNoteId !== null &&
    note.utterances.some(
      ({ mergedFromNoteId }) => mergedFromNoteId === mergedNoteId,
    );

  return (
    <>
      {isMergeTarget && (
        <Notice
          icon={Layers}
          tone="primary"
          title="Merged into this note"
          message="Split out gives a sentence its own note again."
          style={styles.notice}
        />
      )}
      {status && (
        <Notice
          {...status}
          action={
            status.canOrganize && { label: 'Organize', onPress: organize.run }
          }
          style={styles.notice}
        />
      )}
      {note.utterances.length >= MAX_UTTERANCES_PER_NOTE && (
        <Notice
          icon={Layers}
          title="This note is full"
          message={`It holds ${MAX_UTTERANCES_PER_NOTE} sentences. The next starts a new note.`}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_MARGIN, marginTop: 16 },
});
