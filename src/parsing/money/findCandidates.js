import { getWord } from '../tokens/tokenQueries';
import { UNIT_WORDS } from '../tokens/vocabulary';
import { CUE_KINDS } from './moneyCues';
import { AMOUNT_TRAILERS } from './moneyWords';
import { splitClauses } from './splitClauses';

/**
 * An amount with the context that decides whether it is money.
 *
 * @typedef {object} Candidate
 * @property {object[]} tokens The sentence.
 * @property {object} amount
 * @property {string} previousWord
 * @property {string} nextWord
 * @property {object} [cue] The verb that governs the amount.
 * @property {{startIndex: number, endIndex: number}} labelRange The clauses that say what it is for.
 * @property {object[]} topicTokens The content words in `labelRange`.
 * @property {object[]} cues The verbs in `labelRange`.
 */

// How far back a verb or a label can stand from its amount.
const MAX_CONTEXT_CLAUSES = 4;

function hasTopic(clause) {
  return clause.topicTokens.some(
    ({ word }) => !AMOUNT_TRAILERS.has(word) && !UNIT_WORDS.has(word),
  );
}

/** The nearest verb before the amount, or else the one after it: "$50 received", "$40 due". */
function findOwnCue({ cues }, amount) {
  const earlierCues = cues.filter(cue => cue.startIndex < amount.startIndex);
  const cue =
    earlierCues[earlierCues.length - 1] ??
    cues.find(({ sign }) => sign) ??
    cues[0];
  // "The quote was 650" and "got a $650 quote" report no payment.
  const isWeak =
    cue?.kind === CUE_KINDS.report || cue?.kind === CUE_KINDS.transfer;
  const quote = cues.find(other => other.isQuote);
  // "There is a $5 fee on my statement" reports one in the present tense.
  return (
    (isWeak && quote) ||
    (!quote && cues.find(other => other.isStatementLine)) ||
    cue
  );
}

/** In "spent 20 on lunch and 5 on coffee" and "paid the rent, 1200" the verb carries over. */
function findInheritedCue(tokens, earlierClauses, clause, amount) {
  const source = earlierClauses.find(earlier => earlier.cues.length > 0);
  if (!source) {
    return undefined;
  }
  const cue =
    source.cues.find(({ kind }) => kind === CUE_KINDS.payment) ??
    source.cues[source.cues.length - 1];
  const hasOwnLabel =
    clause.topicTokens[0]?.start < tokens[amount.startIndex].start;
  if (cue.kind === CUE_KINDS.unrealized || !hasOwnLabel) {
    return cue;
  }
  // "Bought bread and milk for 6" goes on; "earned 300, groceries 70" starts a ledger line.
  const continuesList =
    getWord(tokens, clause.startIndex - 1) === 'and' &&
    (source.amounts.length === 0 || cue.kind === CUE_KINDS.trade);
  return continuesList ? cue : undefined;
}

/** "Rent 950, due Friday" */
function findTrailingCue(nextClause) {
  const cue = nextClause?.amounts.length === 0 ? nextClause.cues[0] : undefined;
  const isAboutAmount =
    cue &&
    nextClause.topicTokens.every(token =>
      ['yet', 'still'].includes(token.word),
    );
  return isAboutAmount ? cue : undefined;
}

/** Returns the clauses that name the amount: its own, or the nearest earlier ones with a topic. */
function findTopicClauses(tokens, earlierClauses, clause) {
  const clauses = [clause, ...earlierClauses];
  const lastIndex = Math.max(0, clauses.findIndex(hasTopic));
  let firstIndex = lastIndex;
  // The topic of "milk, eggs and bread, 12" is the whole enumeration.
  if (getWord(tokens, clauses[lastIndex].startIndex - 1) === 'and') {
    while (
      clauses[firstIndex].cues.length === 0 &&
      clauses[firstIndex + 1]?.amounts.length === 0
    ) {
      firstIndex += 1;
    }
  }
  return clauses.slice(lastIndex, firstIndex + 1).reverse();
}

function getNeighborWords(tokens, amount, cue) {
  // The "to" of "came to 86" is part of the verb.
  const followsCue = cue?.endIndex === amount.startIndex;
  return {
    previousWord: followsCue ? '' : getWord(tokens, amount.startIndex - 1),
    nextWord: getWord(tokens, amount.endIndex),
  };
}

/** Returns the `Candidate`s of the sentence `tokens`, grouped by clause. */
export function findCandidates(tokens, defaultCurrency) {
  const clauses = splitClauses(tokens, defaultCurrency);
  return clauses.flatMap((clause, index) => {
    if (clause.amounts.length === 0) {
      return [];
    }
    const earlierClauses = clauses
      .slice(Math.max(0, index - MAX_CONTEXT_CLAUSES), index)
      .reverse();
    const topicClauses = findTopicClauses(tokens, earlierClauses, clause);
    const context = {
      tokens,
      topicTokens: topicClauses.flatMap(({ topicTokens }) => topicTokens),
      cues: topicClauses.flatMap(({ cues }) => cues),
      labelRange: {
        startIndex: topicClauses[0].startIndex,
        endIndex: topicClauses[topicClauses.length - 1].endIndex,
      },
    };
    return [
      clause.amounts.map(amount => {
        const cue =
          findOwnCue(clause, amount) ??
          findInheritedCue(tokens, earlierClauses, clause, amount) ??
          findTrailingCue(clauses[index + 1]);
        return {
          ...context,
          amount,
          cue,
          ...getNeighborWords(tokens, amount, cue),
        };
      }),
    ];
  });
}
