import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Sheet } from './Sheet';

/** A `Sheet` that asks before it closes while `hasChanges`. */
export function FormSheet({ hasChanges, onClose, ...sheetProps }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const keepEditing = () => setIsConfirming(false);

  return (
    <>
      <Sheet
        {...sheetProps}
        onClose={hasChanges ? () => setIsConfirming(true) : onClose}
      />
      {isConfirming && (
        <Dialog
          icon={PencilOff}
          hue="warning"
          title="Discard your changes?"
          message="They haven’t been saved yet."
          onClose={keepEditing}
        >
          <Button label="Discard" variant="danger" onPress={() => onClose()} />
          <Button label="Keep editing" variant="muted" onPress={keepEditing} />
        </Dialog>
      )}
    </>
  );
}
