import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../hooks/useStyles';
import { Icon } from '../common/Icon';

/** A thumbnail of a stored photo, or a placeholder when its file cannot be read. `style` sets its size. */
export function PhotoImage({ filePath, style }) {
  const styles = useStyles(buildStyles);
  const { photos } = useServices();
  // The path is kept, rather than a flag, because lists reuse a component for other photos.
  const [unreadablePath, setUnreadablePath] = useState(null);
  return (
    <View style={[styles.frame, style]}>
      {unreadablePath === filePath ? (
        <Icon icon={ImageOff} color="textSecondary" />
      ) : (
        <Image
          source={{ uri: photos.getUri(filePath) }}
          resizeMethod="resize"
          onError={() => setUnreadablePath(filePath)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const buildStyles = ({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
});
