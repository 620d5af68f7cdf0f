import { readAmount } from '../../parsing/money/readAmount';
import { tokenizeText } from '../../parsing/tokens/tokenizeText';

/**
 * Reads every number in `text` as an amount, whether or not the parser takes it for a payment.
 *
 * @returns {{amountMinor: number, currency: string}[]} In spoken order.
 */
export function listWrittenAmounts(text, defaultCurrency) {
  const tokens = tokenizeText(text);
  const amounts = [];
  let index = 0;
  while (index < tokens.length) {
    const amount = readAmount(tokens, index, defaultCurrency);
    if (amount) {
      amounts.push({
        amountMinor: amount.amountMinor,
        currency: amount.currency,
      });
    }
    index = amount?.endIndex ?? index + 1;
  }
  return amounts;
}
