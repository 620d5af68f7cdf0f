import {
  getPrecedingWords,
  getWord,
  includesAnyWord,
} from '../tokens/tokenQueries';
import {
  DETERMINERS,
  FILLER_WORDS,
  MASKS,
  SUBJECT_PRONOUNS,
} from '../tokens/vocabulary';
import { createPhraseMatcher, createWordSet } from '../tokens/wordLists';
import { isProperNoun } from '../entities/properNames';
import { TASK_VERBS } from '../intent/taskWording';
import { isPaidToUser } from './isPaidToUser';
import { EXPENSE_NOUNS, isMoneyNoun, LABEL_SEPARATORS } from './moneyWords';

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
     settled, venmoed, venmo'd, zelled, wired, transferred, lent, loaned, contributed, debited,
     deducted, overcharged, invested, chipped in, pitched in, shelled out, forked out,
     splurged, set me back, set us back, had to pay, ended up paying, ended up spending,
     ended up costing, i refunded, we refunded, i reimbursed, we reimbursed`,
  ],
  [
    { kind: payment, sign: 1 },
    `got paid, i was paid, we were paid, i've been paid, earned, refunded, reimbursed,
     credited, deposited, inherited, borrowed, brought in, took home, netted, hit the account, hit my account, cashed`,
  ],
  [
    { kind: payment, sign: -1, isStatementLine: true },
    'on my statement, in my statement, on my bank statement, statement shows',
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
     saw, found a, found an, found some, save, saved, saving, set aside, afford, costs, charges, pays, spends, earns, makes,
     gets, gives, buys, saves, uses, finds, takes, puts, loses, wins, keeps, decides, leaves, lands, departs, arrives, sells, receives, starts, spend, lend, borrow, withdraw, withdrew,
     invest, convert, exchange, how much, how many, equals, equal, what's, idea, prices, reached`,
  ],
  [
    { kind: unrealized, isQuote: true },
    `owe, owes, owed, owing, due, overdue, unpaid, outstanding, pending, invoiced,
     quote, quoted, quotes, estimate, estimated, offer, offered, offering, bid, asking, asked,
     requested, promised, budget, budgeted, goal, limit, balance, worth, valued, priced, price,
     listed, selling, on sale, for sale, originally, normally, approved`,
  ],
]);

const IRREALIS_WORDS = createWordSet(`
  not never haven't hasn't hadn't didn't wasn't weren't won't be get gets getting will would
  could should might if almost nearly usually to would've could've should've it'll does can
`);
const AUXILIARY_FILLERS = createWordSet(
  'i we you he she they it have been yet even ever really actually only also probably',
);
const CLAUSE_OPENERS = new Set([...FILLER_WORDS, '', ',', ':', MASKS.time]);
const PAYMENT_APPS = createWordSet('venmo zelle paypal');
const PUT_TARGETS = createWordSet(
  'gas petrol diesel fuel tank meter card visa amex deposit',
);

/** "haven't paid", "will get paid", "if I spent" */
function isIrrealis(tokens, index) {
  return IRREALIS_WORDS.has(
    getPrecedingWords(tokens, index, 4).find(
      word => !AUXILIARY_FILLERS.has(word),
    ),
  );
}

/** "Pay the sitter 60", "to send Ana 20"; not "Water bill 40" or "Paint, 32". */
function isInstruction(tokens, index) {
  const { word } = tokens[index];
  if (PAYMENT_APPS.has(word)) {
    // "Venmo Ana 20"; not "Venmo from Ana, 20".
    return index === 0 && isProperNoun(tokens[1]);
  }
  if (!TASK_VERBS.has(word)) {
    return false;
  }
  const previousWord = getWord(tokens, index - 1);
  const nextWord = getWord(tokens, index + 1);
  if (previousWord === 'to') {
    // "went to get groceries" was carried out.
    return !['went', 'stopped'].includes(getWord(tokens, index - 2));
  }

  const precedesWord = /^[a-z]/.test(nextWord);
  const isNoun =
    LABEL_SEPARATORS.has(nextWord) ||
    (EXPENSE_NOUNS.has(word) &&
      !DETERMINERS.has(nextWord) &&
      !(word === 'book' && precedesWord));
  return (
    SUBJECT_PRONOUNS.has(previousWord) ||
    (CLAUSE_OPENERS.has(previousWord) && !isNoun)
  );
}

/** "Flights cost about 400" is in the present; "lunch cost 14" can only be past. */
function isPresentCost(tokens, index) {
  const subject = getWord(tokens, index - 1);
  return (
    tokens[index].word === 'cost' &&
    (subject === 'they' ||
      getPrecedingWords(tokens, index, 3).includes('each') ||
      /[^s]s$/.test(subject)) &&
    (!isMoneyNoun(subject) ||
      ['about', 'around', 'like'].includes(getWord(tokens, index + 1)))
  );
}

/** "Put" has no past form. "Put $30 of fuel in" reports a purchase; "put $30 aside" is a plan. */
function isPastPut(tokens, index) {
  return (
    tokens[index].word === 'put' &&
    !isIrrealis(tokens, index) &&
    includesAnyWord(tokens.slice(index + 2, index + 8), PUT_TARGETS)
  );
}

/** Returns the cue that starts at `tokens[index]` as `{kind, sign?, startIndex, endIndex}`, or null. */
export function readCue(tokens, index) {
  if (isPastPut(tokens, index)) {
    return { kind: payment, sign: -1, startIndex: index, endIndex: index + 1 };
  }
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
  if (
    cue.kind === unrealized ||
    isIrrealis(tokens, index) ||
    (cue.kind === report && isPresentCost(tokens, index))
  ) {
    return { ...cue, kind: unrealized };
  }
  const canReverse = cue.kind !== trade && cue.sign === -1;
  return canReverse && isPaidToUser(tokens, index, cue.endIndex)
    ? { ...cue, sign: 1 }
    : cue;
}
