import { getPrecedingWords, getWord } from '../tokens/tokenQueries';
import {
  DETERMINERS,
  FILLER_WORDS,
  MASKS,
  SUBJECT_PRONOUNS,
} from '../tokens/vocabulary';
import { createPhraseMatcher, createWordSet } from '../tokens/wordLists';
import { TASK_VERBS } from '../intent/taskWording';
import { EXPENSE_NOUNS, PAYER_NOUNS } from './moneyWords';

/** What a verb says about the amounts that follow it. */
export const CUE_KINDS = {
  /** Only money is paid or earned, so any plain number is an amount. */
  payment: 'payment',
  /** Other things are given and received too, so a small plain number is a count. */
  transfer: 'transfer',
  /** The object is a thing, and its price follows "for" or a comma. */
  trade: 'trade',
  /** The subject decides: "lunch was 12". */
  report: 'report',
  /** The amount is only quoted, planned or owed. */
  unrealized: 'unrealized',
};

const { payment, transfer, trade, report, unrealized } = CUE_KINDS;

const matchCue = createPhraseMatcher([
  [
    { kind: payment, sign: -1 },
    `paid, spent, cost me, cost us, charged, billed, fined, tipped, donated, repaid, prepaid,
     settled, venmoed, zelled, wired, transferred, lent, loaned, contributed, debited,
     deducted, overcharged, invested, chipped in, pitched in, shelled out, forked out,
     splurged, set me back, set us back, had to pay, ended up paying, ended up spending,
     ended up costing, i refunded, we refunded, i reimbursed, we reimbursed`,
  ],
  [
    { kind: payment, sign: 1 },
    `got paid, i was paid, we were paid, i've been paid, earned, refunded, reimbursed,
     credited, deposited, inherited, borrowed, brought in, took home, netted, cashed`,
  ],
  [{ kind: transfer, sign: -1 }, 'gave, sent, handed, blew, dropped'],
  [
    { kind: transfer, sign: 1 },
    'got back, won, collected, came in, came through, landed',
  ],
  // These go either way: "got 60 for the phone", "got a phone for 60".
  [{ kind: transfer }, 'got, received, made, found'],
  [
    { kind: trade, sign: -1 },
    `bought, purchased, ordered, booked, rented, hired, renewed, grabbed, picked up, filled up,
     topped up, lost, left a, treated`,
  ],
  [{ kind: trade, sign: 1 }, 'sold, returned'],
  [
    { kind: report },
    'was, were, cost, came to, came out to, totaled, totalled, ended up being',
  ],
  [
    { kind: unrealized },
    `i've got, we've got, is, are, it's, that's, there's, has, have, be, will, i'll, we'll, it'll, would, i'd,
     could, should, might, must, can, if, gonna, going to, going up, goes, went up,
     need, needs, want, wants, wanted, plan to, planning, hope, hoping, thinking, considering,
     expect, expecting, expected, waiting, remind, reminder, remember, forget, tried, trying,
     saw, save, saved, saving, set aside, afford, costs, charges, pays, spends, earns, makes,
     gets, gives, buys, sells, receives, starts, spend, lend, borrow, withdraw, withdrew,
     invest, convert, exchange, how much, how many`,
  ],
  [
    { kind: unrealized, isQuote: true },
    `owe, owes, owed, owing, due, overdue, unpaid, outstanding, pending, invoiced,
     quote, quoted, quotes, estimate, estimated, offer, offered, offering, bid, asking, asked,
     requested, promised, budget, budgeted, goal, limit, balance, worth, valued, priced, price,
     listed, selling for, approved`,
  ],
]);

const IRREALIS_WORDS = createWordSet(`
  not never haven't hasn't hadn't didn't wasn't weren't won't be get gets getting will would
  could should might if almost nearly usually to would've could've should've it'll does can
`);
const AUXILIARY_FILLERS = createWordSet(
  'i we you he she they it have been yet even ever really actually only also probably',
);
const RECIPIENT_PRONOUNS = createWordSet('me us');
const CHARGE_VERBS = createWordSet('charged billed fined overcharged');

/** "haven't paid", "will get paid", "if I spent" */
function isIrrealis(tokens, index) {
  return IRREALIS_WORDS.has(
    getPrecedingWords(tokens, index, 4).find(
      word => !AUXILIARY_FILLERS.has(word),
    ),
  );
}

/** "Dad sent me", "Sam paid 20 to me", "the client paid" */
function isPaidToUser(tokens, startIndex, endIndex) {
  const isToUser = tokens
    .slice(endIndex, endIndex + 5)
    .some(
      (token, offset) =>
        RECIPIENT_PRONOUNS.has(token.word) &&
        (offset === 0 || getWord(tokens, endIndex + offset - 1) === 'to'),
    );
  const hasPayerSubject =
    getPrecedingWords(tokens, startIndex, 2).some(word =>
      PAYER_NOUNS.has(word),
    ) && !['i', 'we', ','].includes(getWord(tokens, startIndex - 1));
  return (
    !CHARGE_VERBS.has(tokens[startIndex].word) && (isToUser || hasPayerSubject)
  );
}

/** "Pay rent 1200", "to send Lee 20"; not "Water bill 40" or "Paint, 32". */
function isInstruction(tokens, index) {
  if (!TASK_VERBS.has(tokens[index].word)) {
    return false;
  }
  const previousWord = getWord(tokens, index - 1);
  const nextWord = getWord(tokens, index + 1);
  if (previousWord === 'to' || SUBJECT_PRONOUNS.has(previousWord)) {
    return true;
  }
  const opensClause =
    ['', ',', ':', MASKS.time].includes(previousWord) ||
    FILLER_WORDS.has(previousWord);
  const isNoun =
    [',', ':', '-'].includes(nextWord) ||
    (EXPENSE_NOUNS.has(tokens[index].word) &&
      !DETERMINERS.has(nextWord) &&
      (tokens[index].word !== 'book' || !/^[a-z]/.test(nextWord)));
  return opensClause && !isNoun;
}

/** Returns the cue that starts at `tokens[index]` as `{kind, sign?, startIndex, endIndex}`, or null. */
export function readCue(tokens, index) {
  const phrase = matchCue(tokens, index);
  if (!phrase) {
    return isInstruction(tokens, index)
      ? { kind: unrealized, startIndex: index, endIndex: index + 1 }
      : null;
  }
  const cue = {
    ...phrase.value,
    startIndex: index,
    endIndex: index + phrase.words.length,
  };
  if (cue.kind === unrealized || isIrrealis(tokens, index)) {
    return { ...cue, kind: unrealized };
  }
  const canReverse = cue.kind !== trade && cue.sign === -1;
  return canReverse && isPaidToUser(tokens, index, cue.endIndex)
    ? { ...cue, sign: 1 }
    : cue;
}
