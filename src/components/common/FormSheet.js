import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardDialog } from './DiscardDialog';
import { Sheet } from './Sheet';

/** While `hasChanges`, this `Sheet` asks before it closes and before a shortcut removes its screen. */
export function FormSheet({ hasChanges, onClose, ...sheetProps }) {
  const navigation = useNavigation();
  const [closeRequest, setCloseRequest] = useState(null);
  const requestClose = navigationAction =>
    setCloseRequest({ navigationAction });
  usePreventRemove(hasChanges, ({ data }) => requestClose(data.action));

  function discardChanges({ navigationAction }) {
    onClose();
    if (navigationAction) {
      navigation.dispatch(navigationAction);
    }
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        onClose={hasChanges ? () => requestClose(null) : onClose}
      />
      {closeRequest && (
        <DiscardDialog
          onDiscard={() => discardChanges(closeRequest)}
          onClose={() => setCloseRequest(null)}
        />
      )}
    </>
  );
}
