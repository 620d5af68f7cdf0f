import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { PhotoPage } from './PhotoPage';

const PAGE_GAP_POINTS = 16;
/** A double tap zooms this far, which already shows every pixel of a stored photo. */
const MAX_ZOOM_SCALE = 3;

/** Photos to swipe through, and to zoom by pinch or double tap. `ref.current.setIndex` shows another. */
export function PhotoGallery({ ref, photos, initialIndex, onIndexChange }) {
  const [size, setSize] = useState(null);

  function storeSize({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    setSize({ width, height });
  }

  return (
    <View testID="photo-gallery" onLayout={storeSize} style={styles.container}>
      {size && (
        <Gallery
          // Gallery keeps its index and zoom when `data` shrinks, so a deletion remounts it.
          key={photos.length}
          ref={ref}
          data={photos}
          keyExtractor={photo => photo.id}
          renderItem={(photo, index) => (
            <PhotoPage
              photo={photo}
              label={`Photo ${index + 1}`}
              containerSize={size}
            />
          )}
          initialIndex={initialIndex}
          maxScale={MAX_ZOOM_SCALE}
          gap={PAGE_GAP_POINTS}
          // A decoded photo takes up to 16 MB, so only the neighbors stay loaded.
          windowSize={3}
          tapOnEdgeToItem={false}
          onIndexChange={onIndexChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
