import { isProperNoun } from '../entities/properNames';
import { getWord, isContentWord, isNumber } from '../tokens/tokenQueries';
import { createWordSet } from '../tokens/wordLists';
import { isCurrencyName } from './currencies';
import { isMoneyNoun, PAYER_NOUNS } from './moneyWords';

// How far after its verb a recipient or a purpose can stand.
const MAX_OBJECT_TOKENS = 6;

const CHARGE_VERBS = createWordSet('charged billed fined overcharged');
const SENDING_VERBS = createWordSet(
  'sent transferred venmoed zelled wired gave',
);
const RECIPIENT_PRONOUNS = createWordSet('me us');
/** What someone pays to the person whom they owe. */
const DEBT_WORDS = createWordSet(
  'back invoice share half % rest remainder retainer refund',
);

function isAdverb(word) {
  return word.endsWith('ly') || word === 'just' || word === 'already';
}

function findSubject(tokens, verbIndex) {
  const subject =
    tokens[verbIndex - (isAdverb(getWord(tokens, verbIndex - 1)) ? 2 : 1)];
  const isNoun =
    isContentWord(subject) &&
    !isNumber(subject) &&
    !isCurrencyName(subject.word);
  return isNoun ? subject : undefined;
}

function namesUser(objectWords) {
  return objectWords.some(
    (word, index) =>
      RECIPIENT_PRONOUNS.has(word) &&
      (index === 0 || objectWords[index - 1] === 'to'),
  );
}

function namesNoRecipient(objectWords) {
  return !/^[a-z]/.test(objectWords[0]) && !objectWords.includes('to');
}

/** "Acme paid 900 for the logo"; not "Comcast paid, 80" or "Sam paid 40 for dinner". */
function isClientPayment(subject, verb, objectWords) {
  return (
    verb === 'paid' &&
    subject.isCapitalized &&
    objectWords[0] !== ',' &&
    namesNoRecipient(objectWords) &&
    !objectWords.some(isMoneyNoun)
  );
}

/** Whether the verb at `tokens[startIndex..endIndex)` pays the user: "Dad sent me", "the client paid", "Tom paid back". */
export function isPaidToUser(tokens, startIndex, endIndex) {
  const verb = tokens[startIndex].word;
  const objectWords = tokens
    .slice(endIndex, endIndex + MAX_OBJECT_TOKENS)
    .map(token => token.word);
  if (CHARGE_VERBS.has(verb)) {
    return false;
  }
  if (namesUser(objectWords)) {
    return true;
  }
  const subject = findSubject(tokens, startIndex);
  if (!subject) {
    return false;
  }
  if (PAYER_NOUNS.has(subject.word) || objectWords[0] === 'out') {
    return true;
  }
  // The subject of "rent paid" is what was paid; any other, even "Harbour Books", is someone else.
  const isName =
    subject.isCapitalized && isProperNoun(tokens[tokens.indexOf(subject) - 1]);
  return (
    (isName || !isMoneyNoun(subject.word)) &&
    (verb === 'repaid' ||
      (SENDING_VERBS.has(verb) && namesNoRecipient(objectWords)) ||
      objectWords.some(word => DEBT_WORDS.has(word)) ||
      isClientPayment(subject, verb, objectWords))
  );
}
