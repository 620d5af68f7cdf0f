import { MINOR_UNITS_PER_MAJOR_UNIT } from '../../constants/limits';
import { getWord, isContentWord, isNumber } from '../tokens/tokenQueries';
import { createWordMap } from '../tokens/wordLists';
import {
  CURRENCY_BY_QUALIFIER,
  getCurrencyCode,
  isCurrencyName,
  MINOR_UNIT_WORDS,
} from './currencies';

/**
 * A number that may be money; its context decides.
 *
 * @typedef {object} Amount
 * @property {number} startIndex
 * @property {number} endIndex Exclusive.
 * @property {number} amountMinor
 * @property {string} currency
 * @property {string} [unit] The currency symbol or name, as written.
 * @property {boolean} hasCents Written like a price, with two decimals.
 */

const NUMBER_FORMATS = [
  // "1250.5", "1,250.50" and the Indian "1,25,000"
  {
    pattern: /^(?:\d+|\d{1,3}(?:,\d\d)*(?:,\d{3})+)(?:\.\d\d?)?$/,
    groupSeparator: ',',
  },
  // "12,50" and "1.250,50"
  {
    pattern: /^(?:\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d\d?)?$/,
    groupSeparator: '.',
  },
  // "0.004"
  { pattern: /^\d+\.\d+$/, groupSeparator: ',' },
];
const TWO_DECIMALS = /[.,]\d\d$/;
const CENT_COUNT = /^\d\d?$/;
const MULTIPLIERS = createWordMap([
  [1000, 'k grand'],
  [1_000_000, 'm mil'],
  [1_000_000_000, 'billion bn'],
]);
const BANKNOTES = createWordMap([
  [5, 'fiver'],
  [10, 'tenner'],
]);
// A longer currency name follows its number.
const MAX_PREFIX_LENGTH = 3;

function parseNumber(word) {
  const format = NUMBER_FORMATS.find(({ pattern }) => pattern.test(word));
  return (
    format &&
    Number(word.replaceAll(format.groupSeparator, '').replace(',', '.'))
  );
}

/** "45", "1.2k", "a grand", "a dollar", "a tenner" */
function readValue(tokens, index) {
  const word = getWord(tokens, index);
  const nextWord = getWord(tokens, index + 1);
  if (word === 'a' && BANKNOTES.has(nextWord)) {
    return {
      value: BANKNOTES.get(nextWord),
      endIndex: index + 2,
      unit: nextWord,
    };
  }
  // "A grand piano" and "a dollar store" are not amounts.
  const meansOne =
    word === 'a' &&
    ['grand', 'dollar', 'buck', 'euro', 'quid'].includes(nextWord) &&
    (!isContentWord(tokens[index + 2]) || isNumber(tokens[index + 2]));
  if (!meansOne && !isNumber(tokens[index])) {
    return null;
  }
  // "1 200 euros"
  if (
    /^\d\d? \d{3}(?:,\d\d)?$/.test(`${word} ${nextWord}`) &&
    !tokens[index].isSpelled &&
    isCurrencyName(getWord(tokens, index + 2))
  ) {
    return { value: parseNumber(word + nextWord), endIndex: index + 2 };
  }
  const value = meansOne ? 1 : parseNumber(word);
  if (value === undefined) {
    return null;
  }
  // Without a currency before it, "5m" is a distance.
  const isScaled =
    MULTIPLIERS.has(nextWord) &&
    (nextWord !== 'm' || isCurrencyName(getWord(tokens, index - 1)));
  return isScaled
    ? {
        value: value * MULTIPLIERS.get(nextWord),
        endIndex: index + 2,
        unit: nextWord === 'grand' ? nextWord : undefined,
      }
    : { value, endIndex: index + 1 };
}

/** The "$", "C$" or "EUR" before `numberIndex`. */
function readPrefix(tokens, numberIndex) {
  const unit = getWord(tokens, numberIndex - 1);
  if (!isCurrencyName(unit) || unit.length > MAX_PREFIX_LENGTH) {
    return null;
  }
  const code = tokens[numberIndex - 1].isAttached
    ? CURRENCY_BY_QUALIFIER.get(getWord(tokens, numberIndex - 2))
    : undefined;
  return { unit, code, length: code ? 2 : 1 };
}

