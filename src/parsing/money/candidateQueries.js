import { PREPOSITIONS } from '../tokens/vocabulary';
import { createWordSet } from '../tokens/wordLists';
import { CUE_KINDS } from './moneyCues';
import { isMoneyNoun } from './moneyWords';

const HEDGES = createWordSet('about around over');

export function isPayment({ cue }) {
  return cue?.kind === CUE_KINDS.payment;
}

export function followsPreposition({ previousWord }) {
  return PREPOSITIONS.has(previousWord) && !HEDGES.has(previousWord);
}

export function hasMoneyTopic({ topicTokens }) {
  return topicTokens.some(token => isMoneyNoun(token.word));
}
