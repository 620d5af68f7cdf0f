import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Split from 'lucide-react-native/icons/split';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { LinkButton } from '../../components/common/LinkButton';
import { showToast } from '../../components/common/Toast';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';

/** Edit and Split out for one utterance. `ordinal` counts from 1, and tells the buttons apart for a screen reader. */
export function UtteranceActions({ utterance, ordinal, canSplit, onEdit }) {
  const navigation = useNavigation();
  const { notes, haptics } = useServices();
  const isLargeText = useIsLargeText();
  const split = useAction(async () => {
    const { id: noteId } = await notes.splitUtterance(utterance.id);
    haptics.trigger('selection');
    showToast('Split into its own note', {
      icon: Split,
      action: {
        label: 'Open',
        onPress: () => navigation.push('NoteDetail', { noteId }),
      },
    });
  });
  const editProps = {
    icon: Pencil,
    color: 'textSecondary',
    accessibilityLabel: `Edit sentence ${ordinal}`,
    onPress: onEdit,
  };

  return (
    <View style={isLargeText ? styles.belowText : styles.besideTime}>
      {isLargeText ? (
        <LinkButton label="Edit" {...editProps} />
      ) : (
        <IconButton iconSize={15} {...editProps} />
      )}
      <LinkButton
        label="Split out"
        accessibilityLabel={`Split out sentence ${ordinal}`}
        icon={Split}
        isDisabled={!canSplit}
        onPress={split.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The time may extend into the empty edge of the pencil's touch target.
  besideTime: { flexDirection: 'row', marginLeft: -10 },
  belowText: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
});
