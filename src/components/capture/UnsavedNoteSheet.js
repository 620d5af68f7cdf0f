import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { FormSheet } from '../common/FormSheet';
import { showToast } from '../common/Toast';

/**
 * Keeps a dictation on screen after its save failed.
 *
 * @param {{note: import('../../services/speech/createDictation').UnsavedNote,
 *   onCaptured: (saved: {noteId: string, utteranceId: string}) => void}} props
 */
export function UnsavedNoteSheet({ note, onCaptured }) {
  const { speech, clipboard } = useServices();
  const retry = useAction(
    async () => onCaptured(await speech.retryUnsavedNote(note)),
    {
      failureMessage: 'Your note still couldn’t be saved.',
    },
  );

  function copyText() {
    clipboard.copyText(note.text);
    showToast('Copied', { icon: Copy });
  }

  const footer = (
    <>
      <ErrorText message={note.errorMessage} style={styles.inset} />
      <Button
        label="Try again"
        icon={RotateCw}
        isBusy={retry.isRunning}
        onPress={retry.run}
      />
      <Button
        label="Copy text"
        icon={Copy}
        variant="tinted"
        onPress={copyText}
      />
    </>
  );

  return (
    <FormSheet
      title="Not saved"
      accent="yet"
      hasChanges
      footer={footer}
      onClose={() => speech.discardUnsavedNote(note)}
    >
      <AppText variant="bodyLarge" style={styles.inset}>
        {note.text}
      </AppText>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: 4 } });
