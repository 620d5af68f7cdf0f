import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '../../components/common/SearchField';
import { Sheet } from '../../components/common/Sheet';
import { CARD_GAP, SCREEN_MARGIN } from '../../theme/layout';
import { MergeDialog } from './MergeDialog';
import { MergeTargetList } from './MergeTargetList';

/** Lets the user choose the note that `note` is merged into. */
export function MergeSheet({ note, onClose }) {
  const [searchText, setSearchText] = useState('');
  const [target, setTarget] = useState(null);

  return (
    <>
      <Sheet title="Merge" accent="into" hasOwnList onClose={onClose}>
        <SearchField
          label="Find a note"
          value={searchText}
          onChangeText={setSearchText}
          style={styles.field}
        />
        <MergeTargetList
          searchText={searchText.trim()}
          excludedNoteId={note.id}
          onSelect={setTarget}
        />
      </Sheet>
      {target && (
        <MergeDialog
          note={note}
          target={target}
          onMerged={onClose}
          onClose={() => setTarget(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 4,
    marginBottom: CARD_GAP,
  },
});
