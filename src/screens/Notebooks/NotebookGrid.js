import { StyleSheet, View } from 'react-native';
import { useGridColumns } from '../../components/notebook/useGridColumns';
import { EXPENSES_NOTEBOOK_ID } from '../../constants/notebooks';
import { NotebookTile } from './NotebookTile';

const TILE_GAP = 8;
const GRID_OPTIONS = {
  maxColumnCount: 3,
  nameVariant: 'label',
  cellPadding: 24,
};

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
  const { onLayout, cellStyle } = useGridColumns(GRID_OPTIONS);
  return (
    <View onLayout={onLayout} style={styles.grid}>
      {selectTileNotebooks(notebooks).map(notebook => (
        <View key={notebook.id} style={[styles.cell, cellStyle]}>
          <NotebookTile notebook={notebook} onPress={() => onOpen(notebook)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2 },
  cell: { padding: TILE_GAP / 2 },
});
