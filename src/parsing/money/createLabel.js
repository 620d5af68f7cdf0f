import { MAX_MONEY_LABEL_LENGTH } from '../../constants/limits';
import { formatExcerpt } from '../formatExcerpt';
import {
  getSourceText,
  isContentWord,
  isNumber,
  splitTokens,
  trimTokens,
} from '../tokens/tokenQueries';
import { MASKS } from '../tokens/vocabulary';
import { createWordSet } from '../tokens/wordLists';
import { AMOUNT_TRAILERS } from './moneyWords';

const LABEL_PADDING = createWordSet(
  'like extra roughly finally went got get see',
);
const MASK_WORDS = new Set(Object.values(MASKS));

function isWithin(index, { startIndex, endIndex }) {
  return index >= startIndex && index < endIndex;
}

function isLabelWord(token) {
  return (
    isContentWord(token) &&
    !AMOUNT_TRAILERS.has(token.word) &&
    !LABEL_PADDING.has(token.word)
  );
}

/** Returns the stretches of the candidate's wording that its amount, verbs and masks leave. */
function getFragments({ tokens, amount, labelRange, cues }) {
  const { startIndex, endIndex } = labelRange;
  return splitTokens(
    tokens.slice(startIndex, endIndex),
    (token, offset) =>
      MASK_WORDS.has(token.word) ||
      [amount, ...cues].some(range => isWithin(startIndex + offset, range)),
  ).filter(fragment =>
    fragment.some(token => isLabelWord(token) && !isNumber(token)),
  );
}

/** Returns what the `Candidate`'s money was for, in the user's words. */
export function createLabel(text, candidate, sign) {
  const fragments = getFragments(candidate);
  // "Gave Ana $30 for the cake" is about the cake.
  const fragment =
    fragments.find(([first]) => ['for', 'on'].includes(first.word)) ??
    fragments[0];
  if (!fragment) {
    return sign > 0 ? 'Income' : 'Expense';
  }
  const label = getSourceText(
    text,
    trimTokens(fragment, token => !isLabelWord(token)),
  );
  return formatExcerpt(label, MAX_MONEY_LABEL_LENGTH);
}
