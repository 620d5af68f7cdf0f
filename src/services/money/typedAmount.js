import { MINOR_UNITS_PER_MAJOR_UNIT } from '../../constants/limits';
import { readAmount } from '../../parsing/money/readAmount';
import { tokenizeText } from '../../parsing/tokens/tokenizeText';
import { describeRangeError } from './validateEntry';

const SIGNS_BY_SYMBOL = { '+': 1, '-': -1, '−': -1, '–': -1 };
/** Before the number, on either side of a currency symbol: "-$45" or "$-45". */
const LEADING_SIGN = /^([^\w\s]?)([-+−–])/;
/** The space of "1 250" and the apostrophe of "1'250". */
const DIGIT_GROUP_SEPARATOR = /(\d)[\s'’](?=\d{3}(?!\d))/g;
const BARE_FRACTION = /^([^\w\s.,]?)([.,]\d)/;
const TRAILING_SEPARATOR = /(\d)[.,]$/;
/** One separator with three digits or more after it: "1,250" or "12.345". */
const LONG_FINAL_GROUP = /^\D*\d+([.,])\d{3,}\D*$/;

function normalizeNumber(text) {
  return text
    .replace(LEADING_SIGN, '$1')
    .trim()
    .replace(DIGIT_GROUP_SEPARATOR, '$1')
    .replace(
      BARE_FRACTION,
      (_match, symbol, fraction) => `${symbol}0${fraction}`,
    )
    .replace(TRAILING_SEPARATOR, '$1');
}

function readWholeAmount(text, currency) {
  const tokens = tokenizeText(text);
  return tokens
    .map((_token, index) => readAmount(tokens, index, currency))
    .find(
      amount => amount?.startIndex === 0 && amount.endIndex === tokens.length,
    );
}

/**
 * Reads the text of an amount field: "1,250.50", "12,50", "$45", "-2k".
 *
 * @param {string} input
 * @param {{currency: string, sign: 1|-1}} defaults Apply unless `input` has its own.
 * @param {object} formatter For the region, which decides whether "1.250" has three decimals.
 * @returns {{amountMinor: number, currency: string, sign: 1|-1} | {errorMessage: string}}
 */
export function parseTypedAmount(input, defaults, formatter) {
  const text = normalizeNumber(input.trim());
  if (text === '') {
    return { errorMessage: 'Enter an amount.' };
  }
  if (text.match(LONG_FINAL_GROUP)?.[1] === formatter.decimalSeparator) {
    return { errorMessage: 'An amount can have up to two decimal places.' };
  }
  const amount = readWholeAmount(text, defaults.currency);
  if (!amount) {
    return {
      errorMessage:
        'That isn’t an amount. Enter one number, such as 45 or 12.50.',
    };
  }
  const errorMessage = describeRangeError(amount.amountMinor);
  if (errorMessage) {
    return { errorMessage };
  }
  return {
    amountMinor: amount.amountMinor,
    currency: amount.currency,
    sign:
      SIGNS_BY_SYMBOL[input.trim().match(LEADING_SIGN)?.[2]] ?? defaults.sign,
  };
}

/** The text of an amount field for `amountMinor`: "45" or "12.50". */
export function formatTypedAmount(amountMinor, formatter) {
  return (amountMinor / MINOR_UNITS_PER_MAJOR_UNIT)
    .toFixed(2)
    .replace('.00', '')
    .replace('.', formatter.decimalSeparator);
}
