import { MAX_TYPED_TEXT_LENGTH } from '../../constants/limits';
import { moneyEntryRepository } from '../../database/repositories/moneyEntryRepository';
import { noteRepository } from '../../database/repositories/noteRepository';
import { utteranceRepository } from '../../database/repositories/utteranceRepository';
import { countCharacters, sanitizeText } from '../../utils/text';
import { validateText } from '../../utils/validateText';
import { editNoteRow } from './editNote';
import {
  createFallbackHeading,
  getUtteranceHeading,
  isTitledAfter,
} from './noteHeading';
import { parseRows } from './parsedRows';
import { updateParsedRows } from './updateParsedRows';
import { updateUnparsedRows } from './updateUnparsedRows';

/**
 * @typedef {object} Correction
 * @property {object} utterance As it was before.
 * @property {string} text The corrected text.
 * @property {import('./parsedRows').ParsedRows} previousRows
 * @property {import('./parsedRows').ParsedRows} correctedRows
 * @property {string} currency For amounts that name none.
 * @property {number} now
 */

/** A dictation can be longer than typed text, and its correction can add as much as may be typed. */
export function getMaxCorrectionLength({ source, text }) {
  return (
    MAX_TYPED_TEXT_LENGTH + (source === 'voice' ? countCharacters(text) : 0)
  );
}

/** Replaces a misheard utterance's text. Its reminders, amounts, items, actions and title follow. */
export function correctUtterance(dependencies, utteranceId, input) {
  const row = { repository: utteranceRepository, id: utteranceId };
  return editNoteRow(dependencies, row, async (transaction, utterance) => {
    const text = validateText(sanitizeText(input), {
      label: 'A sentence',
      maxLength: getMaxCorrectionLength(utterance),
    });
    const { aiEnabled } = dependencies.settings.get();
    const currency = await findImpliedCurrency(
      dependencies,
      transaction,
      utterance,
    );
    const correction = {
      utterance,
      text,
      previousRows: parseRows(dependencies, utterance, currency),
      correctedRows: parseRows(dependencies, { ...utterance, text }, currency),
      currency,
      now: dependencies.clock.now(),
    };
    await updateUnparsedRows(transaction, correction);
    await updateParsedRows(transaction, correction);
    await utteranceRepository.update(transaction, utteranceId, {
      ...correction.correctedRows.utteranceColumns,
      text,
      isLocalOnly: utterance.isLocalOnly || !aiEnabled,
    });
    return isHeadingOutdated(utterance, text)
      ? replaceHeading(transaction, { utterance, text, aiEnabled })
      : {};
  });
}

/** An entry in another currency than its text now parses to was captured under an earlier default. */
async function findImpliedCurrency(dependencies, transaction, utterance) {
  const entries = await moneyEntryRepository.listByUtterance(
    transaction,
    utterance.id,
  );
  const parsedEntries =
    entries.length > 0 ? parseRows(dependencies, utterance).moneyEntries : [];
  const differingEntry = entries.find(
    ({ sourceIndex, currency }) =>
      sourceIndex !== null && currency !== parsedEntries[sourceIndex]?.currency,
  );
  return differingEntry?.currency ?? dependencies.settings.get().currency;
}

const listWords = text =>
  text
    .toLowerCase()
    .split(/[\s.,;:!?]+/)
    .filter(Boolean);

/** An organizer's heading is outdated when it has a word that the correction removed. */
function isHeadingOutdated(utterance, text) {
  if (utterance.suggestedTitle === null) {
    return true;
  }
  const { title, summary } = getUtteranceHeading(utterance);
  const previousWords = new Set(listWords(utterance.text));
  const words = new Set(listWords(text));
  return listWords(`${title} ${summary}`).some(
    word => previousWords.has(word) && !words.has(word),
  );
}

/** Falls back to the text as a title, until the organizer writes a new one. Returns the note's changes. */
async function replaceHeading(transaction, { utterance, text, aiEnabled }) {
  const heading = createFallbackHeading(text);
  const wasOrganized = utterance.suggestedTitle !== null;
  if (wasOrganized) {
    await utteranceRepository.update(transaction, utterance.id, {
      suggestedTitle: heading.title,
      suggestedSummary: heading.summary,
    });
  }
  const note = await noteRepository.findById(transaction, utterance.noteId);
  if (!isTitledAfter(note, utterance)) {
    return {};
  }
  return wasOrganized && aiEnabled
    ? { ...heading, aiStatus: 'pending', aiAttemptCount: 0 }
    : heading;
}
