import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { NotebookBadge } from './NotebookBadge';
import { NotebookGridName } from './NotebookGridName';

/** One notebook in the Move sheet's grid. */
export function MoveTarget({ notebook, isSelected, onPress, style }) {
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      role="radio"
      accessibilityLabel={notebook.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selectedCell, style]}
    >
      <NotebookBadge notebook={notebook} />
      <NotebookGridName
        name={notebook.name}
        variant="caption"
        color={isSelected ? 'primary' : 'textPrimary'}
        align="center"
      />
      {isSelected && (
        <View style={styles.checkMark}>
          <Icon icon={Check} color="onPrimary" size={11} strokeWidth={3} />
        </View>
      )}
    </Touchable>
  );
}

const buildStyles = ({ colors }) => ({
  cell: {
    minHeight: 78,
    alignItems: 'center',
    gap: 6,
    paddingTop: 8,
    paddingBottom: 6,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.control,
  },
  selectedCell: { borderColor: colors.accent },
  checkMark: {
    position: 'absolute',
    top: 4,
    right: 4,
    padding: 2.5,
    borderRadius: radii.capsule,
    backgroundColor: colors.primary,
  },
});
