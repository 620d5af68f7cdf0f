import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

/**
 * The text of the type sheet. Every change is stored as a draft, which is
 * restored the next time that the sheet opens for the same note.
 */
export function useTypedDraft(noteId) {
  const { capture, errors } = useServices();
  const draftId = `keyboard:${noteId ?? 'new'}`;
  const [text, setText] = useState('');

  useEffect(() => {
    errors.runInBackground(async () => {
      const draftText = await capture.getDraftText(draftId);
      setText(typedText => draftText + typedText);
    }, 'Your draft couldn’t be opened.');
  }, [capture, errors, draftId]);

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
