import { getSignedAmounts } from '../../../test/helpers/parsing';

test.each([
  ['tipped the driver five', [-5]],
  ['the plumber charged me 180', [-180]],
  ['lent Ana 40', [-40]],
  ['the bill came to 86.40', [-86.4]],
  ['lunch cost 14', [-14]],
  ['put $30 of diesel in', [-30]],
  ['there is a $3 fee on my statement', [-3]],
])('a verb of paying makes an expense: %j', (text, expected) => {
  expect(getSignedAmounts(text)).toEqual(expected);
});

test.each([
  ['earned 350 from the shoot', [350]],
  ['sold the bike for 150', [150]],
  ['Ana paid me back 50', [50]],
  ['the client paid 500', [500]],
  ['Mom sent 100', [100]],
])('money paid to the user is income: %j', (text, expected) => {
  expect(getSignedAmounts(text)).toEqual(expected);
});

test.each([
  'the sofa is $499',
  'got a quote for $650',
  'I owe Ana $50',
  'buy a gift for $30',
  'need to pay 60 for water',
  'rent 950, due Friday',
  'flights cost about $400',
])('a quoted, planned or owed amount makes no entry: %j', text => {
  expect(getSignedAmounts(text)).toEqual([]);
});

test.each([
  "haven't paid the $60 fine",
  'almost bought a $90 jacket',
  "I'll get paid 900",
  'if I spent $10',
])('a payment that did not happen makes no entry: %j', text => {
  expect(getSignedAmounts(text)).toEqual([]);
});

test.each(['Venmo Jen 20 for the gift', 'Claim the hotel, 304 euros'])(
  'the instruction %j makes no entry',
  text => {
    expect(getSignedAmounts(text)).toEqual([]);
  },
);
