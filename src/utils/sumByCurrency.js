import { groupBy, sumBy } from './collections';

/**
 * Adds up signed money entries, one total for each currency.
 *
 * @returns {{currency: string, totalMinor: number}[]}
 */
export function sumByCurrency(entries) {
  return [...groupBy(entries, entry => entry.currency)].map(
    ([currency, group]) => ({
      currency,
      totalMinor: sumBy(group, entry => entry.sign * entry.amountMinor),
    }),
  );
}
