import { resolveTimePhrase } from './resolveTimePhrase';

const hasAny = (...fields) => fields.some(field => field !== undefined);

/**
 * For a phrase that names only a day or only a time of day, returns what it names, in
 * the form of date-fns `set`. Returns undefined for any other phrase.
 *
 * @param {number} at The phrase's resolved timestamp.
 * @returns {{year: number, month: number, date: number}|{hours: number, minutes: number}|undefined}
 */
export function getStatedFields(phrase, at, options) {
  const hasDay = hasAny(
    phrase.month,
    phrase.day,
    phrase.weekday,
    phrase.weekOffset,
  );
  const hasTime = hasAny(phrase.hour, phrase.dayPart);
  const isOffsetOrRepeat = hasAny(
    phrase.timestamp,
    phrase.shift,
    phrase.frequency,
    phrase.interval,
  );
  if (hasDay === hasTime || isOffsetOrRepeat) {
    return undefined;
  }
  const date = new Date(at);
  if (hasDay) {
    return {
      year: date.getFullYear(),
      month: date.getMonth(),
      date: date.getDate(),
    };
  }
  // The hour will be put on a known day, so it follows the am and pm rule for a date.
  const time = new Date(
    resolveTimePhrase({ ...phrase, weekday: date.getDay() }, options),
  );
  return { hours: time.getHours(), minutes: time.getMinutes() };
}
