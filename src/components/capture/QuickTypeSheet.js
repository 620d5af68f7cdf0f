import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { MAX_TYPED_TEXT_LENGTH } from '../../constants/limits';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { HEADING_MARGIN } from '../../theme/layout';
import { countCharacters } from '../../utils/text';
import { AppTextInput } from '../common/AppTextInput';
import { Button } from '../common/Button';
import { CharacterCounter } from '../common/CharacterCounter';
import { ErrorText } from '../common/ErrorText';
import { FormSheet } from '../common/FormSheet';
import { useTypedDraft } from './useTypedDraft';

/**
 * Captures typed text as a new note, or as a further sentence of the note `noteId`.
 *
 * @param {{noteId?: string, onCaptured: (saved: {noteId: string, utteranceId: string}) => void,
 *   onClose: () => void}} props
 */
export function QuickTypeSheet({ noteId, onCaptured, onClose }) {
  const { capture } = useServices();
  const { draftId, text, hasUnstoredText, changeText } = useTypedDraft(noteId);
  const isLargeText = useIsLargeText();
  const isTooLong = countCharacters(text) > MAX_TYPED_TEXT_LENGTH;

  const save = useAction(
    async () => {
      const saved = await capture.captureNote({
        text,
        source: 'keyboard',
        noteId,
        draftId,
      });
      onClose();
      onCaptured(saved);
    },
    {
      failureMessage: 'Your note couldn’t be saved. Try again.',
      isInline: true,
    },
  );

  const footer = (
    <>
      <ErrorText
        message={isTooLong ? 'Too long to save.' : save.errorMessage}
        style={styles.inset}
      />
      <View style={[styles.footerRow, styles.inset]}>
        <CharacterCounter text={text} limit={MAX_TYPED_TEXT_LENGTH} />
        <Button
          label="Save"
          icon={Check}
          size="small"
          isDisabled={text.trim() === '' || isTooLong}
          onPress={save.run}
          style={styles.save}
        />
      </View>
    </>
  );

  return (
    <FormSheet
      title={noteId ? 'Add to this' : 'New'}
      accent="note"
      footer={footer}
      isScrollable={false}
      hasChanges={hasUnstoredText}
      onClose={onClose}
    >
      <AppTextInput
        accessibilityLabel="Note text"
        placeholder="What’s on your mind?"
        autoFocus
        multiline
        value={text}
        onChangeText={changeText}
        style={[styles.input, isLargeText && styles.tallInput]}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingLeft: 4 },
  // On a small phone it shrinks, so that the cursor stays above the keyboard.
  input: {
    flexShrink: 1,
    height: 132,
    marginHorizontal: HEADING_MARGIN,
    marginTop: 4,
    marginBottom: 12,
  },
  tallInput: { height: 240 },
  footerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  save: { paddingHorizontal: 20 },
});
