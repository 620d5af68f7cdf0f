import { MINOR_UNITS_PER_MAJOR_UNIT } from '../../constants/limits';
import { memoize } from '../memoize';

const SIGN_SYMBOLS = { 1: '+', 0: '', '-1': '−' };

export function createNumberFormatter(languageTag) {
  const numberFormat = new Intl.NumberFormat(languageTag);
  const getCurrencyFormat = memoize(
    currency =>
      new Intl.NumberFormat(languageTag, { style: 'currency', currency }),
  );

  /** "$45.00", without a sign. */
  function formatMoney(amountMinor, currency) {
    return getCurrencyFormat(currency).format(
      Math.abs(amountMinor) / MINOR_UNITS_PER_MAJOR_UNIT,
    );
  }

  /** "+$45.00" or "−$45.00". Hermes on iOS has no `signDisplay`. */
  function formatSignedMoney(signedAmountMinor, currency) {
    return (
      SIGN_SYMBOLS[Math.sign(signedAmountMinor)] +
      formatMoney(signedAmountMinor, currency)
    );
  }

  return {
    decimalSeparator: numberFormat.format(0.5).includes(',') ? ',' : '.',
    formatNumber: number => numberFormat.format(number),
    formatMoney,
    formatSignedMoney,
  };
}
