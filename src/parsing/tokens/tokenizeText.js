import { joinNumberWords } from './numberWords';
import { ABBREVIATIONS, CANONICAL_SPELLINGS } from './spellings';
import { PREPOSITIONS } from './vocabulary';

/**
 * @typedef {object} Token
 * @property {string} word The normal form: lowercase, numbers in digits, every
 *   ordinal ending in "th", and "." for any end of a sentence or line.
 * @property {number} start Offset in the original text.
 * @property {number} end Exclusive offset in the original text.
 * @property {boolean} isCapitalized
 * @property {boolean} isAttached No whitespace precedes it, as with "12" in "B12".
 * @property {boolean} [isSpelled] A number that was written in words.
 */

/**
 * Letters of the alphabetic and CJK scripts; the gap holds punctuation and symbols.
 * Babel would expand \p{L} into a class that is slow without a JIT.
 */
export const LETTER_RANGES = 'a-z\\u00c0-\\u1fff\\u3040-\\ud7ff';

const LETTER = `[${LETTER_RANGES}]`;
const NUMBER = '\\d+(?:[-–.:/]\\d+|,\\d{1,3}(?!\\d))*(?:(?:st|nd|rd|th)\\b)?';
const DOTTED_MERIDIEM = '[ap]\\. ?m\\b\\.?';
const WORD = `${LETTER}+(?:['’]${LETTER}+)*`;
const TOKEN = new RegExp(
  `(${NUMBER})|(${DOTTED_MERIDIEM})|${WORD}|[\\S\\n]`,
  'gi',
);

const ALPHANUMERIC_START = new RegExp(`^(?:\\d|${LETTER})`);
const HESITATIONS = new Set(['um', 'umm', 'uh', 'erm']);
const SENTENCE_ENDS = new Set(['.', '!', '?', ';', '\n']);

function normalizeMatch(match) {
  const word = match[0].toLowerCase();
  if (match[1]) {
    return word.replace(/[a-z]+/, 'th').replaceAll('–', '-');
  }
  if (match[2]) {
    return `${word[0]}m`;
  }
  if (SENTENCE_ENDS.has(word)) {
    return '.';
  }
  return CANONICAL_SPELLINGS.get(word) ?? word.replaceAll('’', "'");
}

function scanTokens(text) {
  const tokens = [];
  let previousEnd = -1;
  for (const match of text.matchAll(TOKEN)) {
    const start = match.index;
    const end = start + match[0].length;
    tokens.push({
      word: normalizeMatch(match),
      start,
      end,
      isCapitalized: text[start] !== text[start].toLowerCase(),
      isAttached: start === previousEnd && text[start - 1] !== '\n',
    });
    previousEnd = end;
  }
  return tokens;
}

/** Whether `token` is a word or a number, as opposed to a symbol, a mask or nothing. */
export function isAlphanumeric(token) {
  return token !== undefined && ALPHANUMERIC_START.test(token.word);
}

/** The hyphen of "forty-five" or the period of "Dr.", which separate nothing. */
function isInnerPunctuation(text, tokens, index) {
  const { word, isAttached, start } = tokens[index];
  if (!isAttached) {
    return false;
  }
  const previous = tokens[index - 1];
  const next = tokens[index + 1];
  if (word === '-') {
    return isAlphanumeric(previous) && isAlphanumeric(next) && next.isAttached;
  }
  return (
    text[start] === '.' &&
    ABBREVIATIONS.has(text.slice(previous.start, start).toLowerCase())
  );
}

/** The "um" of "at, um, 4", and the commas that set it off after a preposition. */
function isHesitation(tokens, index) {
  const getWordAt = offset => tokens[index + offset]?.word;
  if (getWordAt(0) !== ',') {
    return HESITATIONS.has(getWordAt(0));
  }
  return (
    HESITATIONS.has(getWordAt(-1)) ||
    (HESITATIONS.has(getWordAt(1)) && PREPOSITIONS.has(getWordAt(-1)))
  );
}

/** Splits `text` into the tokens that every parser reads. */
export function tokenizeText(text) {
  const tokens = scanTokens(text);
  return joinNumberWords(
    tokens.filter(
      (_token, index) =>
        !isInnerPunctuation(text, tokens, index) &&
        !isHesitation(tokens, index),
    ),
  );
}
