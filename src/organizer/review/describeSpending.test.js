import { createFormatter } from '../../utils/format/createFormatter';
import { describeSpending } from './describeSpending';

const formatter = createFormatter({ countryCode: 'US' });

const createTotal = (currency, expenseMinor, incomeMinor = 0) => ({
  currency,
  expenseMinor,
  incomeMinor,
});

test.each([
  [[], {}, 'You didn’t note any spending.'],
  [
    [createTotal('USD', 0, 100_000)],
    {},
    'You didn’t note any spending. You received $1,000.00.',
  ],
  [
    [createTotal('USD', 4500)],
    { Taxi: 4500 },
    'You spent $45.00, all of it on “Taxi”.',
  ],
  [
    [createTotal('USD', 5000)],
    { taxi: 4500, Coffee: 500 },
    'You spent $50.00. Taxi took the largest part, at $45.00.',
  ],
  [
    [createTotal('USD', 5000)],
    { Expense: 4500, Coffee: 500 },
    'You spent $50.00.',
  ],
  [[createTotal('USD', 1000)], { Tea: 500, Coffee: 500 }, 'You spent $10.00.'],
  [
    [createTotal('USD', 4500), createTotal('EUR', 9000)],
    { Taxi: 4500 },
    'You spent $45.00 and €90.00.',
  ],
  [
    [createTotal('USD', 5000), createTotal('EUR', 9000)],
    { Taxi: 4500, Coffee: 500 },
    'You spent $50.00 and €90.00. Taxi took the largest part in USD, at $45.00.',
  ],
])(
  'describes the totals %j with the labels %j',
  (moneyTotals, amountsByLabel, expectedText) => {
    const largestExpenses = Object.entries(amountsByLabel).map(
      ([label, amountMinor]) => ({ label, amountMinor }),
    );

    expect(describeSpending({ moneyTotals, largestExpenses }, formatter)).toBe(
      expectedText,
    );
  },
);
