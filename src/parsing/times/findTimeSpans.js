import { CORRECTION_WORDS } from '../intent/rescheduleWording';
import { scanText } from '../scanText';
import { tokenizeText } from '../tokens/tokenizeText';

const JOINING_WORDS = new Set([
  ...CORRECTION_WORDS,
  ',',
  '-',
  'and',
  'or',
  'that',
  'i',
]);

function joinsTimes(gapText) {
  return tokenizeText(gapText).every(token => JOINING_WORDS.has(token.word));
}

/**
 * Returns the ordered `{start, end}` offsets of the wording in `text` for times ahead,
 * prepositions included. "Tuesday and Thursday" or "at 3, no wait, 4" is one span.
 */
export function findTimeSpans(text) {
  const spans = [];
  for (const { start, end } of scanText(text).timePhrases.filter(
    phrase => !phrase.isPast,
  )) {
    const previous = spans[spans.length - 1];
    if (previous && joinsTimes(text.slice(previous.end, start))) {
      previous.end = end;
    } else {
      spans.push({ start, end });
    }
  }
  return spans;
}
