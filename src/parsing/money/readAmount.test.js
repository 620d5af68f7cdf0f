import { getSignedAmounts, parseText } from '../../../test/helpers/parsing';

test.each([
  ['paid 2,340.75', [-2340.75]],
  ['paid 2.340,75 €', [-2340.75]],
  ['paid 8,40 euros', [-8.4]],
  ['paid 1 200 euros', [-1200]],
  ['paid 2k', [-2000]],
  ['paid $1.2M', [-1200000]],
  ['paid 85p', [-0.85]],
])('a written amount: %j', (text, expected) => {
  expect(getSignedAmounts(text)).toEqual(expected);
});

test.each([
  ['paid forty-five', [-45]],
  ['paid twelve ninety-nine', [-12.99]],
  ['paid three oh five', [-3.05]],
  ['paid five dollars and ten cents', [-5.1]],
  ['paid five pounds fifty', [-5.5]],
  ['paid a grand', [-1000]],
  ['paid a tenner', [-10]],
])('a spoken amount: %j', (text, expected) => {
  expect(getSignedAmounts(text)).toEqual(expected);
});

test.each([
  ['taxi 20', 'EUR', 'EUR'],
  ['taxi $20', 'CAD', 'CAD'],
  ['taxi 20 dollars', 'EUR', 'USD'],
  ['taxi C$20', 'USD', 'CAD'],
  ['taxi 20 Australian dollars', 'USD', 'AUD'],
  ['taxi twenty quid', 'USD', 'GBP'],
  ['taxi CHF 20', 'USD', 'CHF'],
  ['taxi Rs. 200', 'USD', 'INR'],
])('%j with default currency %s is in %s', (text, currency, expected) => {
  expect(parseText(text, { currency }).money).toMatchObject([
    { currency: expected },
  ]);
});

test('a currency carries over to later amounts in its sentence', () => {
  expect(
    parseText('paid 30 euros for the museum and 12 for lunch').money,
  ).toMatchObject([{ currency: 'EUR' }, { currency: 'EUR' }]);
});