/** "euros", "€", "cents" or "Canadian dollars" at `index`. */
function readSuffix(tokens, index) {
  const word = getWord(tokens, index);
  const next = tokens[index + 1];
  if (
    CURRENCY_BY_QUALIFIER.has(word) &&
    word.length > 1 &&
    isCurrencyName(next?.word)
  ) {
    return {
      unit: next.word,
      code: CURRENCY_BY_QUALIFIER.get(word),
      length: 2,
    };
  }
  if (
    word === 'p' &&
    tokens[index].isAttached &&
    CENT_COUNT.test(getWord(tokens, index - 1))
  ) {
    return { unit: 'pence', length: 1 };
  }
  // In "2 $5 tickets" the symbol belongs to the next number.
  const opensNextAmount =
    isNumber(next) && next.isAttached && !tokens[index].isAttached;
  const isUnit =
    (isCurrencyName(word) && !opensNextAmount) || MINOR_UNIT_WORDS.has(word);
  return isUnit ? { unit: word, length: 1 } : null;
}

/** The cents of "twelve ninety-nine" or "three oh five". */
function readSpokenCents(tokens, index) {
  const hasZero = getWord(tokens, index) === 'oh';
  const count = tokens[hasZero ? index + 1 : index];
  const isCents =
    tokens[index - 1].isSpelled &&
    count?.isSpelled &&
    count.word.length === (hasZero ? 1 : 2);
  return isCents
    ? { count: Number(count.word), length: hasZero ? 2 : 1 }
    : null;
}

/** What follows the unit in "five dollars and ten cents" or "five pounds fifty". */
function readTrailingCents(tokens, index) {
  const countIndex = getWord(tokens, index) === 'and' ? index + 1 : index;
  if (!CENT_COUNT.test(getWord(tokens, countIndex))) {
    return null;
  }
  const count = Number(tokens[countIndex].word);
  if (MINOR_UNIT_WORDS.has(getWord(tokens, countIndex + 1))) {
    return { count, length: countIndex + 2 - index };
  }
  return countIndex === index && !isContentWord(tokens[index + 1])
    ? { count, length: 1 }
    : null;
}

function convertToMinorUnits(value, unit) {
  const exactValue = MINOR_UNIT_WORDS.has(unit)
    ? value
    : value * MINOR_UNITS_PER_MAJOR_UNIT;
  // Rounding must not lift 0.005 into the allowed range.
  return exactValue < 1 ? 0 : Math.round(exactValue);
}

/** Returns the `Amount` whose number is `tokens[index]`, or null. */
export function readAmount(tokens, index, defaultCurrency) {
  const number = readValue(tokens, index);
  if (!number) {
    return null;
  }
  const prefix = readPrefix(tokens, index);
  const spokenCents = readSpokenCents(tokens, number.endIndex);
  const suffixIndex = number.endIndex + (spokenCents?.length ?? 0);
  const suffix = readSuffix(tokens, suffixIndex);
  const suffixEnd = suffixIndex + (suffix?.length ?? 0);
  const trailingCents = suffix && readTrailingCents(tokens, suffixEnd);
  const cents = spokenCents ?? trailingCents;
  const { unit, code } = suffix ?? prefix ?? number;
  return {
    startIndex: index - (prefix?.length ?? 0),
    endIndex: suffixEnd + (trailingCents?.length ?? 0),
    amountMinor: convertToMinorUnits(number.value, unit) + (cents?.count ?? 0),
    currency: code ?? getCurrencyCode(unit, defaultCurrency),
    unit,
    hasCents: Boolean(cents) || TWO_DECIMALS.test(tokens[index].word),
  };
}

/** Whether `amount` is certainly money. Pounds are also a weight, so they do not count. */
export function hasCurrency({ unit }) {
  return unit !== undefined && !unit.startsWith('pound');
}

/** Whether `amount` is a small whole number, as in "got 3" or "paid for 4". */
export function isLikelyCount({ unit, hasCents, amountMinor }) {
  return !unit && !hasCents && amountMinor < 10 * MINOR_UNITS_PER_MAJOR_UNIT;
}
