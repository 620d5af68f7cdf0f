import { MAX_MONEY_LABEL_LENGTH } from '../../constants/limits';
import { formatExcerpt } from '../formatExcerpt';
import {
  getSourceText,
  getWord,
  includesAnyWord,
  isContentWord,
  isNumber,
  splitTokens,
  trimTokens,
} from '../tokens/tokenQueries';
import { DETERMINERS, MASK_WORDS } from '../tokens/vocabulary';
import { createWordSet } from '../tokens/wordLists';
import { AMOUNT_TRAILERS, INCOME_NOUNS } from './moneyWords';

const LABEL_PADDING = createWordSet(
  'like extra roughly finally went got get see',
);
const VERB_COMPLEMENTS = createWordSet('me us back in through');
const REQUEST_VERBS = createWordSet('add enter log note record track');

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

/** The "log that I" of "log that I got 300". */
function isRequest(fragment) {
  return (
    REQUEST_VERBS.has(fragment[0].word) && !fragment.slice(1).some(isLabelWord)
  );
}

/** The "Mike" of "Mike paid the plumber 200". */
function isPayerOfExpense(fragment, { tokens, cue }) {
  return (
    cue?.sign === -1 &&
    fragment.length === 1 &&
    fragment[0] === tokens[cue.startIndex - 1] &&
    DETERMINERS.has(getWord(tokens, cue.endIndex))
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

/** A payer's name says little alone, so income keeps the wording around it: "Sam paid me back", "from Acme". */
function extendPayerName({ tokens, amount, cue }, labelTokens) {
  const startIndex = tokens.indexOf(labelTokens[0]);
  const endIndex = startIndex + labelTokens.length;
  if (includesAnyWord(labelTokens, INCOME_NOUNS)) {
    return labelTokens;
  }
  if (cue?.startIndex === endIndex && endIndex < amount.startIndex) {
    return trimTokens(
      tokens.slice(startIndex, amount.startIndex),
      token => !isLabelWord(token) && !VERB_COMPLEMENTS.has(token.word),
    );
  }
  const isSender =
    getWord(tokens, startIndex - 1) === 'from' && labelTokens[0].isCapitalized;
  return isSender ? tokens.slice(startIndex - 1, endIndex) : labelTokens;
}

/** Returns what the `Candidate`'s money was for, in the user's words. */
export function createLabel(text, candidate, sign) {
  const fragments = getFragments(candidate);
  // "Gave Ana $30 for the cake" is about the cake.
  const fragment =
    fragments.find(([first]) => ['for', 'on'].includes(first.word)) ??
    fragments.find(
      other => !isRequest(other) && !isPayerOfExpense(other, candidate),
    ) ??
    fragments[0];
  if (!fragment) {
    return sign > 0 ? 'Income' : 'Expense';
  }
  const labelTokens = trimTokens(fragment, token => !isLabelWord(token));
  const label = getSourceText(
    text,
    sign > 0 ? extendPayerName(candidate, labelTokens) : labelTokens,
  );
  return formatExcerpt(label, MAX_MONEY_LABEL_LENGTH);
}
