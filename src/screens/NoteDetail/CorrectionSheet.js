import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { TextField } from '../../components/common/TextField';
import { useServices } from '../../context/ServicesContext';
import { getMaxCorrectionLength } from '../../services/notes/correctUtterance';
import { sanitizeText } from '../../utils/text';
import { findTextError } from '../../utils/validateText';
import { EditSheet } from './EditSheet';

/** Corrects the text of a misheard utterance. */
export function CorrectionSheet({ utterance, onClose }) {
  const { notes } = useServices();
  const [text, setText] = useState(utterance.text);
  const maxLength = getMaxCorrectionLength(utterance);
  const error = findTextError(sanitizeText(text), {
    label: 'A sentence',
    maxLength,
  });

  return (
    <EditSheet
      title="Edit"
      accent="sentence"
      isValid={!error}
      hasChanges={text !== utterance.text}
      onSave={() => notes.correctUtterance(utterance.id, text)}
      onClose={onClose}
    >
      <TextField
        label="Sentence"
        multiline
        autoFocus
        value={text}
        onChangeText={setText}
        errorMessage={error?.message}
      />
      <AppText variant="footnote" color="textSecondary" style={styles.hint}>
        Reminders, amounts and lists update too.
      </AppText>
    </EditSheet>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: 4 } });
