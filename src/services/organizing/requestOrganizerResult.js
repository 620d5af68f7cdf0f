import { subDays } from 'date-fns/subDays';
import {
  organizeResultSchema,
  validateOrganizerResult,
} from '../../api/organizerResult';
import { notebookRepository } from '../../database/repositories/notebookRepository';
import { organizingRepository } from '../../database/repositories/organizingRepository';
import { utteranceRepository } from '../../database/repositories/utteranceRepository';
import { isTitledAfter } from '../notes/noteHeading';
import { callOrganizer } from './callOrganizer';

const RECENT_NOTE_MAX_AGE_DAYS = 30;
// These two bound the size of a request and the time to match against it.
const MAX_RECENT_NOTE_COUNT = 200;
const MAX_FILING_EXAMPLE_COUNT = 300;

/**
 * Asks the active organizer about the utterance that `note` is titled after.
 *
 * @returns {Promise<?{utterance: object, result: object}>} The validated result, whose
 *   merge target was among those offered. Null when the note is gone or must not be sent.
 */
export function requestOrganizerResult(dependencies, note) {
  return callOrganizer(
    dependencies,
    async ({ organizer, isRemote, signal }) => {
      const input = await dependencies.database.read(connection =>
        loadOrganizerInput(connection, {
          note,
          isRemote,
          now: dependencies.clock.now(),
        }),
      );
      if (!input) {
        return null;
      }
      const { utterance, notebookNames, recentNotes, filingExamples } = input;
      const reply = await organizer.organize(
        utterance.text,
        notebookNames,
        recentNotes,
        {
          capturedAt: utterance.capturedAt,
          filingExamples,
          signal,
        },
      );
      const result = validateOrganizerResult(organizeResultSchema, reply);
      const target = recentNotes.find(
        ({ id }) => id === result.mergeIntoNoteId,
      );
      return {
        utterance,
        result: { ...result, mergeIntoNoteId: target?.id ?? null },
      };
    },
  );
}

async function loadOrganizerInput(connection, { note, isRemote, now }) {
  const utterances = await utteranceRepository.listByNote(connection, note.id);
  if (
    utterances.length === 0 ||
    (isRemote && utterances.some(({ isLocalOnly }) => isLocalOnly))
  ) {
    return null;
  }
  const notebooks = await notebookRepository.listAll(connection);
  return {
    utterance:
      utterances.find(utterance => isTitledAfter(note, utterance)) ??
      utterances[0],
    notebookNames: notebooks.map(notebook => notebook.name),
    recentNotes: await organizingRepository.listRecentNotes(connection, {
      excludedNoteId: note.id,
      since: subDays(now, RECENT_NOTE_MAX_AGE_DAYS).getTime(),
      limit: MAX_RECENT_NOTE_COUNT,
      includesLocalOnly: !isRemote,
    }),
    filingExamples: isRemote
      ? []
      : await organizingRepository.listFilingExamples(
          connection,
          MAX_FILING_EXAMPLE_COUNT,
        ),
  };
}
