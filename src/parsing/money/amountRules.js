import {
  getWord,
  includesAnyWord,
  isContentWord,
} from '../tokens/tokenQueries';
import { isAlphanumeric } from '../tokens/tokenizeText';
import {
  DETERMINERS,
  IDENTIFIER_WORDS,
  PREPOSITIONS,
  UNIT_WORDS,
} from '../tokens/vocabulary';
import { createWordSet } from '../tokens/wordLists';
import { CUE_KINDS } from './moneyCues';
import {
  AMOUNT_TRAILERS,
  EXPENSE_NOUNS,
  INCOME_NOUNS,
  isMoneyNoun,
  LABEL_SEPARATORS,
  MEASUREMENT_WORDS,
  NUMBERED_DOCUMENTS,
  NUMBERED_SERVICES,
} from './moneyWords';

/**
 * An amount with the context that decides whether it is money.
 *
 * @typedef {object} Candidate
 * @property {object[]} tokens The sentence.
 * @property {object} amount
 * @property {object} [cue] The verb that governs the amount.
 * @property {object[]} topicTokens The words that say what the amount is for.
 */

// Below this, "got 3" or "sent 2" is a count.
const MIN_TRANSFER_AMOUNT_MINOR = 1000;
// A longer topic is a sentence, not a ledger line such as "airport shuttle, 19.95".
const MAX_TOPIC_TOKENS = 6;

const COMPARISON_WORDS = createWordSet(
  'under below above than from between max maximum minimum least normally usually originally',
);
const NON_PAYMENT_SUFFIXES = createWordSet(
  'off per each apiece / left remaining short cheaper discount coupon voucher',
);
// "Booked a table for 6" counts people.
const PARTY_SIZE_NOUNS = createWordSet(
  'table reservation dinner lunch brunch room',
);
const HEDGES = createWordSet('about around over');

export function getNeighbors({ tokens, amount }) {
  return {
    previousWord: getWord(tokens, amount.startIndex - 1),
    nextWord: getWord(tokens, amount.endIndex),
  };
}

/** "under $30", "$10 off", "$82 per kilogram", "instead of $30" */
function isPriceOnly(candidate) {
  const { tokens, amount, cue } = candidate;
  const { previousWord, nextWord } = getNeighbors(candidate);
  const isRate =
    (['a', 'an'].includes(nextWord) &&
      UNIT_WORDS.has(getWord(tokens, amount.endIndex + 1))) ||
    nextWord === 'monthly';
  return (
    COMPARISON_WORDS.has(previousWord) ||
    (NON_PAYMENT_SUFFIXES.has(nextWord) &&
      !(nextWord === 'off' && cue?.kind === CUE_KINDS.payment)) ||
    getWord(tokens, amount.startIndex - 2) === 'instead' ||
    (isRate && cue?.kind !== CUE_KINDS.payment)
  );
}

/** "room 214", "B12", "3 hours", "2 pounds of salmon", "95 on the test" */
function isCountOrIdentifier(candidate) {
  const { tokens, amount, cue, topicTokens } = candidate;
  const { previousWord, nextWord } = getNeighbors(candidate);
  const isPayment = cue?.kind === CUE_KINDS.payment;
  // "paid 1200 rent", "a 500 bonus", "4.50 coffee"
  const labelFollows =
    (INCOME_NOUNS.has(nextWord) && !nextWord.endsWith('s')) ||
    (EXPENSE_NOUNS.has(nextWord) &&
      (isPayment || amount.hasCents || tokens.length === 2));
  const countsNextWord =
    isContentWord(tokens[amount.endIndex]) &&
    !labelFollows &&
    !AMOUNT_TRAILERS.has(nextWord) &&
    cue?.startIndex !== amount.endIndex &&
    !nextWord.endsWith('ing');
  return (
    countsNextWord ||
    UNIT_WORDS.has(nextWord) ||
    ['of', 'out', 'or'].includes(nextWord) ||
    (IDENTIFIER_WORDS.has(previousWord) && !amount.unit) ||
    (NUMBERED_DOCUMENTS.has(previousWord) && !amount.hasCents) ||
    (tokens[amount.startIndex].isAttached &&
      isAlphanumeric(tokens[amount.startIndex - 1])) ||
    (!isPayment && includesAnyWord(topicTokens, MEASUREMENT_WORDS))
  );
}

/** "taxi, 45", "Starbucks 6.45", "12 for parking"; not "dinner for 6" or "bus 38". */
function isLedgerLine(candidate) {
  const { amount, topicTokens } = candidate;
  const { previousWord } = getNeighbors(candidate);
  if (
    (PREPOSITIONS.has(previousWord) && !HEDGES.has(previousWord)) ||
    DETERMINERS.has(previousWord)
  ) {
    return amount.hasCents && previousWord === 'for';
  }
  if (amount.hasCents) {
    return (
      !includesAnyWord(topicTokens, IDENTIFIER_WORDS) ||
      topicTokens.some(token => isMoneyNoun(token.word))
    );
  }
  const lastTopicWord = topicTokens[topicTokens.length - 1]?.word;
  return (
    !(
      NUMBERED_SERVICES.has(previousWord) &&
      !amount.unit &&
      topicTokens.length === 1
    ) &&
    !(IDENTIFIER_WORDS.has(lastTopicWord) && !isMoneyNoun(lastTopicWord)) &&
    topicTokens.some(token => isMoneyNoun(token.word))
  );
}

/** Whether a number with no currency is money. */
function isPlainNumberMoney(candidate) {
  const { amount, cue, topicTokens } = candidate;
  const { previousWord } = getNeighbors(candidate);
  if (isCountOrIdentifier(candidate)) {
    return false;
  }
  switch (cue?.kind) {
    case CUE_KINDS.payment:
      // "paid for 4" counts people.
      return (
        !PREPOSITIONS.has(previousWord) ||
        HEDGES.has(previousWord) ||
        cue.endIndex === amount.startIndex ||
        amount.hasCents ||
        amount.amountMinor >= MIN_TRANSFER_AMOUNT_MINOR
      );
    case CUE_KINDS.transfer:
      return (
        !['to', 'by', 'at', 'on'].includes(previousWord) &&
        (amount.hasCents ||
          Boolean(amount.unit) ||
          amount.amountMinor >= MIN_TRANSFER_AMOUNT_MINOR)
      );
    case CUE_KINDS.trade:
      return (
        amount.hasCents ||
        LABEL_SEPARATORS.has(previousWord) ||
        includesAnyWord(topicTokens, INCOME_NOUNS) ||
        (previousWord === 'for' &&
          !includesAnyWord(topicTokens, PARTY_SIZE_NOUNS))
      );
    default:
      return isLedgerLine(candidate);
  }
}

/** Whether the `Candidate` is money that was paid or received. */
export function isTransaction(candidate) {
  const { amount, cue, topicTokens } = candidate;
  if (cue?.kind === CUE_KINDS.unrealized || isPriceOnly(candidate)) {
    return false;
  }
  if (
    !cue &&
    (topicTokens.length === 0 || topicTokens.length > MAX_TOPIC_TOKENS)
  ) {
    return false;
  }
  // Pounds are also a weight, so they need the same evidence as a plain number.
  const hasCurrency =
    amount.unit !== undefined && !amount.unit.startsWith('pound');
  return hasCurrency || isPlainNumberMoney(candidate);
}
