import { getSignedAmounts } from '../../../test/helpers/parsing';

test.each([
  ['tax refund 820', [820]],
  ['income tax 900', [-900]],
  ['freelance payment, 750', [750]],
  ['car payment, 310', [-310]],
])('with no verb, the head noun gives the sign: %j', (text, expected) => {
  expect(getSignedAmounts(text)).toEqual(expected);
});

test.each([
  ['$50 from Grandma', [50]],
  ['rent from the tenant, 900', [900]],
  ['shoes from Zara, 40', [-40]],
])('money from someone is income: %j', (text, expected) => {
  expect(getSignedAmounts(text)).toEqual(expected);
});

test.each([
  ['got 70 for the desk', [70]],
  ['got a desk for 70', [-70]],
  ['got a $65 parking ticket', [-65]],
  ['made 120 in tips', [120]],
  ['made a payment of $50', [-50]],
])('"got" and "made" go either way: %j', (text, expected) => {
  expect(getSignedAmounts(text)).toEqual(expected);
});
