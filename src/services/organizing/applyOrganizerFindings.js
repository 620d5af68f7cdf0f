import { parseISO } from 'date-fns/parseISO';
import { entityRepository } from '../../database/repositories/entityRepository';
import { reminderRepository } from '../../database/repositories/reminderRepository';
import {
  createUtteranceRow,
  isAddedByUser,
  parseRows,
} from '../notes/parsedRows';
import { applyOrganizerAmounts } from './applyOrganizerAmounts';

/** Combines the amounts, time and places that an organizer found with those that the parser found. */
export async function applyOrganizerFindings(
  dependencies,
  transaction,
  { note, utterance, result },
) {
  const { money, reminderAt, places } = result;
  if (money.length === 0 && reminderAt === null && places.length === 0) {
    return;
  }
  const parsedRows = parseRows(dependencies, utterance);
  const { entities } = parsedRows;
  const { currency } = dependencies.settings.get();
  await applyOrganizerAmounts(transaction, money, {
    utterance,
    parsedRows,
    currency,
  });
  await applyPlaces(transaction, {
    utterance,
    places,
    parsedEntities: entities,
  });

  const hasParsedTime = entities.some(entity => entity.type === 'datetime');
  if (reminderAt !== null && !hasParsedTime && !note.isDone) {
    await applyReminder(transaction, {
      utterance,
      reminderAt,
      now: dependencies.clock.now(),
    });
  }
}

/** Adds the places that the text really names and that overlap no place already found. */
async function applyPlaces(transaction, { utterance, places, parsedEntities }) {
  const knownPlaces = parsedEntities
    .filter(({ type }) => type === 'place')
    .map(({ raw }) => raw);
  for (const value of places.filter(place => place !== '')) {
    const start = utterance.text.toLowerCase().indexOf(value.toLowerCase());
    const raw = utterance.text.slice(start, start + value.length);
    if (
      start !== -1 &&
      !knownPlaces.some(known => known.includes(raw) || raw.includes(known))
    ) {
      knownPlaces.push(raw);
      await entityRepository.insert(
        transaction,
        createUtteranceRow(utterance, { type: 'place', raw, value }),
      );
    }
  }
}

/** Adds a future time, unless the user has set a reminder by hand meanwhile. */
async function applyReminder(transaction, { utterance, reminderAt, now }) {
  const reminders = await reminderRepository.listByNote(
    transaction,
    utterance.noteId,
  );
  // An impossible date parses as NaN, which fails the comparison.
  const dueAt = parseISO(reminderAt).getTime();
  if (dueAt > now && !reminders.some(isAddedByUser)) {
    const values = { dueAt, originalDueAt: dueAt, state: 'scheduled' };
    await reminderRepository.insert(
      transaction,
      createUtteranceRow(utterance, values),
    );
  }
}
