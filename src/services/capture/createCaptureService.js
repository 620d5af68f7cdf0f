import { draftRepository } from '../../database/repositories/draftRepository';
import { sanitizeText } from '../../utils/text';
import { loadFiling } from './loadFiling';
import { saveUtterance } from './saveUtterance';

/** Saves what the user says or types, and keeps it as a draft until then. */
export function createCaptureService(dependencies) {
  const { database, clock, settings, organizing } = dependencies;
  let hasStartedRecovery = false;

  /**
   * Resolves once the text is committed; organizing follows in the background.
   *
   * @param {object} capture
   * @param {string} capture.text
   * @param {'voice'|'keyboard'} capture.source
   * @param {string} [capture.noteId] Adds the text to this note.
   * @param {string} [capture.draftId] Deletes this draft in the same transaction.
   * @param {number} [capture.capturedAt] For text that was captured earlier.
   * @param {boolean} [capture.isLocalOnly] Whether AI was off at `capturedAt`.
   * @returns {Promise<{noteId: string, utteranceId: string}>}
   */
  async function captureNote(capture) {
    const saved = await saveUtterance(dependencies, {
      capturedAt: clock.now(),
      isLocalOnly: !settings.get().aiEnabled,
      ...capture,
    });
    organizing.processQueue();
    return saved;
  }

  /** Replaces the draft `id`. Empty text deletes it. */
  function saveDraft({ id, source, noteId, text: input }) {
    const text = sanitizeText(input);
    const draft = {
      id,
      source,
      noteId,
      text,
      isLocalOnly: !settings.get().aiEnabled,
      updatedAt: clock.now(),
    };
    return database.runInTransaction(
      async transaction => {
        await draftRepository.deleteById(transaction, id);
        if (text !== '') {
          await draftRepository.insert(transaction, draft);
        }
      },
      { isSilent: true },
    );
  }

  /** The unsaved typed text for the note `noteId`, which follows a merge, or for a new note. */
  async function findTypedDraft(noteId = null) {
    const drafts = await database.read(connection =>
      draftRepository.listBySource(connection, 'keyboard'),
    );
    return drafts.find(draft => draft.noteId === noteId) ?? null;
  }

  /**
   * Saves the recordings that a crash interrupted. Call it at launch, before any recording starts.
   * Later calls do nothing: Android can mount the app again while a recording owns a draft.
   */
  async function recoverVoiceDrafts() {
    if (hasStartedRecovery) {
      return;
    }
    hasStartedRecovery = true;
    const drafts = await database.read(connection =>
      draftRepository.listBySource(connection, 'voice'),
    );
    for (const { id, updatedAt, ...draft } of drafts) {
      await captureNote({ ...draft, draftId: id, capturedAt: updatedAt });
    }
  }

  return {
    captureNote,
    saveDraft,
    deleteDraft: id => saveDraft({ id, text: '' }),
    findTypedDraft,
    recoverVoiceDrafts,
    getFiling: utteranceId =>
      database.read(connection => loadFiling(connection, utteranceId)),
  };
}
