import { parseText } from '../../../test/helpers/parsing';

test.each([
  ['taxi, 45', ['Taxi']],
  ['gave Ana $30 for the cake', ['Cake']],
  ['um, so I spent like 45 bucks at the pharmacy', ['Pharmacy']],
  ['bought milk, eggs and bread, 14.20', ['Milk, eggs and bread']],
  ['log that I got 300 from my side gig', ['Side gig']],
  ['Noor paid me back $35', ['Noor paid me back']],
  ['Priya paid the rest, 600', ['Priya paid the rest']],
  ['got 850 euros from Klaus', ['From Klaus']],
  ['Mike paid the plumber 200', ['Plumber']],
  ['bought an iPad for $300 yesterday', ['iPad']],
])('the label says what the money was for: %j', (text, expected) => {
  expect(parseText(text).money.map(entry => entry.label)).toEqual(expected);
});

test.each([
  ['paid 40', ['Expense']],
  ['earned 40', ['Income']],
])('an entry with no topic is labelled by its sign: %j', (text, expected) => {
  expect(parseText(text).money.map(entry => entry.label)).toEqual(expected);
});

test('a label is at most 40 characters', () => {
  const text =
    'spent 40 on extraordinarily uncomfortable waterproof mountaineering socks';

  expect(parseText(text).money[0].label).toBe(
    'Extraordinarily uncomfortable waterproo…',
  );
});
