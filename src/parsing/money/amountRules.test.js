import { getSignedAmounts } from '../../../test/helpers/parsing';

test.each([
  ['bought 3 shirts for 60', [-60]],
  ['spent 2 hours and $40 at the arcade', [-40]],
  ['paid invoice 1042, $300', [-300]],
  ['paid $20 instead of $30', [-20]],
  ['the jacket was $80 but I paid $60', [-60]],
])('the price is told from other numbers: %j', (text, expected) => {
  expect(getSignedAmounts(text)).toEqual(expected);
});

test.each([
  'gift ideas under $50',
  'gym $15 a month',
  'got $10 off',
  '50 dollars in euros',
  'sent the invoice for 1,200',
  'billed the client 400',
])('a price or an invoice is not a payment: %j', text => {
  expect(getSignedAmounts(text)).toEqual([]);
});

test("a transfer to the user's own account makes no entry", () => {
  expect(getSignedAmounts('transferred 900 to savings')).toEqual([]);
});
