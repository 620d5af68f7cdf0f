import { parseISO } from 'date-fns/parseISO';
import {
  MAX_AMOUNT_MINOR,
  MIN_AMOUNT_MINOR,
  MINOR_UNITS_PER_MAJOR_UNIT,
} from '../../constants/limits';
import { entityRepository } from '../../database/repositories/entityRepository';
import { moneyEntryRepository } from '../../database/repositories/moneyEntryRepository';
import { reminderRepository } from '../../database/repositories/reminderRepository';
import { createUtteranceRow, parseRows } from '../notes/parsedRows';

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
  const { entities, moneyEntries } = parseRows(dependencies, utterance);
  const { currency } = dependencies.settings.get();
  await applyMoney(transaction, {
    utterance,
    money,
    parsedEntries: moneyEntries,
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

async function applyMoney(
  transaction,
  { utterance, money, parsedEntries, currency },
) {
  const storedEntries = await moneyEntryRepository.listByUtterance(
    transaction,
    utterance.id,
  );
  const unmatchedAmounts = parsedEntries.map(entry => entry.amountMinor);

  for (const { amount, sign, label } of money) {
    const amountMinor = Math.round(amount * MINOR_UNITS_PER_MAJOR_UNIT);
    const sourceIndex = unmatchedAmounts.indexOf(amountMinor);
    if (sourceIndex !== -1) {
      unmatchedAmounts[sourceIndex] = null;
      const entry = storedEntries.find(
        stored => stored.sourceIndex === sourceIndex,
      );
      if (entry && !entry.isUserEdited) {
        await moneyEntryRepository.update(transaction, entry.id, {
          sign,
          label: label || entry.label,
        });
      }
    } else if (
      amountMinor >= MIN_AMOUNT_MINOR &&
      amountMinor <= MAX_AMOUNT_MINOR
    ) {
      const values = {
        amountMinor,
        sign,
        currency,
        label,
        at: utterance.capturedAt,
      };
      await moneyEntryRepository.insert(
        transaction,
        createUtteranceRow(utterance, values),
      );
    }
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

async function applyReminder(transaction, { utterance, reminderAt, now }) {
  // An impossible date parses as NaN, which fails the comparison.
  const dueAt = parseISO(reminderAt).getTime();
  if (dueAt > now) {
    const values = { dueAt, originalDueAt: dueAt, state: 'scheduled' };
    await reminderRepository.insert(
      transaction,
      createUtteranceRow(utterance, values),
    );
  }
}
