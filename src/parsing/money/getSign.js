import { includesAnyWord } from '../tokens/tokenQueries';
import { createWordSet } from '../tokens/wordLists';
import { getNeighbors } from './amountRules';
import { CUE_KINDS } from './moneyCues';
import { INCOME_NOUNS, isMoneyNoun, LABEL_SEPARATORS } from './moneyWords';

const CHARGE_NOUNS = createWordSet(
  'fine ticket fee charge penalty bill haircut donation purchase',
);
const RECEIPT_NOUNS = createWordSet('check cheque money');

/** The last noun of the first compound decides: "tax refund" is income, and "income tax" is not. */
function findHeadNoun(topicTokens) {
  const nouns = topicTokens.filter(token => isMoneyNoun(token.word));
  return nouns.find((noun, index) => nouns[index + 1]?.start !== noun.end + 1)
    ?.word;
}

/** "got a phone for 60", "got gas, 40", "made a payment of 200" */
function isPurchase(candidate, headNoun) {
  const { tokens, cue, topicTokens } = candidate;
  const { previousWord } = getNeighbors(candidate);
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

/** Returns 1 if the `Candidate` is income and -1 if it is an expense. */
export function getSign(candidate) {
  const { cue, topicTokens } = candidate;
  if (cue?.sign) {
    return cue.sign;
  }
  const { previousWord, nextWord } = getNeighbors(candidate);
  const headNoun = findHeadNoun(topicTokens);
  if (previousWord === '+' || INCOME_NOUNS.has(headNoun)) {
    return 1;
  }
  if (cue?.kind === CUE_KINDS.transfer) {
    return isPurchase(candidate, headNoun) ? -1 : 1;
  }
  // "$50 from Grandma", "birthday money from Nan, $50"
  const isReceipt =
    nextWord === 'from' ||
    (includesAnyWord(topicTokens, RECEIPT_NOUNS) && !headNoun);
  return isReceipt ? 1 : -1;
}
