import Bell from 'lucide-react-native/icons/bell';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SCREEN_MARGIN } from '../../theme/layout';

/** Offers the first reminder and the first photo of a note that lacks them. */
export function AddButtons({ note, isAddingPhoto, onAddReminder, onAddPhoto }) {
  const isLargeText = useIsLargeText();
  const hasReminders = note.reminders.length > 0;
  const hasPhotos = note.photos.length > 0;
  const buttonProps = {
    variant: 'outline',
    size: 'small',
    style: !isLargeText && styles.sideBySideButton,
  };

  if (hasReminders && hasPhotos) {
    return null;
  }
  return (
    <View style={[styles.buttons, !isLargeText && styles.sideBySide]}>
      {!hasReminders && (
        <Button
          label="Add reminder"
          icon={Bell}
          onPress={onAddReminder}
          {...buttonProps}
        />
      )}
      {!hasPhotos && (
        <Button
          label="Add photo"
          icon={ImagePlus}
          isBusy={isAddingPhoto}
          onPress={onAddPhoto}
          {...buttonProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 8, marginHorizontal: SCREEN_MARGIN, marginTop: 14 },
  sideBySide: { flexDirection: 'row' },
  sideBySideButton: { flex: 1, paddingHorizontal: 8 },
});
