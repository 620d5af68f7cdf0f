import {
  getWord,
  includesAnyWord,
  isNumber,
  isPerUnit,
} from '../tokens/tokenQueries';
import { AUXILIARY_VERBS, DETERMINERS } from '../tokens/vocabulary';
import { createWordSet } from '../tokens/wordLists';
import {
  followsPreposition,
  hasMoneyTopic,
  isPayment,
} from './candidateQueries';
import { isCurrencyName } from './currencies';
import { CUE_KINDS } from './moneyCues';
import { PAYER_NOUNS } from './moneyWords';
import { isPlainNumberMoney } from './plainNumberRules';
import { hasCurrency } from './readAmount';

// A longer topic is a sentence, not a ledger line such as "school shoes, 42.50".
const MAX_TOPIC_TOKENS = 6;

const COMPARISON_WORDS = createWordSet(
  'under below above than from between max maximum minimum least usually x',
);
const NON_PAYMENT_SUFFIXES = createWordSet(
  'per each apiece / left remaining short cheaper discount coupon voucher',
);
const INVOICE_NOUNS = createWordSet('invoice bill');
const OWN_ACCOUNT_NOUNS = createWordSet('savings checking isa ira');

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
  return (
    NON_PAYMENT_SUFFIXES.has(nextWord) ||
    (!isPayment(candidate) &&
      (isPerUnit(tokens, amount.endIndex) ||
        ['monthly', 'off'].includes(nextWord)))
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

/** "Transferred 900 to savings" leaves the user with as much as before. */
function isOwnTransfer({ tokens, cue, topicTokens }) {
  return (
    tokens[cue.startIndex].word === 'transferred' &&
    includesAnyWord(topicTokens, OWN_ACCOUNT_NOUNS)
  );
}

/** Whether a `Candidate` is money that was paid or received. */
export function isTransaction(candidate) {
  const { amount, cue } = candidate;
  const isRealized = cue
    ? cue.kind !== CUE_KINDS.unrealized &&
      !isInvoice(candidate) &&
      !isOwnTransfer(candidate)
    : hasLedgerShape(candidate);
  return (
    isRealized &&
    !isComparison(candidate) &&
    !isRateOrDiscount(candidate) &&
    (hasCurrency(amount) || isPlainNumberMoney(candidate))
  );
}
