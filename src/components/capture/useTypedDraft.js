import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

/**
 * The text of the type sheet. Every change is stored as a draft, which is
 * restored the next time that the sheet opens for the same note. `hasUnstoredText`
 * is true after that write has failed.
 */
export function useTypedDraft(noteId) {
  const { capture, errors } = useServices();
  // A merge changes `noteId` while the sheet is open, and must not restore the draft again.
  const [initialNoteId] = useState(noteId);
  const [draftId, setDraftId] = useState(`keyboard:${noteId ?? 'new'}`);
  const [text, setText] = useState('');
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  useEffect(() => {
    errors.runInBackground(async () => {
      const draft = await capture.findTypedDraft(initialNoteId);
      if (draft) {
        setDraftId(draft.id);
        setText(typedText => draft.text + typedText);
      }
    }, 'Your draft couldn’t be opened.');
  }, [capture, errors, initialNoteId]);

  async function changeText(newText) {
    setText(newText);
    try {
      await capture.saveDraft({
        id: draftId,
        source: 'keyboard',
        noteId,
        text: newText,
      });
      setHasWriteFailed(false);
    } catch (error) {
      setHasWriteFailed(true);
      errors.reportError(
        error,
        'Your draft couldn’t be kept. Copy the text before you close it.',
      );
    }
  }

  const hasUnstoredText = hasWriteFailed && text.trim() !== '';
  return { draftId, text, hasUnstoredText, changeText };
}
