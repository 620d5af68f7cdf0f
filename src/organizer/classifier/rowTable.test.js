import { openRowTable, packRowTable } from './rowTable';

const findRow = openRowTable(
  packRowTable(new Map(Object.entries({ pear: '33', apple: '11', fig: '22' }))),
);

test.each([
  ['apple', '11'],
  ['fig', '22'],
  ['pear', '33'],
])('findRow(%j) returns its row', (key, expected) => {
  expect(findRow(key)).toBe(expected);
});

test.each(['', 'figs', 'zebra'])('findRow(%j) returns undefined', key => {
  expect(findRow(key)).toBeUndefined();
});
