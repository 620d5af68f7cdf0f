import { HEDGES, PREPOSITIONS } from '../tokens/vocabulary';
import { CUE_KINDS } from './moneyCues';
import { isMoneyNoun } from './moneyWords';

export function isPayment({ cue }) {
  return cue?.kind === CUE_KINDS.payment;
}

/** The "about" of "about 40" and the "over" of "over 40" do not count. */
export function followsPreposition({ previousWord }) {
  return (
    PREPOSITIONS.has(previousWord) &&
    !HEDGES.has(previousWord) &&
    previousWord !== 'over'
  );
}

export function hasMoneyTopic({ topicTokens }) {
  return topicTokens.some(token => isMoneyNoun(token.word));
}
