import { findTimeSpans } from '../../parsing/times/findTimeSpans';
import {
  AUXILIARY_VERBS,
  DETERMINERS,
  NEGATIONS,
  createWordSet,
  normalizeSpacing,
  splitWords,
} from './words';

const TRAILING_TIME_PREPOSITION =
  /\b(?:(?:on|at|by|in|around|this|next|every|later|starting|first thing)(?: the)? )+$/i;

/** After one of these, a time completes the phrase: "rent is due on Friday". */
const WORDS_NEEDING_A_TIME = new Set([
  ...AUXILIARY_VERBS,
  ...DETERMINERS,
  ...NEGATIONS,
  ...createWordSet(`
    about after before for from of or since than till to until due it's expires
    ends starts opens closes arrives leaves lands`),
]);

/** Before one of these, a time is a subject or an object: "Friday is fine". */
const WORDS_FOLLOWING_A_NOUN = new Set([
  ...createWordSet('s is was will went felt works has off or instead'),
]);

function isRemovable(textBefore, timeText, textAfter) {
  const previousWord = splitWords(textBefore.slice(-20)).pop();
  const [nextWord] = /^[,.;]/.test(textAfter)
    ? []
    : splitWords(textAfter.slice(0, 20));
  return (
    !WORDS_NEEDING_A_TIME.has(previousWord) &&
    !WORDS_FOLLOWING_A_NOUN.has(nextWord) &&
    !/^(?:to|until|till|since) /i.test(timeText)
  );
}

/**
 * Removes each time from `text` where the sentence still reads without it.
 * A card shows the reminder itself, and "tomorrow" in a title is soon wrong.
 */
export function removeTimeWording(text) {
  const remainder = findTimeSpans(text).reduceRight(
    (current, { start, end }) => {
      const textBefore = current
        .slice(0, start)
        .replace(TRAILING_TIME_PREPOSITION, '')
        .replace(/(reminder|alarm) for $/i, '$1 ');
      const textAfter = current.slice(end);
      return isRemovable(textBefore, current.slice(start, end), textAfter)
        ? `${textBefore} ${textAfter}`
        : current;
    },
    text,
  );
  return normalizeSpacing(remainder);
}
