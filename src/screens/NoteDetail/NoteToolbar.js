import Bell from 'lucide-react-native/icons/bell';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShareIcon from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { MenuSheet } from '../../components/common/MenuSheet';
import { NavigationBar } from '../../components/common/NavigationBar';
import { showToast } from '../../components/common/Toast';
import { MoneyEntrySheet } from '../../components/money/MoneyEntrySheet';
import { useIsCompact } from '../../components/note/useIsCompact';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { DeleteNoteDialog } from './DeleteNoteDialog';
import { MergeSheet } from './MergeSheet';
import { NotebookButton } from './NotebookButton';

/** In a narrower bar, Delete is only in the More menu, so that the notebook's name fits. */
const MIN_FULL_BAR_WIDTH_POINTS = 360;

/** The navigation bar, with the commands that apply to the whole note. */
export function NoteToolbar({ note, onAddReminder, onStartList }) {
  const { actions } = useServices();
  const [overlay, setOverlay] = useState(null);
  const { isCompact, onLayout } = useIsCompact(MIN_FULL_BAR_WIDTH_POINTS);
  const closeOverlay = () => setOverlay(null);
  const share = useAction(() => actions.shareNote(note), {
    failureMessage: 'This note couldn’t be shared. Try again.',
  });

  function copyNote() {
    actions.copyNote(note);
    showToast('Copied', { icon: Copy });
  }

  const deleteCommand = {
    label: 'Delete',
    icon: Trash2,
    isDestructive: true,
    onPress: () => setOverlay('delete'),
  };
  const menuCommands = [
    { label: 'Copy text', icon: Copy, onPress: copyNote },
    { label: 'Share as text', icon: ShareIcon, onPress: share.run },
    {
      label: 'Merge into another note',
      icon: Layers,
      onPress: () => setOverlay('merge'),
    },
    { label: 'Add reminder', icon: Bell, onPress: onAddReminder },
    { label: 'Add amount', icon: Wallet, onPress: () => setOverlay('amount') },
    note.checklistItems.length === 0 && {
      label: 'Start a list',
      icon: ListChecks,
      onPress: onStartList,
    },
    deleteCommand,
  ].filter(Boolean);
  const moreCommand = {
    label: 'More',
    icon: Ellipsis,
    onPress: () => setOverlay('menu'),
  };
  const buttons = isCompact ? [moreCommand] : [deleteCommand, moreCommand];

  return (
    <View onLayout={onLayout}>
      <NavigationBar
        actions={buttons.map(({ label, icon, onPress }) => (
          <IconButton
            key={label}
            icon={icon}
            accessibilityLabel={label}
            onPress={onPress}
          />
        ))}
      >
        <NotebookButton note={note} />
      </NavigationBar>
      {overlay === 'menu' && (
        <MenuSheet
          title="This"
          accent="note"
          items={menuCommands}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'merge' && <MergeSheet note={note} onClose={closeOverlay} />}
      {overlay === 'amount' && (
        <MoneyEntrySheet noteId={note.id} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && (
        <DeleteNoteDialog note={note} onClose={closeOverlay} />
      )}
    </View>
  );
}
