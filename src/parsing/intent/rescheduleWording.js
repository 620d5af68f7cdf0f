import {
  getPrecedingWords,
  isContentWord,
  isNumber,
} from '../tokens/tokenQueries';
import { DETERMINERS } from '../tokens/vocabulary';
import { createPhraseMatcher, createWordSet } from '../tokens/wordLists';

export const MOVE_VERBS = createWordSet(`
  move moved moving push pushed pushing change changed switch switched shift shifted
  bump bumped delay delayed reschedule rescheduled postpone postponed rebooked forward
`);
// Nouns too: "oil change", "my shift".
const NOUN_LIKE_MOVE_VERBS = createWordSet('move change shift');
const TARGET_PREPOSITIONS = createWordSet('to until');

/** What stands between a time and its correction: "at 3, no wait, at 4". */
export const CORRECTION_WORDS = createWordSet(
  'no wait sorry actually mean scratch make',
);

const matchReschedulePhrase = createPhraseMatcher([
  [
    true,
    `instead, rescheduled, postponed, rebooked, new time, new date, now at, now on,
    is now, now due, is actually at, is actually on, make that, actually make it, change of plan, change of plans`,
  ],
]);

function isMoveVerb(tokens, index) {
  const { word } = tokens[index];
  const previous = tokens[index - 1];
  const isNoun =
    NOUN_LIKE_MOVE_VERBS.has(word) &&
    (DETERMINERS.has(previous?.word) ||
      (isContentWord(previous) && !["let's", 'gotta'].includes(previous.word)));
  return MOVE_VERBS.has(word) && !isNoun;
}

/** Whether a verb such as "moved" precedes `tokens[index]` in its sentence. */
export function followsMoveVerb(tokens, index) {
  return getPrecedingWords(tokens, index).some((_word, distance) =>
    isMoveVerb(tokens, index - 1 - distance),
  );
}

/** Whether `tokens[index]` is the "to" of "moved the meeting to". */
export function isMovePreposition(tokens, index) {
  return (
    TARGET_PREPOSITIONS.has(tokens[index]?.word) &&
    followsMoveVerb(tokens, index)
  );
}

/**
 * Whether the note replaces an earlier time with one of its `timeSpans`.
 * "Move the sofa to the garage tomorrow" does not.
 */
export function hasRescheduleWording(tokens, timeSpans) {
  const timeStarts = new Set(timeSpans.map(span => span.start));
  const opensTime = index => timeStarts.has(tokens[index]?.start);
  return (
    timeSpans.length > 0 &&
    tokens.some((token, index) => {
      // "Oat milk instead of cream" replaces no time.
      if (token.word === 'instead' && tokens[index + 1]?.word === 'of') {
        return opensTime(index + 2) || isNumber(tokens[index + 2]);
      }
      return (
        matchReschedulePhrase(tokens, index) !== undefined ||
        (opensTime(index) && isMovePreposition(tokens, index))
      );
    })
  );
}
