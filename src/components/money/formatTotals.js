/** "−$43.50 · +€12.00": each `CurrencyTotal` in its own currency. */
export function formatTotals(totals, { formatSignedMoney }) {
  return totals
    .map(({ totalMinor, currency }) => formatSignedMoney(totalMinor, currency))
    .join(' · ');
}
