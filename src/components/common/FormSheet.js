import { useState } from 'react';
import { DiscardDialog } from './DiscardDialog';
import { Sheet } from './Sheet';

/** A `Sheet` that asks before it closes while `hasChanges`. */
export function FormSheet({ hasChanges, onClose, ...sheetProps }) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Sheet
        {...sheetProps}
        onClose={hasChanges ? () => setIsConfirming(true) : onClose}
      />
      {isConfirming && (
        <DiscardDialog
          onDiscard={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
