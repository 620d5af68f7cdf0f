import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';

export function BannerActions({ filing, onMove, onDismiss }) {
  const navigation = useNavigation();
  const { notes } = useServices();
  const undoMerge = useAction(() => notes.undoMerge(filing.utterance.id));
  const buttonProps = {
    variant: 'banner',
    size: 'small',
    style: styles.button,
  };

  function openNote() {
    onDismiss();
    navigation.navigate('NoteDetail', { noteId: filing.note.id });
  }

  return (
    <View style={styles.row}>
      {filing.status === 'merged' && (
        <Button
          label="Undo merge"
          icon={Undo2}
          onPress={undoMerge.run}
          {...buttonProps}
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
    flexWrap: 'wrap',
    gap: 8,
  },
  button: { flexGrow: 1 },
});
