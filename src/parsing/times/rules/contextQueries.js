import { isCurrencyName, MINOR_UNIT_WORDS } from '../../money/currencies';
import { isContentWord, isPerUnit } from '../../tokens/tokenQueries';
import { UNIT_WORDS } from '../../tokens/vocabulary';
import { createWordSet } from '../../tokens/wordLists';
import { isCalendarWord } from '../calendarWords';

// Each function takes the `RuleContext` of a match.

const QUANTITY_SUFFIXES = createWordSet(
  'of out per k more other different separate',
);

/** Whether what follows the match makes its last number a quantity: "5 miles", "3.45 a gallon", "one of". */
export function endsInQuantity({ tokens, endIndex, nextWord }) {
  return (
    UNIT_WORDS.has(nextWord) ||
    MINOR_UNIT_WORDS.has(nextWord) ||
    isCurrencyName(nextWord) ||
    QUANTITY_SUFFIXES.has(nextWord) ||
    isPerUnit(tokens, endIndex)
  );
}

/** Whether a number or a word that is no part of a time follows the match. */
export function precedesOtherContent({ nextToken, nextWord }) {
  return isContentWord(nextToken) && !isCalendarWord(nextWord);
}
