import Bell from 'lucide-react-native/icons/bell';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { SCREEN_MARGIN } from '../../theme/layout';

/** Offers the first reminder and the first photo of a note that lacks them. */
export function AddButtons({ note, onAddReminder, onAddPhoto }) {
  const hasReminders = note.reminders.length > 0;
  const hasPhotos = note.photos.length > 0;
  const buttonProps = {
    variant: 'outline',
    size: 'small',
    style: styles.button,
  };

  if (hasReminders && hasPhotos) {
    return null;
  }
  return (
    <View style={styles.row}>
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
          onPress={onAddPhoto}
          {...buttonProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 14,
  },
  button: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: 8 },
});
