import { checklistItemRepository } from '../../database/repositories/checklistItemRepository';
import { entityRepository } from '../../database/repositories/entityRepository';
import { moneyEntryRepository } from '../../database/repositories/moneyEntryRepository';
import { reminderRepository } from '../../database/repositories/reminderRepository';
import { parseListAddition } from '../../parsing/lists/parseListAddition';
import { parseUtterance } from '../../parsing/parseUtterance';
import { createId } from '../../utils/createId';

/** The tables whose rows an utterance produces, by their key in `ParsedRows`. */
export const PARSED_TABLES = [
  { key: 'entities', repository: entityRepository },
  { key: 'reminders', repository: reminderRepository },
  { key: 'moneyEntries', repository: moneyEntryRepository },
  { key: 'checklistItems', repository: checklistItemRepository },
];

/**
 * The parser's result as column values.
 *
 * @typedef {object} ParsedRows
 * @property {{isTask: boolean, outOfRangeAmount: ?string}} utteranceColumns
 * @property {object[]} entities
 * @property {object[]} reminders
 * @property {object[]} moneyEntries
 * @property {object[]} checklistItems
 */

/**
 * Parses an utterance relative to its capture time, with the user's settings.
 *
 * @param {string} [currency] For amounts that name none.
 * @returns {ParsedRows}
 */
export function parseRows(
  { settings, region },
  { text, capturedAt, isListAddition },
  currency = settings.get().currency,
) {
  const { defaultReminderHour } = settings.get();
  const parsed = parseUtterance(text, {
    now: capturedAt,
    defaultReminderHour,
    currency,
    isDayFirst: region.getFormatter().isDayFirst,
  });
  const listItems =
    isListAddition && parsed.listItems.length === 0
      ? parseListAddition(text)
      : parsed.listItems;

  return {
    utteranceColumns: {
      isTask: parsed.isTask,
      outOfRangeAmount: parsed.outOfRangeAmounts[0]?.raw ?? null,
    },
    entities: listEntities(parsed),
    reminders: parsed.reminders.map(
      ({ dueAt, repeat, statedFields = null }) => ({
        dueAt,
        originalDueAt: dueAt,
        repeatRule: repeat,
        state: 'scheduled',
        isReschedule: parsed.isReschedule,
        statedFields,
      }),
    ),
    moneyEntries: parsed.money.map(entry => ({
      amountMinor: entry.amountMinor,
      sign: entry.sign,
      currency: entry.currency,
      label: entry.label,
      at: entry.at,
    })),
    checklistItems: listItems.map(item => ({ text: item })),
  };
}

function listEntities({ phones, links, places, reminders, pastTimes }) {
  const toEntities = (type, matches) =>
    matches.map(({ raw, value }) => ({ type, raw, value, isPast: false }));
  const toDatetime = (raw, timestamp, isPast) => ({
    type: 'datetime',
    raw,
    value: new Date(timestamp).toISOString(),
    isPast,
  });
  return [
    ...toEntities('phone', phones),
    ...toEntities('link', links),
    ...toEntities('place', places),
    ...reminders.map(({ raw, dueAt }) => toDatetime(raw, dueAt, false)),
    ...pastTimes.map(({ raw, at }) => toDatetime(raw, at, true)),
  ];
}

/** Builds a row that `utterance` produced. */
export function createUtteranceRow(utterance, values) {
  return {
    id: createId(),
    noteId: utterance.noteId,
    utteranceId: utterance.id,
    createdAt: utterance.capturedAt,
    ...values,
  };
}

/** Builds a row that the user added to a note by hand. */
export function createUserRow({ noteId, now }, values) {
  return {
    id: createId(),
    noteId,
    isUserEdited: true,
    createdAt: now,
    ...values,
  };
}

export const isAddedByUser = row => row.utteranceId === null;

/** Inserts the rows of each table that `parsedRows` has a key for. */
export async function insertParsedRows(transaction, utterance, parsedRows) {
  for (const { key, repository } of PARSED_TABLES) {
    const rows = (parsedRows[key] ?? []).map((values, sourceIndex) =>
      createUtteranceRow(utterance, { ...values, sourceIndex }),
    );
    await repository.insertAll(transaction, rows);
  }
}
