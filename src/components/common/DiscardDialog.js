import PencilOff from 'lucide-react-native/icons/pencil-off';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Asks before typed changes are lost. */
export function DiscardDialog({ onDiscard, onClose }) {
  return (
    <Dialog
      icon={PencilOff}
      hue="warning"
      title="Discard your changes?"
      message="They haven’t been saved yet."
      onClose={onClose}
    >
      <Button label="Discard" variant="danger" onPress={() => onDiscard()} />
      <Button label="Keep editing" variant="muted" onPress={() => onClose()} />
    </Dialog>
  );
}
