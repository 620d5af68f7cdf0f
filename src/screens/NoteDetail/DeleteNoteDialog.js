import { useNavigation } from '@react-navigation/native';
import { DeleteDialog } from '../../components/common/DeleteDialog';
import { useServices } from '../../context/ServicesContext';

export function DeleteNoteDialog({ note, onClose }) {
  const navigation = useNavigation();
  const { notes } = useServices();

  async function deleteNote() {
    await notes.deleteNote(note.id);
    navigation.goBack();
  }

  return (
    <DeleteDialog
      title="Delete this note?"
      message="Its photos, reminders and amounts go too. This can’t be undone."
      confirmLabel="Delete note"
      onConfirm={deleteNote}
      onClose={onClose}
    />
  );
}
