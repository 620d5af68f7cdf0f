import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { LoadingState } from '../common/LoadingState';
import { Sheet } from '../common/Sheet';
import { MoveTarget } from './MoveTarget';
import { NewNotebookButton } from './NewNotebookButton';
import { NotebookSheet } from './NotebookSheet';
import { useGridColumns } from './useGridColumns';
import { useNotebooksQuery } from './useNotebookQueries';

const GRID_OPTIONS = {
  maxColumnCount: 4,
  nameVariant: 'caption',
  cellPadding: 6,
};

/**
 * Moves `note` to the notebook that the user taps or creates, then closes.
 *
 * @param {{note: {id: string, notebook: {id: string}}, onClose: () => void}} props
 */
export function MoveSheet({ note, onClose }) {
  const { notes, haptics } = useServices();
  const query = useNotebooksQuery();
  const { onLayout, cellStyle } = useGridColumns(GRID_OPTIONS);
  const [isCreating, setIsCreating] = useState(false);
  const move = useAction(async notebook => {
    await notes.moveNote(note.id, notebook.id);
    haptics.trigger('selection');
    onClose();
  });

  // Opening before the grid has loaded would change the sheet's height as it slides in.
  if (query.isPending) {
    return null;
  }
  return (
    <>
      <Sheet
        title="Move"
        accent="note"
        onClose={onClose}
        headerAction={<NewNotebookButton onPress={() => setIsCreating(true)} />}
      >
        {query.data ? (
          <View role="radiogroup" onLayout={onLayout} style={styles.grid}>
            {query.data.map(notebook => (
              <MoveTarget
                key={notebook.id}
                notebook={notebook}
                isSelected={notebook.id === note.notebook.id}
                onPress={() => move.run(notebook)}
                style={cellStyle}
              />
            ))}
          </View>
        ) : (
          <LoadingState isError onRetry={query.refetch} />
        )}
      </Sheet>
      {isCreating && (
        <NotebookSheet
          onCreated={move.run}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
});
