import { isCurrencyName } from '../money/currencies';
import {
  getPrecedingWords,
  getSpan,
  getWord,
  joinWords,
} from '../tokens/tokenQueries';
import { isAlphanumeric } from '../tokens/tokenizeText';
import { UNIT_WORDS } from '../tokens/vocabulary';
import { createWordSet } from '../tokens/wordLists';
import { findDigitRuns, MAX_PHONE_DIGITS, MIN_PHONE_DIGITS } from './digitRuns';

const PHONE_CUES = createWordSet(`
  phone telephone tel ph cell cellphone mobile mob landline fax hotline helpline whatsapp
  call called calling callback ring dial text sms reach contact area my his their
`);
const OTHER_NUMBER_CUES = createWordSet(`
  order tracking confirmation reference ref account acct routing iban card policy claim
  case invoice receipt ticket booking reservation serial model part sku isbn barcode imei
  vin id passport license licence member membership customer employee patient student
  prescription rx ssn security pin password passcode code meter reading odometer ip version
  flyer loyalty rewards registration
  transaction lottery lotto population revenue salary balance paid spent cost sold won
`);
// Words that may stand between a cue and its number: "order number is 1234567".
const CUE_LINKS = createWordSet(
  "number numbers no num # is was are were it's : , . - me him her them us at on",
);
const EXTENSION_WORDS = createWordSet('x ext');

const OTHER_NUMBER_FORMATS = Object.values({
  dayFirstDate: /^[0-3]?\d([-./ ])[0-3]?\d\1(?:19|20)\d\d\b/,
  shortDate: /^[0-3]?\d\/[0-3]?\d\b/,
  isoDate: /^(?:19|20)\d\d([-./ ])[01]?\d\1[0-3]?\d\b/,
  ipAddress: /^[12]?\d?\d(?:\.[12]?\d?\d){3}$/,
});
// These yield to a cue such as "call".
const UNLIKELY_PHONE_FORMATS = Object.values({
  years: /^(?:19|20)\d\d(?:\D+(?:19|20)\d\d)+$/,
  roundNumbers: /^[1-9]\d*[05]0(?:\D+\d*[05]0)+$/,
  clockRange: /^[0-2]?\d[03]0-[0-2]\d[03]0$/,
  compactDate: /^20\d\d[01]\d[0-3]\d$/,
  roundNumber: /^[1-9]\d*000$/,
  decimal: /^(?!\d{3}\.\d{4}$)\d+\.\d+$/,
  dottedThousands: /^\d{1,2}(?:\.\d{3})+$/,
  socialSecurityNumber: /^\d{3}-\d\d-\d{4}$/,
  zipCode: /^\d{5}-\d{4}$/,
  shortNumberList: /^[1-9]\d?(?:\.\d+)?(?:[ ,]+\d\d?(?:\.\d+)?)+$/,
  commaList: /^(?!(?:\d{3} , ){1,2}\d{4}$)[1-9].* , /,
});

/** Returns the word that says what kind of number starts at `startIndex`. */
function findCue(tokens, startIndex) {
  const words = getPrecedingWords(tokens, startIndex);
  // The period of "Order no. 1234567" ends no sentence.
  if (words.length === 0 && getWord(tokens, startIndex - 2) === 'no') {
    return getWord(tokens, startIndex - 3);
  }
  // In "call the customer on" and "area code", the nearest noun does not name the number.
  if (['at', 'on'].includes(words[0]) || words[1] === 'area') {
    return words.find(word => PHONE_CUES.has(word));
  }
  // "the confirmation number for the hotel is"
  const subjectIndex =
    words[0] === 'is'
      ? words.findIndex(word => ['number', 'code', ',', 'and'].includes(word))
      : -1;
  const namesNumber =
    words[subjectIndex] === 'number' || words[subjectIndex] === 'code';
  return words
    .slice(namesNumber ? subjectIndex : 0)
    .find(word => !CUE_LINKS.has(word));
}

function isQuantity(tokens, { startIndex, endIndex }) {
  const nextWord = getWord(tokens, endIndex);
  return (
    isCurrencyName(getWord(tokens, startIndex - 1)) ||
    isCurrencyName(nextWord) ||
    (UNIT_WORDS.has(nextWord) && !EXTENSION_WORDS.has(nextWord))
  );
}

/** Digits that touch letters, as in "INV-2027001" or "1234567AB". */
function isPartOfCode(tokens, { startIndex, endIndex }) {
  const previous = tokens[startIndex - 1];
  const next = tokens[endIndex];
  return (
    (tokens[startIndex].isAttached &&
      isAlphanumeric(previous) &&
      !PHONE_CUES.has(previous.word)) ||
    (isAlphanumeric(next) && next.isAttached && !EXTENSION_WORDS.has(next.word))
  );
}

/** Returns the tokens of `run` with a leading "(" and "+". */
function getPhoneTokens(tokens, { startIndex, endIndex }) {
  const closesParenthesis = tokens
    .slice(startIndex, endIndex)
    .some(token => token.word === ')');
  const index =
    closesParenthesis && getWord(tokens, startIndex - 1) === '('
      ? startIndex - 1
      : startIndex;
  const hasPlus = ['+', 'plus'].includes(getWord(tokens, index - 1));
  return {
    phoneTokens: tokens.slice(hasPlus ? index - 1 : index, endIndex),
    hasPlus,
  };
}

function isPhone(tokens, run) {
  if (isQuantity(tokens, run) || isPartOfCode(tokens, run)) {
    return false;
  }
  const { phoneTokens, hasPlus } = getPhoneTokens(tokens, run);
  const startIndex = run.endIndex - phoneTokens.length;
  const cue = findCue(tokens, startIndex);
  const previousWord = getWord(tokens, startIndex - 1);
  const written = joinWords(phoneTokens);
  const hasOtherFormat = OTHER_NUMBER_FORMATS.some(format =>
    format.test(written),
  );
  if (hasPlus || PHONE_CUES.has(cue)) {
    // "Call Sam on 03-04-2027" holds a date, and "my phone number is" never does.
    return !hasOtherFormat || previousWord === 'is' || previousWord === ':';
  }
  if (hasOtherFormat || OTHER_NUMBER_CUES.has(cue) || previousWord === '#') {
    return false;
  }
  return (
    phoneTokens.filter(token => token.isSpelled).length > 2 ||
    !UNLIKELY_PHONE_FORMATS.some(format => format.test(written))
  );
}

/** Returns the phone numbers in `tokens` as `{start, end, value}`; `value` is the digits, with "+" only if given. */
export function findPhones(tokens) {
  return findDigitRuns(tokens)
    .filter(
      ({ digits }) =>
        digits.length >= MIN_PHONE_DIGITS && digits.length <= MAX_PHONE_DIGITS,
    )
    .filter(run => isPhone(tokens, run))
    .map(run => {
      const { phoneTokens, hasPlus } = getPhoneTokens(tokens, run);
      return {
        ...getSpan(phoneTokens),
        value: hasPlus ? `+${run.digits}` : run.digits,
      };
    });
}
