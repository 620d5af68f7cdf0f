import {
  getWord,
  includesAnyWord,
  isContentWord,
  isNumber,
} from '../tokens/tokenQueries';
import { isAlphanumeric } from '../tokens/tokenizeText';
import {
  AUXILIARY_VERBS,
  DETERMINERS,
  IDENTIFIER_WORDS,
  PREPOSITIONS,
  UNIT_WORDS,
} from '../tokens/vocabulary';
import { createWordSet } from '../tokens/wordLists';
import { isCurrencyName } from './currencies';
import { CUE_KINDS } from './moneyCues';
import {
  AMOUNT_TRAILERS,
  isMoneyNoun,
  LABEL_SEPARATORS,
  MEASUREMENT_WORDS,
  NUMBERED_DOCUMENTS,
  NUMBERED_SERVICES,
  PARTY_SIZE_NOUNS,
  PAYER_NOUNS,
} from './moneyWords';
import { hasCurrency, isLikelyCount } from './readAmount';

// A longer topic is a sentence, not a ledger line such as "school shoes, 42.50".
const MAX_TOPIC_TOKENS = 6;
// A label with no known noun must be shorter still.
const MAX_UNKNOWN_LABEL_TOKENS = 3;

const COMPARISON_WORDS = createWordSet(
  'under below above than from between max maximum minimum least usually x',
);
const NON_PAYMENT_SUFFIXES = createWordSet(
  'per each apiece / left remaining short cheaper discount coupon voucher',
);
const INVOICE_NOUNS = createWordSet('invoice bill');
const HEDGES = createWordSet('about around over');
const YEAR = /^(?:19[5-9]|20[0-3])\d$/;

function isPayment({ cue }) {
  return cue?.kind === CUE_KINDS.payment;
}

function followsPreposition({ previousWord }) {
  return PREPOSITIONS.has(previousWord) && !HEDGES.has(previousWord);
}

function hasMoneyTopic({ topicTokens }) {
  return topicTokens.some(token => isMoneyNoun(token.word));
}

/** "under $30", "instead of $30", "it was $80 but I paid $60" */
function isComparison({ tokens, amount, cue, previousWord, nextWord }) {
  return (
    COMPARISON_WORDS.has(previousWord) ||
    getWord(tokens, amount.startIndex - 2) === 'instead' ||
    (cue?.kind === CUE_KINDS.report &&
      nextWord === 'but' &&
      tokens.slice(amount.endIndex, amount.endIndex + 8).some(isNumber))
  );
}

/** "$9 per pound", "$15 a month", "$10 off" */
function isRateOrDiscount(candidate) {
  const { tokens, amount, nextWord } = candidate;
  const isPerUnit =
    ['a', 'an'].includes(nextWord) &&
    UNIT_WORDS.has(getWord(tokens, amount.endIndex + 1));
  return (
    NON_PAYMENT_SUFFIXES.has(nextWord) ||
    (!isPayment(candidate) &&
      (isPerUnit || ['monthly', 'off'].includes(nextWord)))
  );
}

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

/** With no verb, the amount must stand beside a short label, outside the grammar of a sentence. */
function hasLedgerShape(candidate) {
  const { tokens, amount, topicTokens, previousWord } = candidate;
  return (
    topicTokens.length > 0 &&
    topicTokens.length <= MAX_TOPIC_TOKENS &&
    // "50 dollars in euros"
    !topicTokens.some(
      token =>
        token.start > tokens[amount.endIndex - 1].start &&
        isCurrencyName(token.word),
    ) &&
    !DETERMINERS.has(previousWord) &&
    !AUXILIARY_VERBS.has(previousWord) &&
    (!followsPreposition(candidate) ||
      (['for', 'of'].includes(previousWord) && hasMoneyTopic(candidate)))
  );
}

/** An unknown label passes before a comma ("lightbulbs, 9") or beside other ledger lines. */
function isShortLine({
  tokens,
  amount,
  topicTokens,
  labelRange,
  previousWord,
  isInLedger,
}) {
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
  return isWholeSentence && [',', '-'].includes(previousWord);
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

function isPlainNumberMoney(candidate) {
  const { amount, cue, previousWord } = candidate;
  if (
    isCount(candidate) ||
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

/** "sent an invoice for 1,200", "got a bill for 140", "billed the client 400" */
function isInvoice({ tokens, cue, topicTokens }) {
  if (cue.kind === CUE_KINDS.transfer) {
    return (
      includesAnyWord(topicTokens, INVOICE_NOUNS) &&
      !isNumber(tokens[cue.endIndex]) &&
      !isNumber(tokens[cue.endIndex + 1])
    );
  }
  return (
    ['billed', 'charged'].includes(tokens[cue.startIndex].word) &&
    includesAnyWord(topicTokens, PAYER_NOUNS)
  );
}

/** Whether a `Candidate` is money that was paid or received. */
export function isTransaction(candidate) {
  const { amount, cue } = candidate;
  const isRealized = cue
    ? cue.kind !== CUE_KINDS.unrealized && !isInvoice(candidate)
    : hasLedgerShape(candidate);
  return (
    isRealized &&
    !isComparison(candidate) &&
    !isRateOrDiscount(candidate) &&
    (hasCurrency(amount) || isPlainNumberMoney(candidate))
  );
}
