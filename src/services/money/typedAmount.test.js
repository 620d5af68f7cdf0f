import { createFormatter } from '../../utils/format/createFormatter';
import { formatTypedAmount, parseTypedAmount } from './typedAmount';

const UNITED_STATES = createFormatter({ countryCode: 'US' });
const GERMANY = createFormatter({ countryCode: 'DE' });
const DEFAULTS = { currency: 'USD', sign: -1 };

test.each([
  ['45', 4500],
  [' 45 ', 4500],
  ['45.', 4500],
  ['12.5', 1250],
  ['12,50', 1250],
  ['19.99', 1999],
  ['.5', 50],
  ['$.99', 99],
  ['1,250', 125_000],
  ['1,250.50', 125_050],
  ['1.250,50', 125_050],
  ['1 250,50', 125_050],
  ["1'250.50", 125_050],
  ['$45', 4500],
  ['2k', 200_000],
  ['forty-five', 4500],
  ['0.01', 1],
  ['10,000,000', 1_000_000_000],
])('"%s" is %i minor units', (text, amountMinor) => {
  expect(parseTypedAmount(text, DEFAULTS, UNITED_STATES)).toEqual({
    amountMinor,
    currency: 'USD',
    sign: -1,
  });
});

test.each([
  ['€12', 'USD', 'EUR'],
  ['12,50 €', 'USD', 'EUR'],
  ['30 gbp', 'USD', 'GBP'],
  ['$45', 'CAD', 'CAD'],
])('"%s" with the default %s is in %s', (text, currency, expected) => {
  expect(
    parseTypedAmount(text, { currency, sign: -1 }, UNITED_STATES).currency,
  ).toBe(expected);
});

test.each([
  ['+45', -1, 1],
  ['-45', 1, -1],
  ['−$45.00', 1, -1],
  ['$-45', 1, -1],
])('"%s" replaces the default sign %i with %i', (text, sign, expected) => {
  expect(
    parseTypedAmount(text, { currency: 'USD', sign }, UNITED_STATES).sign,
  ).toBe(expected);
});

test.each([
  ['', 'Enter an amount'],
  ['-', 'Enter an amount'],
  ['lunch', 'isn’t an amount'],
  ['$', 'isn’t an amount'],
  ['45 for lunch', 'isn’t an amount'],
  ['12 50', 'isn’t an amount'],
  ['1.2.3', 'isn’t an amount'],
  ['10-20', 'isn’t an amount'],
  ['1e5', 'isn’t an amount'],
  ['0', 'at least 0.01'],
  ['10,000,000.01', 'up to 10,000,000'],
  ['12.345', 'two decimal places'],
])('"%s" is refused: %s', (text, cause) => {
  expect(parseTypedAmount(text, DEFAULTS, UNITED_STATES)).toEqual({
    errorMessage: expect.stringContaining(cause),
  });
});

test('a period separates thousands where the decimal separator is a comma', () => {
  expect(parseTypedAmount('12.345', DEFAULTS, GERMANY).amountMinor).toBe(
    1_234_500,
  );
});

test.each([
  [4500, '45', UNITED_STATES],
  [125_050, '1250.50', UNITED_STATES],
  [125_050, '1250,50', GERMANY],
])('%i minor units are edited as "%s"', (amountMinor, expected, formatter) => {
  expect(formatTypedAmount(amountMinor, formatter)).toBe(expected);
});
