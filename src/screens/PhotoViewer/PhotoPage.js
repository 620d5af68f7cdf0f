import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { EmptyState } from '../../components/common/EmptyState';
import { useServices } from '../../context/ServicesContext';

/** One photo, fitted to `containerSize`, or an explanation when its file cannot be read. */
export function PhotoPage({ photo, label, containerSize }) {
  const { photos } = useServices();
  const [isMissing, setIsMissing] = useState(false);

  if (isMissing) {
    return (
      <View style={containerSize}>
        <EmptyState
          icon={ImageOff}
          title="This photo is missing"
          message="Its file is no longer on this phone. Delete it here, then add it again."
        />
      </View>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={label}
      accessibilityIgnoresInvertColors
      source={{ uri: photos.getUri(photo.filePath) }}
      // Android would otherwise decode a local file at the view's size, which blurs when zoomed.
      resizeMethod="scale"
      onError={() => setIsMissing(true)}
      style={fitContainer(photo.width / photo.height, containerSize)}
    />
  );
}
