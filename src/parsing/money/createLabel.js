import { MAX_MONEY_LABEL_LENGTH } from '../../constants/limits';
import { formatExcerpt } from '../formatExcerpt';
import {
  getSourceText,
  getWord,
  isContentWord,
  isNumber,
  splitTokens,
  trimTokens,
} from '../tokens/tokenQueries';
import { MASK_WORDS } from '../tokens/vocabulary';
import { createWordSet } from '../tokens/wordLists';
import { AMOUNT_TRAILERS } from './moneyWords';

const LABEL_PADDING = createWordSet(
  'like extra roughly finally went got get see',
);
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

/** A payer's name says little alone, so "Sam paid me back $60" keeps its verb. */
function findPayerClause({ tokens, amount }, labelTokens) {
  const clause = tokens.slice(
    tokens.indexOf(labelTokens[0]),
    amount.startIndex,
  );
  const namesPayer =
    labelTokens.length === 1 && ['me', 'us'].includes(getWord(clause, 2));
  return namesPayer
    ? clause.slice(0, getWord(clause, 3) === 'back' ? 4 : 3)
    : undefined;
}

/** Returns what the `Candidate`'s money was for, in the user's words. */
export function createLabel(text, candidate, sign) {
  const fragments = getFragments(candidate);
  // "Gave Ana $30 for the cake" is about the cake.
  const fragment =
    fragments.find(([first]) => ['for', 'on'].includes(first.word)) ??
    fragments.find(other => !isRequest(other)) ??
    fragments[0];
  if (!fragment) {
    return sign > 0 ? 'Income' : 'Expense';
  }
  const labelTokens = trimTokens(fragment, token => !isLabelWord(token));
  const label = getSourceText(
    text,
    findPayerClause(candidate, labelTokens) ?? labelTokens,
  );
  return formatExcerpt(label, MAX_MONEY_LABEL_LENGTH);
}
