import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Touchable } from '../../components/common/Touchable';
import { PhotoImage } from '../../components/note/PhotoImage';
import { MAX_PHOTOS_PER_NOTE } from '../../constants/limits';
import { useAppTheme } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { radii, SCREEN_MARGIN } from '../../theme/layout';

const TILE_GAP = 8;
const TILE_HEIGHT = 108;

/** Thumbnails in three columns, followed by the tile that adds one. */
export function PhotoGrid({ photos, isAddingPhoto, onAddPhoto }) {
  const styles = useStyles(buildStyles);
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const addColor =
    photos.length < MAX_PHOTOS_PER_NOTE ? 'primary' : 'textSecondary';
  const openPhoto = ({ id, noteId }) =>
    navigation.navigate('PhotoViewer', { noteId, photoId: id });

  return (
    <>
      <SectionLabel
        label="Photos"
        detail={`${photos.length} of ${MAX_PHOTOS_PER_NOTE}`}
      />
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            accessibilityLabel={`Open photo ${index + 1}`}
            onPress={() => openPhoto(photo)}
            style={styles.cell}
          >
            <PhotoImage filePath={photo.filePath} style={styles.tile} />
          </Touchable>
        ))}
        <Touchable
          accessibilityLabel="Add photo"
          aria-busy={isAddingPhoto}
          onPress={onAddPhoto}
          style={styles.cell}
        >
          <View style={[styles.tile, styles.addTile]}>
            {isAddingPhoto ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <Icon icon={ImagePlus} color={addColor} size={22} />
            )}
            <AppText variant="caption" color={addColor} align="center">
              Add photo
            </AppText>
          </View>
        </Touchable>
      </View>
    </>
  );
}

const buildStyles = ({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: TILE_GAP,
    marginHorizontal: SCREEN_MARGIN - TILE_GAP / 2,
  },
  cell: { width: '33.33%', paddingHorizontal: TILE_GAP / 2 },
  tile: { height: TILE_HEIGHT, borderRadius: radii.control },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
});
