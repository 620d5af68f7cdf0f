import { useServices } from '../../context/ServicesContext';
import { DeleteDialog } from '../common/DeleteDialog';

export function DeleteEntryDialog({ entry, onDeleted, onClose }) {
  const { money } = useServices();

  async function deleteEntry() {
    await money.deleteEntry(entry.id);
    onDeleted();
  }

  return (
    <DeleteDialog
      title="Delete this amount?"
      message="It will leave the ledger and its totals. The note stays."
      confirmLabel="Delete"
      onConfirm={deleteEntry}
      onClose={onClose}
    />
  );
}
