import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { showToast } from '../../components/common/Toast';
import { MAX_PHOTOS_PER_NOTE } from '../../constants/limits';
import { useServices } from '../../context/ServicesContext';
import { PHOTO_LIMIT_MESSAGE } from '../../services/photos/photoLimit';
import { formatCount } from '../../utils/text';
import { useDeviceAction } from './useDeviceAction';

/**
 * Adds photos to `note`. `openMenu` offers the camera and the library, or says that the note is full.
 *
 * @returns {{openMenu: () => void, menuProps: ?object, isAdding: boolean}}
 *   `menuProps` are for a `MenuSheet`, while it is open.
 */
export function usePhotoPicker(note) {
  const { photos } = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const add = useDeviceAction(
    async source => {
      const { skippedCount } = await photos.addPhotos(note.id, source);
      if (skippedCount > 0) {
        const subject = formatCount(skippedCount, 'photo was', 'photos were');
        showToast(`${subject} left out. ${PHOTO_LIMIT_MESSAGE}`, {
          isError: true,
        });
      }
    },
    { failureMessage: 'That photo couldn’t be added. Try again.' },
  );

  function openMenu() {
    if (note.photos.length < MAX_PHOTOS_PER_NOTE) {
      setIsMenuOpen(true);
    } else {
      showToast(PHOTO_LIMIT_MESSAGE, { isError: true });
    }
  }

  const menuProps = {
    title: 'Add a',
    accent: 'photo',
    items: [
      { label: 'Take a photo', icon: Camera, onPress: () => add.run('camera') },
      {
        label: 'Choose from your photos',
        icon: Images,
        onPress: () => add.run('library'),
      },
    ],
    onClose: () => setIsMenuOpen(false),
  };
  return {
    openMenu,
    menuProps: isMenuOpen ? menuProps : null,
    isAdding: add.isRunning,
  };
}
