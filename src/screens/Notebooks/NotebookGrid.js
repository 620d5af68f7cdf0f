import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EXPENSES_NOTEBOOK_ID } from '../../constants/notebooks';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { NotebookTile } from './NotebookTile';

const TILE_GAP = 8;
/** In a narrower grid, three columns would break the longest built-in name. */
const MIN_THREE_COLUMN_WIDTH = 330;

/** Notebooks with notes come first. Expenses is left out, because it has its own card. */
function selectTileNotebooks(notebooks) {
  const tileNotebooks = notebooks.filter(
    ({ id }) => id !== EXPENSES_NOTEBOOK_ID,
  );
  return [
    ...tileNotebooks.filter(({ noteCount }) => noteCount > 0),
    ...tileNotebooks.filter(({ noteCount }) => noteCount === 0),
  ];
}

export function NotebookGrid({ notebooks, onOpen }) {
  const [isNarrow, setIsNarrow] = useState(false);
  const hasTwoColumns = useIsLargeText() || isNarrow;
  return (
    <View
      onLayout={({ nativeEvent }) =>
        setIsNarrow(nativeEvent.layout.width < MIN_THREE_COLUMN_WIDTH)
      }
      style={styles.grid}
    >
      {selectTileNotebooks(notebooks).map(notebook => (
        <View
          key={notebook.id}
          style={[styles.cell, hasTwoColumns && styles.wideCell]}
        >
          <NotebookTile notebook={notebook} onPress={() => onOpen(notebook)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2 },
  cell: { width: '33.33%', padding: TILE_GAP / 2 },
  wideCell: { width: '50%' },
});
