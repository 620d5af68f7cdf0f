import { getSignedAmounts } from '../../../test/helpers/parsing';

test.each([
  ['Klaus paid 500 euros for the logo', [500]],
  ['Harbour Books paid £1,750', [1750]],
  ['Priya paid the 50% deposit, £1,200', [1200]],
  ['Priya paid the rest, 600', [600]],
])("a named payer's payment is income: %j", (text, expected) => {
  expect(getSignedAmounts(text)).toEqual(expected);
});

test.each([
  ['Rent paid 900', [-900]],
  ['Comcast paid, 80', [-80]],
  ['Mike paid the plumber 200', [-200]],
  ['Dad paid 40 for the pizza', [-40]],
])('a paid bill or purchase is an expense: %j', (text, expected) => {
  expect(getSignedAmounts(text)).toEqual(expected);
});
