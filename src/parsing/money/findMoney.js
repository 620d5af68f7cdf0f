import { MAX_AMOUNT_MINOR, MIN_AMOUNT_MINOR } from '../../constants/limits';
import { isInNarration } from '../intent/narration';
import {
  getSourceText,
  getSpan,
  getWord,
  splitSentences,
} from '../tokens/tokenQueries';
import { isTransaction } from './amountRules';
import { createLabel } from './createLabel';
import { findCandidates } from './findCandidates';
import { getSign } from './getSign';
import { CUE_KINDS } from './moneyCues';
import { hasCurrency, isLikelyCount, readAmount } from './readAmount';

// More than anyone dictates in one note; it bounds the rows that a paste creates.
const MAX_AMOUNT_COUNT = 50;

/** Dictation often writes a pause as a period: "Haircut. 32.50." */
function joinLoneAmounts(tokens, currency) {
  return tokens.map((token, index) => {
    const amount =
      token.word === '.' &&
      (readAmount(tokens, index + 1, currency) ??
        readAmount(tokens, index + 2, currency));
    const isLoneAmount =
      amount &&
      amount.startIndex === index + 1 &&
      ['', '.'].includes(getWord(tokens, amount.endIndex));
    // A small whole number may be the marker of a numbered list.
    return isLoneAmount && !isLikelyCount(amount)
      ? { ...token, word: ',' }
      : token;
  });
}

/** A clause holds one plain amount at most, and none beside an amount with a currency. */
function selectTransactions(clauseCandidates) {
  const candidatesWithCurrency = clauseCandidates.filter(({ amount }) =>
    hasCurrency(amount),
  );
  return candidatesWithCurrency.length > 0
    ? candidatesWithCurrency.filter(isTransaction)
    : clauseCandidates.filter(isTransaction).slice(0, 1);
}

function findTransactions(tokens, currency) {
  const clauses = splitSentences(joinLoneAmounts(tokens, currency)).flatMap(
    sentence => findCandidates(sentence, currency),
  );
  const transactions = clauses.flatMap(selectTransactions);
  // One line such as "coffee 4" makes the note a ledger, where "scone 3" is money too.
  return transactions.some(({ cue }) => !cue)
    ? clauses.flatMap(candidates =>
        selectTransactions(
          candidates.map(candidate => ({
            ...candidate,
            isInLedger: !candidate.cue,
          })),
        ),
      )
    : transactions;
}

function getTimesWithin(tokens, times) {
  const { start, end } = getSpan(tokens);
  return times.filter(time => time.start >= start && time.start < end);
}

function canDateEntry(time, now) {
  return time.at <= now || (time.isToday && !time.hasClockTime && !time.repeat);
}

/** With no verb, a time still ahead makes the amount a plan: "gym fee 40 on Monday". */
function isPlanned(candidate, times, now) {
  if (candidate.cue) {
    return false;
  }
  const { tokens, amount, labelRange } = candidate;
  const lineTokens = tokens.slice(
    0,
    Math.max(labelRange.endIndex, amount.endIndex + 2),
  );
  return getTimesWithin(lineTokens, times).some(
    time => !canDateEntry(time, now),
  );
}

/** Outside a lecture, "dinner was 60" and "parking, 8" are the user's even with no "I". */
function isNarrated({ tokens, cue }, narration) {
  const hasPayer = cue !== undefined && cue.kind !== CUE_KINDS.report;
  return (
    (narration.isLecture || hasPayer) &&
    isInNarration(narration, tokens[0].start)
  );
}

/** Returns the last date said up to the end of the amount's clause, or else the first one after it. */
function findEntryTime({ tokens, amount, labelRange }, times, now) {
  const clauseEnd =
    tokens[Math.max(labelRange.endIndex, amount.endIndex) - 1].end;
  const entryTimes = getTimesWithin(tokens, times).filter(time =>
    canDateEntry(time, now),
  );
  return (
    entryTimes.filter(time => time.start < clauseEnd).pop() ?? entryTimes[0]
  );
}

function getEntryTimestamp(time, now) {
  return !time || (time.isToday && !time.hasClockTime) ? now : time.at;
}

function isInRange({ amount }) {
  return (
    amount.amountMinor >= MIN_AMOUNT_MINOR &&
    amount.amountMinor <= MAX_AMOUNT_MINOR
  );
}

function getRawAmount(text, { tokens, amount }) {
  return getSourceText(text, tokens.slice(amount.startIndex, amount.endIndex));
}

/**
 * Finds the money paid or received in `tokens`, whose entities and `times` are masked.
 * `narration` comes from `findNarration`.
 *
 * @returns {{entries: object[], outOfRangeAmounts: {raw: string}[], entryTimes: object[]}}
 *   `entryTimes` are those of `times` that date an entry.
 */
export function findMoney(text, tokens, times, { now, currency, narration }) {
  const transactions = findTransactions(tokens, currency)
    .slice(0, MAX_AMOUNT_COUNT)
    .filter(
      candidate =>
        !isPlanned(candidate, times, now) && !isNarrated(candidate, narration),
    );
  const validTransactions = transactions.filter(isInRange);
  const entryTimes = validTransactions.map(candidate =>
    findEntryTime(candidate, times, now),
  );

  return {
    entries: validTransactions.map((candidate, index) => {
      const sign = getSign(candidate);
      return {
        raw: getRawAmount(text, candidate),
        amountMinor: candidate.amount.amountMinor,
        sign,
        currency: candidate.amount.currency,
        label: createLabel(text, candidate, sign),
        at: getEntryTimestamp(entryTimes[index], now),
      };
    }),
    outOfRangeAmounts: transactions
      .filter(candidate => !isInRange(candidate))
      .map(candidate => ({ raw: getRawAmount(text, candidate) })),
    entryTimes: entryTimes.filter(Boolean),
  };
}
