import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

/**
 * The text of the type sheet. Every change is stored as a draft, which is
 * restored the next time that the sheet opens for the same note.
 */
export function useTypedDraft(noteId) {
  const { capture, errors } = useServices();
  // A merge changes `noteId` while the sheet is open, and must not restore the draft again.
  const [initialNoteId] = useState(noteId);
  const [draftId, setDraftId] = useState(`keyboard:${noteId ?? 'new'}`);
  const [text, setText] = useState('');

  useEffect(() => {
    errors.runInBackground(async () => {
      const draft = await capture.findTypedDraft(initialNoteId);
      if (draft) {
        setDraftId(draft.id);
        setText(typedText => draft.text + typedText);
      }
    }, 'Your draft couldn’t be opened.');
  }, [capture, errors, initialNoteId]);

  function changeText(newText) {
    setText(newText);
    errors.runInBackground(
      () =>
        capture.saveDraft({
          id: draftId,
          source: 'keyboard',
          noteId,
          text: newText,
        }),
      'Your draft couldn’t be kept. Copy the text before you close it.',
    );
  }

  return { draftId, text, changeText };
}
