import { Mutex } from 'async-mutex';
import { OrganizerError } from '../../api/OrganizerError';
import { MAX_ORGANIZER_ATTEMPT_COUNT } from '../../constants/limits';
import { noteRepository } from '../../database/repositories/noteRepository';
import { organizingRepository } from '../../database/repositories/organizingRepository';
import { utteranceRepository } from '../../database/repositories/utteranceRepository';
import { applyOrganizerResult } from './applyOrganizerResult';
import { requestOrganizerResult } from './requestOrganizerResult';

const QUEUE_FAILURE_MESSAGE = 'Your note is saved, but couldn’t be filed yet.';

/**
 * Works through the notes whose `aiStatus` is pending, one at a time and oldest
 * first. The queue is those rows, so it survives a restart.
 */
export function createOrganizingService(dependencies) {
  const { database, settings, connectivity, appState, errors } = dependencies;
  const mutex = new Mutex();

  function runQueueTask(task) {
    return errors.runInBackground(
      () => mutex.runExclusive(task),
      QUEUE_FAILURE_MESSAGE,
    );
  }

  function updateStatus(note, changes) {
    return database.runInTransaction(transaction =>
      noteRepository.update(transaction, note.id, changes),
    );
  }

  async function organizePendingNotes() {
    const findNextNote = () =>
      database.read(organizingRepository.findOldestPendingNote);
    for (let note = await findNextNote(); note; note = await findNextNote()) {
      // A note that stayed pending after an error would block every later one.
      await organizePendingNote(note).catch(error =>
        recordFailure(note, error),
      );
    }
  }

  async function organizePendingNote(note) {
    const response = settings.get().aiEnabled
      ? await requestOrganizerResult(dependencies, note)
      : null;
    if (response) {
      await applyOrganizerResult(dependencies, response);
    } else {
      await updateStatus(note, { aiStatus: 'skipped', aiFailureCode: null });
    }
  }

  async function recordFailure(note, error) {
    const code = error instanceof OrganizerError ? error.code : 'unexpected';
    if (code === 'cancelled') {
      // The note is still pending, so the loop takes it again under the new settings.
      return;
    }
    if (code === 'unexpected') {
      errors.logError(error);
    }
    await updateStatus(note, {
      aiStatus: 'failed',
      aiFailureCode: code,
      aiAttemptCount: note.aiAttemptCount + (code === 'offline' ? 0 : 1),
    });
  }

  async function requeueFailedNotes() {
    const { aiEnabled, organizerMode } = settings.get();
    if (
      !aiEnabled ||
      (organizerMode === 'server' && !(await connectivity.isOnline()))
    ) {
      return;
    }
    const notes = await database.read(connection =>
      organizingRepository.listFailedNotes(
        connection,
        MAX_ORGANIZER_ATTEMPT_COUNT,
      ),
    );
    if (notes.length > 0) {
      await database.runInTransaction(async transaction => {
        for (const { id } of notes) {
          await noteRepository.update(transaction, id, { aiStatus: 'pending' });
        }
      });
    }
  }

  /** Resolves when no note is pending. It reports its own failures, so callers need not await it. */
  function processQueue() {
    return runQueueTask(organizePendingNotes);
  }

  function retryFailedNotes() {
    return runQueueTask(async () => {
      await requeueFailedNotes();
      await organizePendingNotes();
    });
  }

  /** The user's Organize: restarts the retries, and lets a note captured with AI off be sent. */
  async function organizeNote(noteId) {
    await database.runInTransaction(async transaction => {
      await utteranceRepository.setLocalOnly(transaction, noteId, false);
      await noteRepository.update(transaction, noteId, {
        aiStatus: 'pending',
        aiAttemptCount: 0,
      });
    });
    processQueue();
  }

  /** Retries now, on reconnect, on return to the foreground and when the organizer changes. Returns the function that stops it. */
  function start() {
    retryFailedNotes();
    const subscriptions = [
      connectivity.onReconnect(retryFailedNotes),
      appState.onForeground(retryFailedNotes),
      settings.store.subscribe((current, previous) => {
        if (
          current.aiEnabled !== previous.aiEnabled ||
          current.organizerMode !== previous.organizerMode
        ) {
          retryFailedNotes();
        }
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  return { processQueue, retryFailedNotes, organizeNote, start };
}
