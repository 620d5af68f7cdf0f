import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppearanceContext';
import { radii } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { NOTEBOOK_ICONS } from './notebookIcons';

/** A notebook's icon and name in its hue. It is not interactive. */
export function NotebookChip({ notebook }) {
  const { foreground, tint } = useAppTheme().hues[notebook.hue];
  const Glyph = NOTEBOOK_ICONS[notebook.icon];
  return (
    <View style={[styles.chip, { backgroundColor: tint }]}>
      <View aria-hidden>
        <Glyph color={foreground} size={13} />
      </View>
      <AppText
        variant="caption"
        numberOfLines={1}
        style={[styles.name, { color: foreground }]}
      >
        {notebook.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 24,
    paddingHorizontal: 8,
    borderRadius: radii.chip,
  },
  name: { flexShrink: 1 },
});
