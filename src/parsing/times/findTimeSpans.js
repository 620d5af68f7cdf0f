import { scanText } from '../scanText';

/** Returns the ordered `{start, end}` offsets of the time and repeat wording in `text`, prepositions included. */
export function findTimeSpans(text) {
  return scanText(text).timePhrases.map(({ start, end }) => ({ start, end }));
}
