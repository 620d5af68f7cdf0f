import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';

export function BannerActions({ filing, onMove, onDismiss }) {
  const navigation = useNavigation();
  const { notes } = useServices();
  const undoMerge = useAction(() => notes.undoMerge(filing.utterance.id));
  const isLargeText = useIsLargeText();
  const isMerged = filing.status === 'merged';
  const buttonProps = {
    variant: 'banner',
    size: 'small',
    style: [styles.button, isMerged && styles.narrow],
  };

  function openNote() {
    onDismiss();
    navigation.navigate('NoteDetail', { noteId: filing.note.id });
  }

  return (
    <View style={styles.row}>
      {isMerged && (
        <Button
          {...buttonProps}
          accessibilityLabel="Undo merge"
          label={isLargeText ? 'Undo' : 'Undo merge'}
          icon={isLargeText ? undefined : Undo2}
          onPress={undoMerge.run}
          style={[buttonProps.style, styles.undo]}
        />
      )}
      <Button label="Move" onPress={onMove} {...buttonProps} />
      <Button label="Open" onPress={openNote} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: 8,
  },
  button: { flexGrow: 1 },
  narrow: { paddingHorizontal: 6 },
  undo: { flexShrink: 1 },
});
