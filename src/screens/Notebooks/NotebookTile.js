import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { buildCardStyle } from '../../components/common/Card';
import { Touchable } from '../../components/common/Touchable';
import { NotebookBadge } from '../../components/notebook/NotebookBadge';
import { NotebookGridName } from '../../components/notebook/NotebookGridName';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/layout';
import { formatCount } from '../../utils/text';

/** More digits do not fit beside the badge at full size. */
const MAX_FULL_SIZE_COUNT = 999;

export function NotebookTile({ notebook, onPress }) {
  const styles = useStyles(buildStyles);
  const { name, noteCount } = notebook;
  return (
    <Touchable
      accessibilityLabel={`${name}, ${formatCount(noteCount, 'note')}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.header}>
        <NotebookBadge notebook={notebook} />
        {noteCount > 0 && (
          <AppText
            variant={noteCount > MAX_FULL_SIZE_COUNT ? 'caption' : 'headline'}
            weight="semibold"
            color="textSecondary"
          >
            {noteCount}
          </AppText>
        )}
      </View>
      <NotebookGridName
        name={name}
        variant="label"
        color={noteCount > 0 ? 'textPrimary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const buildStyles = theme => ({
  tile: {
    ...buildCardStyle(theme),
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 8,
    minHeight: 100,
    padding: 12,
    // Lets "Paperwork" stay on one line in the narrowest tile.
    paddingRight: 2,
    borderRadius: radii.tile,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingRight: 10,
  },
});
