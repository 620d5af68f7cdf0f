import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { NoteContent } from './NoteContent';
import { useFollowedNote } from './useFollowedNote';

export function NoteDetailScreen({ route }) {
  const { noteId } = route.params;
  // `navigate` reuses the open screen for another note, which must not inherit its state.
  return <NoteLoader key={noteId} noteId={noteId} />;
}

function NoteLoader({ noteId }) {
  const navigation = useNavigation();
  const { note, mergedNoteId, isError, refetch } = useFollowedNote(noteId);

  if (note) {
    return <NoteContent note={note} mergedNoteId={mergedNoteId} />;
  }
  return (
    <Screen>
      <NavigationBar />
      {note === null ? (
        <EmptyState
          icon={FileX}
          title="This note was deleted"
          message="Its photos and reminders went with it."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      ) : (
        <LoadingState isError={isError} onRetry={refetch} />
      )}
    </Screen>
  );
}
