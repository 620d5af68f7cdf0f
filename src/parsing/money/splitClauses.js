import { getWord, isContentWord, isNumber } from '../tokens/tokenQueries';
import { createWordSet } from '../tokens/wordLists';
import { readCue } from './moneyCues';
import { isMoneyNoun } from './moneyWords';
import { hasCurrency, readAmount } from './readAmount';

/**
 * A stretch of a sentence that states at most one thing about money.
 *
 * @typedef {object} Clause
 * @property {number} startIndex
 * @property {number} endIndex Exclusive.
 * @property {object[]} amounts
 * @property {object[]} cues
 * @property {object[]} topicTokens Its content words outside amounts and cues.
 */

// Unpunctuated text is cut at this length, so that it parses in linear time.
const MAX_CLAUSE_TOKENS = 40;
const CLAUSE_SEPARATORS = createWordSet(', - : = ( ) and but then plus so');

function createClause(startIndex) {
  return {
    startIndex,
    endIndex: startIndex,
    amounts: [],
    cues: [],
    topicTokens: [],
  };
}

/** The first half of "lunch 12 coffee 4". */
function endsLedgerLine(tokens, { endIndex, cues, topicTokens }) {
  return (
    cues.length === 0 &&
    topicTokens.length > 0 &&
    isMoneyNoun(getWord(tokens, endIndex)) &&
    tokens.slice(endIndex + 1, endIndex + 3).some(isNumber)
  );
}

/** Splits the `tokens` of one sentence into `Clause`s. */
export function splitClauses(tokens, defaultCurrency) {
  const clauses = [createClause(0)];
  // In "30 euros for the museum and 12 for lunch" the currency carries over.
  let currency = defaultCurrency;
  let index = 0;
  while (index < tokens.length) {
    const clause = clauses[clauses.length - 1];
    const token = tokens[index];
    const amount = readAmount(tokens, index, defaultCurrency);
    const cue = amount ? null : readCue(tokens, index);
    index = (amount ?? cue)?.endIndex ?? index + 1;
    if (CLAUSE_SEPARATORS.has(token.word)) {
      clauses.push(createClause(index));
      continue;
    }
    clause.endIndex = index;
    if (amount) {
      currency = hasCurrency(amount) ? amount.currency : currency;
      clause.amounts.push(amount.unit ? amount : { ...amount, currency });
    } else if (cue) {
      clause.cues.push(cue);
    } else if (isContentWord(token)) {
      clause.topicTokens.push(token);
    }
    if (
      index - clause.startIndex >= MAX_CLAUSE_TOKENS ||
      (amount && endsLedgerLine(tokens, clause))
    ) {
      clauses.push(createClause(index));
    }
  }
  return clauses.filter(clause => clause.endIndex > clause.startIndex);
}
