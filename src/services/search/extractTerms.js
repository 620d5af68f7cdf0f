import { STOP_WORDS } from './stopWords';

/**
 * @typedef {object} TermOccurrence
 * @property {string} term Lowercase, without accents.
 * @property {number} start Offset in the original text.
 * @property {number} end Exclusive offset in the original text.
 */

// Digits, the alphabetic scripts with their combining marks, and full-width Latin.
const WORD_CHARACTER =
  '[0-9A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u05ff\\u0620-\\u0963\\u0966-\\u0dff\\u10a0-\\u1fff\\uff10-\\uff19\\uff21-\\uff3a\\uff41-\\uff5a]';
// Thai, Lao, kana, Han and Hangul, in which spaces do not separate every word.
const UNSPACED_CHARACTER =
  '[\\u0e00-\\u0eff\\u3005\\u3041-\\u30fa\\u30fc-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7a3\\uff66-\\uff9f]';
// An apostrophe continues a word ("O'Brien"), except in a possessive.
const WORD = new RegExp(
  `${WORD_CHARACTER}+(?:['’](?![sS]\\b)${WORD_CHARACTER}+)*`,
  'g',
);
const UNSPACED_RUN = new RegExp(`${UNSPACED_CHARACTER}+`, 'g');
const COMPOUND = /\b(?:[a-z]+(?:-[a-z]+)+|\d{1,3}(?:,\d{3})+)/gi;
const PHONE_NUMBER = /\d(?:[ ().-]{0,2}\d){6,14}/g;

const PLAIN_WORD = /^[a-z0-9]*$/;
const ACCENT_OR_APOSTROPHE = /[\u0300-\u036f]|['’]/g;
/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};
const UNDECOMPOSED_LETTER = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

/** Longer than any word; it bounds the row size for a pasted token or hash. */
const MAX_TERM_LENGTH = 32;
/** Fewer digits would match most numbers. */
const MIN_PHONE_SUFFIX_LENGTH = 3;

function removeAccents(word) {
  return word
    .normalize('NFKD')
    .replace(ACCENT_OR_APOSTROPHE, '')
    .replace(UNDECOMPOSED_LETTER, letter => BASE_LETTERS[letter])
    .normalize('NFC');
}

function normalizeTerm(text) {
  const word = text.toLowerCase();
  // On Hermes `normalize` is a call into the platform, so plain words skip it.
  const term = PLAIN_WORD.test(word) ? word : removeAccents(word);
  return term.slice(0, MAX_TERM_LENGTH);
}

function createOccurrence(text, start) {
  return { term: normalizeTerm(text), start, end: start + text.length };
}

function findWords(text) {
  return Array.from(text.matchAll(WORD), match =>
    createOccurrence(match[0], match.index),
  ).filter(({ term }) => term !== '' && !STOP_WORDS.has(term));
}

/** "Wi-Fi" is also indexed as "wifi", and "1,250" as "1250". */
function joinCompound({ 0: compound, index: start }) {
  return {
    term: normalizeTerm(compound.replace(/[-,]/g, '')),
    start,
    end: start + compound.length,
  };
}

/** One bigram at each character of a run; the last holds that character alone. */
function splitIntoBigrams({ 0: run, index: runStart }) {
  return Array.from(run, (_character, index) =>
    createOccurrence(run.slice(index, index + 2), runStart + index),
  );
}

/** Any part of a number is the prefix of one of its suffixes, however its digits are grouped. */
function splitIntoSuffixes({ 0: phoneNumber, index: start }) {
  const digits = phoneNumber.replace(/\D/g, '');
  return Array.from(
    { length: digits.length - MIN_PHONE_SUFFIX_LENGTH + 1 },
    (_value, index) => ({
      term: digits.slice(index),
      start,
      end: start + phoneNumber.length,
    }),
  );
}

/**
 * Finds the terms under which a note's `text` is indexed.
 *
 * @returns {TermOccurrence[]} They can overlap, and are not ordered by offset.
 */
export function extractTerms(text) {
  return [
    ...findWords(text),
    ...Array.from(text.matchAll(COMPOUND), joinCompound),
    ...Array.from(text.matchAll(UNSPACED_RUN)).flatMap(splitIntoBigrams),
    ...Array.from(text.matchAll(PHONE_NUMBER)).flatMap(splitIntoSuffixes),
  ];
}

/** Lists the distinct terms that `query` looks up. */
export function extractQueryTerms(query) {
  const bigrams = Array.from(
    query.matchAll(UNSPACED_RUN),
    splitIntoBigrams,
  ).flatMap(runBigrams =>
    runBigrams.length > 1 ? runBigrams.slice(0, -1) : runBigrams,
  );
  return [
    ...new Set([...findWords(query), ...bigrams].map(({ term }) => term)),
  ];
}
