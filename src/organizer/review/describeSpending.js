import { capitalizeFirstLetter } from '../../utils/text';
import { joinWithAnd, quoteText } from './phrasing';

/** Labels that an entry gets when nothing says what it was for. */
const GENERIC_LABELS = ['', 'Expense', 'Income'];

/** Amounts in different currencies are listed, never added. */
function formatAmounts(totals, field, formatter) {
  return joinWithAnd(
    totals.map(total => formatter.formatMoney(total[field], total.currency)),
  );
}

/** `largestExpenses` are in the currency of the first of `expenseTotals`. */
function describeExpenses(expenseTotals, [largest, second], formatter) {
  if (expenseTotals.length === 0) {
    return 'You didn’t note any spending.';
  }
  const spent = `You spent ${formatAmounts(expenseTotals, 'expenseMinor', formatter)}`;
  const hasOneCurrency = expenseTotals.length === 1;
  if (
    GENERIC_LABELS.includes(largest.label) ||
    largest.amountMinor === second?.amountMinor
  ) {
    return `${spent}.`;
  }
  if (!second) {
    return hasOneCurrency
      ? `${spent}, all of it on ${quoteText(largest.label)}.`
      : `${spent}.`;
  }
  const [{ currency }] = expenseTotals;
  const part = hasOneCurrency
    ? 'the largest part'
    : `the largest part in ${currency}`;
  return `${spent}. ${capitalizeFirstLetter(largest.label)} took ${part}, at ${formatter.formatMoney(largest.amountMinor, currency)}.`;
}

export function describeSpending({ moneyTotals, largestExpenses }, formatter) {
  const expenseTotals = moneyTotals.filter(total => total.expenseMinor > 0);
  const incomeTotals = moneyTotals.filter(total => total.incomeMinor > 0);
  const expenses = describeExpenses(expenseTotals, largestExpenses, formatter);
  return incomeTotals.length > 0
    ? `${expenses} You received ${formatAmounts(incomeTotals, 'incomeMinor', formatter)}.`
    : expenses;
}
