import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Split from 'lucide-react-native/icons/split';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { LinkButton } from '../../components/common/LinkButton';
import { showToast } from '../../components/common/Toast';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { CorrectionSheet } from './CorrectionSheet';

/** Edit and Split out for one utterance. `ordinal` counts from 1, and tells the buttons apart for a screen reader. */
export function UtteranceActions({ utterance, ordinal, canSplit }) {
  const navigation = useNavigation();
  const { notes, haptics } = useServices();
  const [isEditing, setIsEditing] = useState(false);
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

  return (
    <View style={styles.row}>
      <IconButton
        icon={Pencil}
        iconSize={15}
        color="textSecondary"
        accessibilityLabel={`Edit sentence ${ordinal}`}
        onPress={() => setIsEditing(true)}
      />
      <LinkButton
        label="Split out"
        accessibilityLabel={`Split out sentence ${ordinal}`}
        icon={Split}
        isDisabled={!canSplit}
        onPress={split.run}
      />
      {isEditing && (
        <CorrectionSheet
          utterance={utterance}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
