import { includesAnyWord } from '../tokens/tokenQueries';
import { createWordSet } from '../tokens/wordLists';
import { CUE_KINDS } from './moneyCues';
import {
  INCOME_NOUNS,
  isMoneyNoun,
  LABEL_SEPARATORS,
  PAYER_NOUNS,
} from './moneyWords';

const CHARGE_NOUNS = createWordSet(
  'fine ticket fee charge penalty bill haircut donation purchase',
);
const RECEIPT_NOUNS = createWordSet(
  'check cheque money cash payment transfer deposit venmo zelle paypal',
);

/** The last noun of the first compound decides: "tax refund" is income, and "income tax" is not. */
function findHeadNoun(topicTokens) {
  const nouns = topicTokens.filter(token => isMoneyNoun(token.word));
  return nouns.find((noun, index) => nouns[index + 1]?.start !== noun.end + 1)
    ?.word;
}

/** "got a phone for 60", "got gas, 40", "made a payment of 200" */
function isPurchase(candidate, headNoun) {
  const { tokens, cue, topicTokens, previousWord } = candidate;
  const verb = tokens[cue.startIndex].word;
  if (
    CHARGE_NOUNS.has(headNoun) ||
    (verb === 'made' && headNoun === 'payment')
  ) {
    return true;
  }
  const namesPrice =
    previousWord === 'for' ||
    previousWord === headNoun ||
    LABEL_SEPARATORS.has(previousWord);
  return (
    verb !== 'received' &&
    namesPrice &&
    !includesAnyWord(topicTokens, RECEIPT_NOUNS)
  );
}

/** "$50 from Grandma", "rent from the tenant, 900"; not "shoes from Zara, 40". */
function namesSender({ tokens, labelRange, topicTokens, nextWord }, headNoun) {
  const hasFrom = tokens
    .slice(labelRange.startIndex, labelRange.endIndex)
    .some(token => token.word === 'from');
  const isPlainMoney =
    includesAnyWord(topicTokens, RECEIPT_NOUNS) ||
    (nextWord === 'from' && !headNoun);
  return hasFrom && (isPlainMoney || includesAnyWord(topicTokens, PAYER_NOUNS));
}

/** Returns 1 if the `Candidate` is income and -1 if it is an expense. */
export function getSign(candidate) {
  const { cue, topicTokens, previousWord } = candidate;
  if (cue?.sign) {
    return cue.sign;
  }
  const headNoun = findHeadNoun(topicTokens);
  // These go either way, so the modifier decides: "freelance payment", "direct deposit".
  const noun = ['payment', 'deposit'].includes(headNoun)
    ? topicTokens[0].word
    : headNoun;
  if (previousWord === '+' || INCOME_NOUNS.has(noun) || noun === 'direct') {
    return 1;
  }
  if (cue?.kind === CUE_KINDS.transfer) {
    return isPurchase(candidate, headNoun) ? -1 : 1;
  }
  return namesSender(candidate, headNoun) ? 1 : -1;
}
