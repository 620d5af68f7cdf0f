import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { DeleteDialog } from '../../components/common/DeleteDialog';
import { IconButton } from '../../components/common/IconButton';
import { MenuSheet } from '../../components/common/MenuSheet';
import { NotebookSheet } from '../../components/notebook/NotebookSheet';
import { useServices } from '../../context/ServicesContext';

function describeDeletion(noteCount) {
  switch (noteCount) {
    case 0:
      return 'There are no notes in it.';
    case 1:
      return 'Its note will move to Inbox.';
    default:
      return `Its ${noteCount} notes will move to Inbox.`;
  }
}

/** Rename and Delete, for a notebook that the user created. */
export function NotebookMenu({ notebook }) {
  const { notebooks } = useServices();
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);

  async function deleteNotebook() {
    await notebooks.deleteNotebook(notebook.id);
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel="Notebook options"
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet
          title="Notebook"
          accent="options"
          items={[
            {
              label: 'Rename',
              icon: Pencil,
              onPress: () => setOverlay('rename'),
            },
            {
              label: 'Delete',
              icon: Trash2,
              isDestructive: true,
              onPress: () => setOverlay('delete'),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'rename' && (
        <NotebookSheet notebook={notebook} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && (
        <DeleteDialog
          title={`Delete “${notebook.name}”?`}
          message={describeDeletion(notebook.noteCount)}
          confirmLabel="Delete notebook"
          onConfirm={deleteNotebook}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
