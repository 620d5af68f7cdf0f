import { getWord } from '../tokens/tokenQueries';
import { CLOCK_SUFFIXES, UNIT_WORDS } from '../tokens/vocabulary';
import { createWordMap, createWordSet } from '../tokens/wordLists';

export const MIN_PHONE_DIGITS = 7;
export const MAX_PHONE_DIGITS = 15;

const DIGIT_GROUPS = /^\d+(?:[-./]\d+)*$/;
const ZERO_WORDS = createWordSet('oh o');
const REPEAT_COUNTS = createWordMap([
  [2, 'double'],
  [3, 'triple treble'],
]);
const GROUP_SEPARATORS = createWordSet('( ) - /');

/** Returns the digits that `tokens[index]` adds to a dictated number, or ''. */
function getDigits(tokens, index) {
  const word = getWord(tokens, index);
  if (REPEAT_COUNTS.has(word)) {
    const nextWord = getWord(tokens, index + 1);
    const digit = ZERO_WORDS.has(nextWord) ? '0' : nextWord;
    // The next token adds the last copy.
    return /^\d$/.test(digit) ? digit.repeat(REPEAT_COUNTS.get(word) - 1) : '';
  }
  if (ZERO_WORDS.has(word)) {
    // Before a whole written number, "oh" is an exclamation.
    return /\d-\d{3}/.test(getWord(tokens, index + 1)) ? '' : '0';
  }
  return DIGIT_GROUPS.test(word) ? word.replace(/\D/g, '') : '';
}

function skipSeparators(tokens, index) {
  // At most two, as in "(555) - 0142".
  const count = [0, 1].findIndex(
    offset => !GROUP_SEPARATORS.has(getWord(tokens, index + offset)),
  );
  return index + (count === -1 ? 2 : count);
}

/** The "5" of "555 0142 5 pm", or the second number of "555-0111 555-0112". */
function startsOtherNumber(tokens, index, run) {
  const nextWord = getWord(tokens, index + 1);
  const isAfterWholeNumber =
    getDigits(tokens, run.endIndex - 1).length >= MIN_PHONE_DIGITS;
  return (
    run.digits.length >= MIN_PHONE_DIGITS &&
    (isAfterWholeNumber ||
      (UNIT_WORDS.has(nextWord) && nextWord !== 'x') ||
      CLOCK_SUFFIXES.has(nextWord))
  );
}

function readRun(tokens, startIndex) {
  const run = { startIndex, endIndex: startIndex, digits: '' };
  let index = startIndex;
  while (getDigits(tokens, index) && !startsOtherNumber(tokens, index, run)) {
    run.digits += getDigits(tokens, index);
    run.endIndex = index + 1;
    index = skipSeparators(tokens, run.endIndex);
  }
  return run;
}

/** Dictation puts commas between the groups of one number: "646, 555, 0109". */
function continuesAfterComma(tokens, previousRun, run) {
  return (
    previousRun?.endIndex === run.startIndex - 1 &&
    getWord(tokens, previousRun.endIndex) === ',' &&
    previousRun.lastPartLength < MIN_PHONE_DIGITS &&
    (run.digits.length < MIN_PHONE_DIGITS ||
      // An area code: "area code 646, 555-0109".
      (previousRun.digits.length === 3 &&
        run.digits.length === MIN_PHONE_DIGITS &&
        getWord(tokens, previousRun.startIndex - 1) === 'code'))
  );
}

/**
 * Returns each sequence of written or dictated digit groups as
 * `{startIndex, endIndex, digits}`, with an exclusive token index `endIndex`.
 */
export function findDigitRuns(tokens) {
  const runs = [];
  for (let index = 0; index < tokens.length; index++) {
    if (getDigits(tokens, index)) {
      const run = readRun(tokens, index);
      const head = continuesAfterComma(tokens, runs[runs.length - 1], run)
        ? runs.pop()
        : { startIndex: index, digits: '' };
      runs.push({
        startIndex: head.startIndex,
        endIndex: run.endIndex,
        digits: head.digits + run.digits,
        lastPartLength: run.digits.length,
      });
      index = run.endIndex - 1;
    }
  }
  return runs;
}
