import { getSignedAmounts } from '../../../test/helpers/parsing';

test.each([
  ['taxi, 45', [-45]],
  ['haircut thirty', [-30]],
  ['12 for parking', [-12]],
  ['Pret 7.80', [-7.8]],
  ['doormat, 9', [-9]],
  ['lightbulbs, 35', [-35]],
])('a label and an amount make a ledger line: %j', (text, expected) => {
  expect(getSignedAmounts(text)).toEqual(expected);
});

test.each([
  'made 12 muffins',
  'spent 20 minutes on hold',
  'bought 2 pounds of cod',
  'booked a table for 6',
  'lunch for 3',
  'eggs, 12',
])('a count is not money: %j', text => {
  expect(getSignedAmounts(text)).toEqual([]);
});

test.each([
  'gate 22',
  'flight 212',
  'Apollo 13',
  'parking level 3',
  'paid taxes for 2026',
])('an identifier is not money: %j', text => {
  expect(getSignedAmounts(text)).toEqual([]);
});

test('the pronoun "one" is not money', () => {
  expect(getSignedAmounts('the heist one on Netflix, the Spanish one')).toEqual(
    [],
  );
});

test.each(['weight, 172.4', 'lost 5 pounds', 'got 95 on the test'])(
  'a measurement is not money: %j',
  text => {
    expect(getSignedAmounts(text)).toEqual([]);
  },
);
