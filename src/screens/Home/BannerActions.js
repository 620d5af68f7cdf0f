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
    style: styles.button,
  };

  function openNote() {
    onDismiss();
    navigation.navigate('NoteDetail', { noteId: filing.note.id });
  }

  return (
    <View style={[styles.row, (isMerged || isLargeText) && styles.fullRow]}>
      {isMerged && (
        <Button
          {...buttonProps}
          accessibilityLabel="Undo merge"
          label={isLargeText ? 'Undo' : 'Undo merge'}
          icon={isLargeText ? undefined : Undo2}
          onPress={undoMerge.run}
          style={[styles.button, styles.undo]}
        />
      )}
      <Button label="Move" onPress={onMove} {...buttonProps} />
      <Button label="Open" onPress={openNote} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Without a basis, Yoga gives a row of growing buttons the banner's full width.
  row: { flexGrow: 1, flexBasis: 140, flexDirection: 'row', gap: 8 },
  fullRow: { flexBasis: '100%' },
  button: { flexGrow: 1, paddingHorizontal: 6 },
  undo: { flexShrink: 1 },
});
