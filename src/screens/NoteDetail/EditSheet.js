import { Button } from '../../components/common/Button';
import { ErrorText } from '../../components/common/ErrorText';
import { FormSheet } from '../../components/common/FormSheet';
import { useAction } from '../../hooks/useAction';

/** A `FormSheet` whose Save runs `onSave` and closes it. A failure is shown, and keeps the sheet open. */
export function EditSheet({
  isValid,
  hasChanges,
  onSave,
  onClose,
  ...sheetProps
}) {
  const save = useAction(
    async () => {
      if (hasChanges) {
        await onSave();
      }
      onClose();
    },
    { isInline: true },
  );
  const footer = (
    <>
      <ErrorText message={save.errorMessage} />
      <Button label="Save" isDisabled={!isValid} onPress={save.run} />
    </>
  );

  return (
    <FormSheet
      hasChanges={hasChanges}
      footer={footer}
      onClose={onClose}
      {...sheetProps}
    />
  );
}
