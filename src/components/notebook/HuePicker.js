import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { CUSTOM_NOTEBOOK_HUES } from '../../constants/notebooks';
import { useAppTheme } from '../../context/AppearanceContext';
import { MIN_TOUCH_SIZE, radii } from '../../theme/layout';
import { splitIntoChunks } from '../../utils/collections';
import { capitalizeFirstLetter } from '../../utils/text';
import { Touchable } from '../common/Touchable';

// Two halves, so that a narrow phone wraps them into equal rows.
const HUE_GROUPS = splitIntoChunks(
  CUSTOM_NOTEBOOK_HUES,
  CUSTOM_NOTEBOOK_HUES.length / 2,
);

export function HuePicker({ value, onChange }) {
  return (
    <View role="radiogroup" style={styles.picker}>
      {HUE_GROUPS.map(hues => (
        <View key={hues[0]} style={styles.group}>
          {hues.map(hue => (
            <HueOption
              key={hue}
              hue={hue}
              isSelected={hue === value}
              onPress={() => onChange(hue)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

function HueOption({ hue, isSelected, onPress }) {
  const { foreground, tint } = useAppTheme().hues[hue];
  return (
    <Touchable
      role="radio"
      accessibilityLabel={capitalizeFirstLetter(hue)}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View
        style={[
          styles.swatch,
          isSelected && styles.selectedSwatch,
          { backgroundColor: tint, borderColor: foreground },
        ]}
      >
        {isSelected ? (
          <Check color={foreground} size={20} strokeWidth={2.5} />
        ) : (
          <View style={[styles.dot, { backgroundColor: foreground }]} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  group: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around' },
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  selectedSwatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderWidth: 2,
  },
  dot: { width: 14, height: 14, borderRadius: radii.capsule },
});
