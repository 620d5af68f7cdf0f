import { collapseWhitespace } from '../utils/text';
import { findNamedPlaces } from './entities/findNamedPlaces';
import { hasRescheduleWording } from './intent/rescheduleWording';
import { hasTaskWording } from './intent/taskWording';
import { findListItems } from './lists/findListItems';
import { findMoney } from './money/findMoney';
import { removeDuplicates } from './removeDuplicates';
import { scanText } from './scanText';
import { resolveTimes } from './times/resolveTimes';
import { maskSpans } from './tokens/tokenQueries';
import { MASKS } from './tokens/vocabulary';

// iOS keeps 64 pending notifications, and one pasted note must not use them all.
const MAX_TIME_COUNT = 20;
// Each entity is an action chip on the note.
const MAX_ENTITY_COUNT = 20;

function createEntities(text, spans) {
  const entities = spans.map(({ start, end, value }) => {
    const raw = text.slice(start, end);
    return { raw, value: value ?? collapseWhitespace(raw) };
  });
  return removeDuplicates(entities, entity => entity.value).slice(
    0,
    MAX_ENTITY_COUNT,
  );
}

function selectDistinctTimes(times) {
  return removeDuplicates(times, time => time.at).slice(0, MAX_TIME_COUNT);
}

/**
 * Whether the user would expect a reminder for `time`. "Met Ana on Monday" asks for
 * none, and neither does a bare "today" outside a to-do.
 */
function expectsReminder(time, isTask) {
  const isWholeCurrentDay =
    time.isToday && !time.hasClockTime && !time.hasDayPart;
  return !time.isPastTense && (isTask || !isWholeCurrentDay);
}

/**
 * Extracts everything that the app acts on from one utterance. Pure and synchronous.
 *
 * @param {string} text
 * @param {object} options
 * @param {number} options.now The timestamp of capture.
 * @param {number} options.defaultReminderHour For a date with no time.
 * @param {string} options.currency The ISO code for an amount that names none.
 * @param {boolean} [options.isDayFirst] Whether "3/4" is 3 April.
 * @returns {{
 *   reminders: {raw: string, dueAt: number, repeat: object|null, statedFields?: object}[],
 *   pastTimes: {raw: string, at: number}[],
 *   isReschedule: boolean,
 *   isTask: boolean,
 *   money: {raw: string, amountMinor: number, sign: 1|-1, currency: string, label: string, at: number}[],
 *   outOfRangeAmounts: {raw: string}[],
 *   phones: {raw: string, value: string}[],
 *   links: {raw: string, value: string}[],
 *   places: {raw: string, value: string}[],
 *   listItems: string[],
 * }} `pastTimes` would have been reminders. Every list is in spoken order,
 *   and every `raw` is a substring of `text`.
 */
export function parseUtterance(text, options) {
  const {
    tokens,
    maskedTokens,
    narration,
    links,
    phones,
    addresses,
    timePhrases,
  } = scanText(text, options);
  const times = resolveTimes(timePhrases, options);
  const { entries, outOfRangeAmounts, entryTimes } = findMoney(
    text,
    maskedTokens,
    times,
    { ...options, narration },
  );
  const ownTokens = maskSpans(maskedTokens, narration.spans, MASKS.narration);
  const isTask = hasTaskWording(ownTokens);
  const isReschedule = hasRescheduleWording(tokens, timePhrases);

  const otherTimes = times.filter(
    time => !entryTimes.some(entryTime => entryTime.at === time.at),
  );
  const futureTimes = otherTimes.filter(time => time.at > options.now);
  const pastTimes = otherTimes.filter(
    time => time.at <= options.now && expectsReminder(time, isTask),
  );
  const places = [...addresses, ...findNamedPlaces(maskedTokens)].sort(
    (left, right) => left.start - right.start,
  );

  return {
    reminders: selectDistinctTimes(futureTimes).map(
      ({ start, end, at, repeat, statedFields }) => ({
        raw: text.slice(start, end),
        dueAt: at,
        repeat,
        statedFields: isReschedule ? statedFields : undefined,
      }),
    ),
    pastTimes: selectDistinctTimes(pastTimes).map(({ start, end, at }) => ({
      raw: text.slice(start, end),
      at,
    })),
    isReschedule,
    isTask,
    money: entries,
    outOfRangeAmounts,
    phones: createEntities(text, phones),
    links: createEntities(text, links),
    places: createEntities(text, places),
    // Lines of expenses are a ledger, not things to tick off.
    listItems:
      entries.length > 0 && !isTask ? [] : findListItems(text, ownTokens),
  };
}
