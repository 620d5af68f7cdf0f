import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { DeleteDialog } from '../../components/common/DeleteDialog';
import { IconButton } from '../../components/common/IconButton';
import { NavigationBar } from '../../components/common/NavigationBar';
import { Screen } from '../../components/common/Screen';
import { preventBreakInTime } from '../../components/note/lineBreaks';
import { useNow } from '../../context/NowContext';
import { useServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { SCREEN_MARGIN } from '../../theme/layout';
import { PhotoGallery } from './PhotoGallery';

/** Shows `photos`, of which there is at least one. Previous and Next serve those who cannot swipe. */
export function PhotoBrowser({ photos, initialIndex }) {
  const navigation = useNavigation();
  const { deletePhoto } = useServices().photos;
  const { bottom } = useSafeAreaInsets();
  const now = useNow();
  const { formatDayAndTime } = useFormatter();
  const galleryRef = useRef(null);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [isDeleting, setIsDeleting] = useState(false);
  const lastIndex = photos.length - 1;
  const index = Math.min(selectedIndex, lastIndex);

  function showPhoto(newIndex) {
    setSelectedIndex(newIndex);
    galleryRef.current?.setIndex(newIndex);
  }

  async function deleteCurrentPhoto() {
    await deletePhoto(photos[index]);
    if (photos.length === 1) {
      navigation.goBack();
    }
  }

  return (
    <Screen style={{ paddingBottom: bottom }}>
      <NavigationBar
        title={`${index + 1} of ${photos.length}`}
        actions={
          <IconButton
            icon={Trash2}
            accessibilityLabel="Delete"
            onPress={() => setIsDeleting(true)}
          />
        }
      />
      <PhotoGallery
        ref={galleryRef}
        photos={photos}
        initialIndex={index}
        onIndexChange={setSelectedIndex}
      />
      <View style={styles.footer}>
        <IconButton
          icon={ChevronLeft}
          isFilled
          accessibilityLabel="Previous photo"
          isDisabled={index === 0}
          onPress={() => showPhoto(index - 1)}
        />
        <AppText
          variant="footnote"
          weight="medium"
          color="textSecondary"
          align="center"
          style={styles.time}
        >
          {preventBreakInTime(formatDayAndTime(photos[index].addedAt, now))}
        </AppText>
        <IconButton
          icon={ChevronRight}
          isFilled
          accessibilityLabel="Next photo"
          isDisabled={index === lastIndex}
          onPress={() => showPhoto(index + 1)}
        />
      </View>
      {isDeleting && (
        <DeleteDialog
          title="Delete this photo?"
          message="This removes it from the note. It can’t be undone."
          confirmLabel="Delete photo"
          onConfirm={deleteCurrentPhoto}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  time: { flex: 1 },
});
