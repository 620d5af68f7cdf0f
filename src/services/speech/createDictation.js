import { createStore } from 'zustand/vanilla';
import { createId } from '../../utils/createId';

/**
 * Turns a recording into a note. Text is stored as a draft at each pause, and a
 * note that cannot be saved stays in `unsavedNotesStore` until the user decides.
 *
 * @typedef {{draftId: string, noteId?: string, text: string, capturedAt: number,
 *   isLocalOnly: boolean, errorMessage: string}} UnsavedNote
 */
export function createDictation({ capture, errors, settings }, listen) {
  const unsavedNotesStore = createStore(() => ({ notes: [] }));

  // A failed draft must not interrupt the speaker; the final save reports a lasting fault.
  const saveDraft = ({ draftId, noteId, text }) =>
    capture
      .saveDraft({ id: draftId, source: 'voice', noteId, text })
      .catch(errors.logError);

  const saveNote = ({ errorMessage, ...note }) =>
    capture.captureNote({ ...note, source: 'voice' });

  function removeUnsavedNote(note) {
    unsavedNotesStore.setState(({ notes }) => ({
      notes: notes.filter(other => other !== note),
    }));
  }

  async function keepUnsavedNote(note, error) {
    const errorMessage = errors.describeError(
      error,
      'Your note couldn’t be saved. Try again.',
    );
    await saveDraft(note);
    unsavedNotesStore.setState(({ notes }) => ({
      notes: [...notes, { ...note, errorMessage }],
    }));
  }

  /**
   * Records a new note, or a further sentence of the note `noteId`. It also takes the options of `listen`.
   *
   * @returns {Promise<{outcome: import('./speechOutcomes').SpeechOutcome,
   *   saved: ?{noteId: string, utteranceId: string}}>}
   */
  async function dictateNote({ noteId, ...options } = {}) {
    const draftId = `voice:${createId()}`;
    let hasDraft = false;
    const { outcome, text, endedAt } = await listen({
      ...options,
      onFinishedText(finishedText) {
        hasDraft = true;
        saveDraft({ draftId, noteId, text: finishedText });
      },
    });

    if (text === '') {
      if (hasDraft) {
        await capture.deleteDraft(draftId).catch(errors.logError);
      }
      return { outcome, saved: null };
    }
    const note = {
      draftId,
      noteId,
      text,
      capturedAt: endedAt,
      isLocalOnly: !settings.get().aiEnabled,
    };
    try {
      return { outcome, saved: await saveNote(note) };
    } catch (error) {
      await keepUnsavedNote(note, error);
      return { outcome: 'saveFailed', saved: null };
    }
  }

  async function retryUnsavedNote(note) {
    const saved = await saveNote(note);
    removeUnsavedNote(note);
    return saved;
  }

  /** Works on a full disk too; a draft that stays becomes a note at the next launch. */
  async function discardUnsavedNote(note) {
    removeUnsavedNote(note);
    await capture.deleteDraft(note.draftId).catch(errors.logError);
  }

  return {
    unsavedNotesStore,
    dictateNote,
    retryUnsavedNote,
    discardUnsavedNote,
    clearUnsavedNotes: () => unsavedNotesStore.setState({ notes: [] }),
  };
}
