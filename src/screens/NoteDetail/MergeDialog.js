import Layers from 'lucide-react-native/icons/layers';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { ErrorText } from '../../components/common/ErrorText';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';

/** Asks before a merge, because `note` loses its own title and summary. */
export function MergeDialog({ note, target, onMerged, onClose }) {
  const { notes, haptics } = useServices();
  const merge = useAction(
    async () => {
      await notes.mergeNotes(note.id, target.id);
      haptics.trigger('success');
      onMerged();
    },
    {
      failureMessage: 'These notes couldn’t be merged. Try again.',
      isInline: true,
    },
  );

  return (
    <Dialog
      icon={Layers}
      title="Merge these notes?"
      message={`This note moves into ‘${target.title}’, which keeps its title and summary.`}
      onClose={onClose}
    >
      <ErrorText message={merge.errorMessage} />
      <Button label="Merge" isBusy={merge.isRunning} onPress={merge.run} />
      <Button label="Cancel" variant="muted" onPress={onClose} />
    </Dialog>
  );
}
