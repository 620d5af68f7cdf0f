import Trash2 from 'lucide-react-native/icons/trash-2';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorText } from './ErrorText';

/**
 * Asks before `onConfirm` deletes something, and closes when it has. `children`
 * are further buttons between the two.
 */
export function DeleteDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  children,
}) {
  const { haptics } = useServices();
  const deletion = useAction(
    async () => {
      await onConfirm();
      haptics.trigger('warning');
      onClose();
    },
    { failureMessage: 'That couldn’t be deleted. Try again.', isInline: true },
  );

  return (
    <Dialog
      icon={Trash2}
      hue="danger"
      title={title}
      message={message}
      onClose={onClose}
    >
      <ErrorText message={deletion.errorMessage} />
      <Button
        label={confirmLabel}
        variant="danger"
        isBusy={deletion.isRunning}
        onPress={deletion.run}
      />
      {children}
      <Button label="Cancel" variant="muted" onPress={() => onClose()} />
    </Dialog>
  );
}
