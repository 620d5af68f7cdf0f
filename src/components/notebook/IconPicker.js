import { View } from 'react-native';
import { CUSTOM_NOTEBOOK_ICONS } from '../../constants/notebooks';
import { useAppTheme } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { splitIntoChunks } from '../../utils/collections';
import { capitalizeFirstLetter } from '../../utils/text';
import { Touchable } from '../common/Touchable';
import { NOTEBOOK_ICONS } from './notebookIcons';

const COLUMN_COUNT = 6;
const OPTION_PADDING = 4;
const ICON_ROWS = splitIntoChunks(CUSTOM_NOTEBOOK_ICONS, COLUMN_COUNT);

/** "Gamepad icon" for the Lucide name "gamepad-2". */
const getIconLabel = icon =>
  `${capitalizeFirstLetter(icon.split('-')[0])} icon`;

/** The selected icon is drawn in `hue`. */
export function IconPicker({ value, hue, onChange }) {
  const styles = useStyles(buildStyles);
  return (
    <View role="radiogroup" style={styles.picker}>
      {ICON_ROWS.map(icons => (
        <View key={icons[0]} style={styles.row}>
          {icons.map(icon => (
            <IconOption
              key={icon}
              icon={icon}
              hue={hue}
              isSelected={icon === value}
              onPress={() => onChange(icon)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

function IconOption({ icon, hue, isSelected, onPress }) {
  const styles = useStyles(buildStyles);
  const { colors, hues } = useAppTheme();
  const { foreground, tint } = hues[hue];
  const Glyph = NOTEBOOK_ICONS[icon];
  return (
    <Touchable
      role="radio"
      accessibilityLabel={getIconLabel(icon)}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View
        style={[
          styles.tile,
          isSelected && { backgroundColor: tint, borderColor: foreground },
        ]}
      >
        <Glyph
          color={isSelected ? foreground : colors.textSecondary}
          size={22}
        />
      </View>
    </Touchable>
  );
}

const buildStyles = ({ colors }) => ({
  picker: { margin: -OPTION_PADDING },
  row: { flexDirection: 'row' },
  option: { flex: 1, padding: OPTION_PADDING },
  tile: {
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    borderRadius: radii.smallButton,
    backgroundColor: colors.surfaceMuted,
  },
});
