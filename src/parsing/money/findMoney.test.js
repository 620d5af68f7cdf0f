import {
  formatTime,
  getSignedAmounts,
  parseText,
} from '../../../test/helpers/parsing';

test.each([
  ['spent 20 on lunch and 5 on coffee', [-20, -5]],
  ['earned 300, groceries 70', [300, -70]],
  ['lunch 12 coffee 4', [-12, -4]],
  ['coffee 4\nscone 3', [-4, -3]],
])('each amount in a note is an entry: %j', (text, expected) => {
  expect(getSignedAmounts(text)).toEqual(expected);
});

test('an amount dictated as its own sentence belongs to the previous one', () => {
  expect(parseText('Paid the sitter. 60 dollars.').money).toMatchObject([
    { amountMinor: 6000, label: 'Sitter' },
  ]);
});

test.each([
  ['taxi 20', '2027-01-13 10:00'],
  ['taxi 20 today', '2027-01-13 10:00'],
  ['taxi 20 yesterday', '2027-01-12 09:00'],
  ['paid 20 for gas on Monday', '2027-01-11 09:00'],
  ['paid 20 for gas at 9', '2027-01-13 09:00'],
  ['paid 20 for gas at 11', '2027-01-12 23:00'],
])('an entry takes the spoken date: %j', (text, expected) => {
  expect(parseText(text).money.map(({ at }) => formatTime(at))).toEqual([
    expected,
  ]);
});

test('the date of an entry is not flagged as a past time', () => {
  expect(parseText('paid 40 yesterday').pastTimes).toEqual([]);
});

test('a ledger line with a date still ahead is a plan', () => {
  expect(parseText('gym fee 40 on Monday').money).toEqual([]);
});

test.each([
  ['paid 20 million dollars', '20 million dollars'],
  ['paid $0.005', '$0.005'],
])('an amount out of range is reported instead of entered: %j', (text, raw) => {
  expect(parseText(text)).toMatchObject({
    money: [],
    outOfRangeAmounts: [{ raw }],
  });
});

test.each([
  ['paid $0.01', [-0.01]],
  ['paid $10,000,000', [-10000000]],
])('the limits of the range are entered: %j', (text, expected) => {
  expect(getSignedAmounts(text)).toEqual(expected);
});
