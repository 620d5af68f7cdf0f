import Trash2 from 'lucide-react-native/icons/trash-2';
import { Button } from '../../../components/common/Button';
import { DeleteDialog } from '../../../components/common/DeleteDialog';
import { showToast } from '../../../components/common/Toast';
import { useServices } from '../../../context/ServicesContext';
import { useFormatter } from '../../../hooks/useFormatter';

function describeContents(noteCount, { formatNumber }) {
  switch (noteCount) {
    case 0:
      return 'everything you’ve saved in Saykeep';
    case 1:
      return 'your note, with its photos, reminders and amounts,';
    default:
      return `all ${formatNumber(noteCount)} notes, with their photos, reminders and amounts,`;
  }
}

export function DeleteAllDialog({ noteCount, onBackUp, onClose }) {
  const { backup } = useServices();
  const formatter = useFormatter();

  async function deleteAllData() {
    await backup.deleteAllData();
    showToast('All data deleted', { icon: Trash2 });
  }

  return (
    <DeleteDialog
      title="Delete all data?"
      message={`This removes ${describeContents(noteCount, formatter)} from this phone. It can’t be undone.`}
      confirmLabel="Delete everything"
      onConfirm={deleteAllData}
      onClose={onClose}
    >
      <Button
        label="Back up first"
        variant="tinted"
        onPress={() => onBackUp()}
      />
    </DeleteDialog>
  );
}
