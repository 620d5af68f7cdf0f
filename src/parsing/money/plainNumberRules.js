import { MINOR_UNITS_PER_MAJOR_UNIT } from '../../constants/limits';
import {
  getWord,
  hasPluralEnding,
  includesAnyWord,
  isContentWord,
} from '../tokens/tokenQueries';
import { isAlphanumeric } from '../tokens/tokenizeText';
import { IDENTIFIER_WORDS, UNIT_WORDS } from '../tokens/vocabulary';
import {
  followsPreposition,
  hasMoneyTopic,
  isPayment,
} from './candidateQueries';
import { CUE_KINDS } from './moneyCues';
import {
  AMOUNT_TRAILERS,
  isMoneyNoun,
  LABEL_SEPARATORS,
  MEASUREMENT_WORDS,
  NUMBERED_DOCUMENTS,
  NUMBERED_SERVICES,
  PARTY_SIZE_NOUNS,
} from './moneyWords';
import { isLikelyCount } from './readAmount';

// A label with no known noun must be shorter still.
const MAX_UNKNOWN_LABEL_TOKENS = 3;
// "Eggs, 12" is how many; more than two dozen of a thing is more often its price.
const MAX_ITEM_COUNT = 24;
const YEAR = /^(?:19[5-9]|20[0-3])\d$/;

/** "3 hours", "12 muffins", "2 pounds of salmon"; not "paid 1200 rent" or "45 taxi". */
function isCount(candidate) {
  const { tokens, amount, cue, previousWord, nextWord } = candidate;
  if (UNIT_WORDS.has(nextWord) || ['of', 'out', 'or'].includes(nextWord)) {
    return true;
  }
  // A counted noun would be plural, and no other noun would follow it.
  const isLabel =
    isMoneyNoun(nextWord) &&
    !isLikelyCount(amount) &&
    (isPayment(candidate) ||
      amount.hasCents ||
      previousWord === '+' ||
      (!nextWord.endsWith('s') && !isContentWord(tokens[amount.endIndex + 1])));
  const isVerb =
    cue?.startIndex === amount.endIndex ||
    (cue !== undefined && nextWord.endsWith('ing'));
  return (
    amount.endIndex !== candidate.labelRange.endIndex &&
    isContentWord(tokens[amount.endIndex]) &&
    !isLabel &&
    !isVerb &&
    !AMOUNT_TRAILERS.has(nextWord)
  );
}

/** "room 12", "B12", "invoice 1042", "taxes for 2026" */
function isIdentifier(candidate) {
  const { tokens, amount, previousWord } = candidate;
  const first = tokens[amount.startIndex];
  const isYear =
    YEAR.test(first.word) &&
    first.word !== '2000' &&
    (followsPreposition(candidate) ||
      ['the', 'a', 'tax', 'taxes'].includes(previousWord));
  return (
    (isYear && candidate.cue?.kind !== CUE_KINDS.trade) ||
    (IDENTIFIER_WORDS.has(previousWord) && !amount.unit) ||
    (NUMBERED_DOCUMENTS.has(previousWord) && !amount.hasCents) ||
    (first.isAttached &&
      isAlphanumeric(tokens[amount.startIndex - 1]) &&
      !isMoneyNoun(previousWord))
  );
}

/** "temperature 98.6", "got 95 on the test" */
function isMeasurement(candidate) {
  return (
    !isPayment(candidate) &&
    includesAnyWord(candidate.topicTokens, MEASUREMENT_WORDS)
  );
}

/** "the Spanish one", "the one on Netflix" */
function isPronoun({ tokens, amount }) {
  const first = tokens[amount.startIndex];
  return (
    first.isSpelled &&
    first.word === '1' &&
    amount.endIndex === amount.startIndex + 1
  );
}

/** "eggs, 12" */
function isItemCount({ amount, topicTokens }) {
  return (
    hasPluralEnding(getWord(topicTokens, topicTokens.length - 1)) &&
    amount.amountMinor <= MAX_ITEM_COUNT * MINOR_UNITS_PER_MAJOR_UNIT
  );
}

/** An unknown label passes before a comma ("doormat, 9") or beside other ledger lines. */
function isShortLine(candidate) {
  const { tokens, amount, topicTokens, labelRange, previousWord, isInLedger } =
    candidate;
  if (amount.unit || topicTokens.length > MAX_UNKNOWN_LABEL_TOKENS) {
    return false;
  }
  if (isInLedger) {
    return (
      amount.startIndex > labelRange.startIndex &&
      amount.endIndex >= labelRange.endIndex
    );
  }
  const isWholeSentence =
    amount.endIndex === tokens.length &&
    tokens
      .slice(0, amount.startIndex - 1)
      .every(token => token.word === 'and' || topicTokens.includes(token));
  return (
    isWholeSentence &&
    [',', '-'].includes(previousWord) &&
    !isItemCount(candidate)
  );
}

/** "taxi, 45", "Pret 7.80", "12 for parking"; not "dinner for 6" or "bus 14". */
function hasMoneyLabel(candidate) {
  const { tokens, amount, topicTokens, previousWord } = candidate;
  const lastTopicWord = getWord(topicTokens, topicTokens.length - 1);
  if (
    IDENTIFIER_WORDS.has(lastTopicWord) ||
    (UNIT_WORDS.has(lastTopicWord) && !hasMoneyTopic(candidate))
  ) {
    return false;
  }
  if (amount.hasCents) {
    return true;
  }
  if (followsPreposition(candidate)) {
    // "refund of 60"
    return (
      previousWord === 'of' &&
      isMoneyNoun(getWord(tokens, amount.startIndex - 2))
    );
  }
  if (
    NUMBERED_SERVICES.has(previousWord) &&
    !amount.unit &&
    topicTokens[0].word === previousWord
  ) {
    return false;
  }
  return hasMoneyTopic(candidate) || isShortLine(candidate);
}

/** "bought shoes for 80", "ordered pizza, 28"; not "bought 12" or "booked a table for 6". */
function isTradePrice({ amount, topicTokens, previousWord }) {
  return (
    amount.hasCents ||
    LABEL_SEPARATORS.has(previousWord) ||
    (previousWord === 'for' &&
      !includesAnyWord(topicTokens, PARTY_SIZE_NOUNS)) ||
    (isMoneyNoun(previousWord) && !NUMBERED_SERVICES.has(previousWord))
  );
}

/** Whether a `Candidate` whose amount names no currency is money. */
export function isPlainNumberMoney(candidate) {
  const { amount, cue, previousWord } = candidate;
  if (
    isCount(candidate) ||
    isPronoun(candidate) ||
    isIdentifier(candidate) ||
    isMeasurement(candidate)
  ) {
    return false;
  }
  switch (cue?.kind) {
    case CUE_KINDS.payment:
      return (
        previousWord !== 'to' &&
        !(followsPreposition(candidate) && isLikelyCount(amount))
      );
    case CUE_KINDS.transfer:
      return (
        !isLikelyCount(amount) &&
        (!followsPreposition(candidate) || ['for', 'of'].includes(previousWord))
      );
    case CUE_KINDS.trade:
      return isTradePrice(candidate);
    default:
      return (
        (cue && getWord(candidate.tokens, cue.startIndex) === 'cost') ||
        hasMoneyLabel(candidate)
      );
  }
}
