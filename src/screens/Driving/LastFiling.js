import AudioLines from 'lucide-react-native/icons/audio-lines';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { NOTEBOOK_ICONS } from '../../components/notebook/notebookIcons';
import { useServices } from '../../context/ServicesContext';
import { useFittedFont } from '../../hooks/useFittedFont';
import { DrivingText } from './DrivingText';

function describeState({ lastNotebook, filingCount }) {
  if (filingCount > 0) {
    return { caption: 'Note saved', title: 'Filing…', icon: Sparkles };
  }
  if (lastNotebook) {
    return {
      caption: 'Last filed to',
      title: lastNotebook.name,
      icon: NOTEBOOK_ICONS[lastNotebook.icon],
    };
  }
  return {
    caption: 'Notes on this drive',
    title: 'None yet',
    icon: AudioLines,
  };
}

/** The notebook that the last note went to, large enough for a glance. `color` is a color token. */
export function LastFiling({ color }) {
  const { caption, title, icon } = describeState(
    useStore(useServices().driving.store),
  );
  const { onLayout, fontProps } = useFittedFont(title, 'drivingTitle');
  return (
    <View accessible style={styles.filing}>
      <DrivingText variant="title2" weight="semibold" color={color}>
        {caption}
      </DrivingText>
      <View style={styles.titleRow}>
        <Icon icon={icon} color={color} size={42} />
        <View style={styles.title} onLayout={onLayout}>
          <AppText color={color} numberOfLines={1} {...fontProps}>
            {title}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filing: { flexGrow: 1, justifyContent: 'center', paddingLeft: 4 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: 4,
  },
  title: { flex: 1 },
});
