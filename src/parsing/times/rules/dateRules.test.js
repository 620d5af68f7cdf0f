import { getDueTimes } from '../../../../test/helpers/parsing';

// Every note is captured on Wednesday 2027-01-13 at 10:00.

test.each([
  ['recital April 9th', '2027-04-09 09:00'],
  ['recital Oct. 2', '2027-10-02 09:00'],
  ['recital May twenty-first', '2027-05-21 09:00'],
  ['recital March 4-6', '2027-03-04 09:00'],
  ['recital January 12, 2028', '2028-01-12 09:00'],
  ['recital June 5 twenty twenty nine', '2029-06-05 09:00'],
])('a month and then a day: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['recital 3 September', '2027-09-03 09:00'],
  ['recital on the second of August', '2027-08-02 09:00'],
  ['away from 4 to 22 March', '2027-03-04 09:00'],
  ['room 4 March 3rd', '2027-03-03 09:00'],
])('a day and then a month: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['recital on the 20th', '2027-01-20 09:00'],
  ['rent due 1st', '2027-02-01 09:00'],
  ['recital Friday the 22nd', '2027-01-22 09:00'],
  ['recital on the fifth of next month', '2027-02-05 09:00'],
])('a day of the month: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['recital on 3/4', '2027-03-04 09:00'],
  ['recital 2/15', '2027-02-15 09:00'],
  ['recital 21/04/2027', '2027-04-21 09:00'],
  ['recital 2027-08-12', '2027-08-12 09:00'],
])('a numeric date: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['call Gran on Christmas Eve', '2027-12-24 09:00'],
  ['costume by Halloween', '2027-10-31 09:00'],
])('a holiday: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  'ask June 3 questions',
  'the first may be wrong',
  'her office is on the 3rd floor',
  'the second is better',
  'add 1/2 cup',
  'rated 8/10',
  'use a 3/16 bit',
  'open 24/7',
  'start the Christmas cards',
  'recital on February 30',
])('a name, a rank or a fraction is no date: %j', text => {
  expect(getDueTimes(text)).toEqual([]);
});

test('a day-first region reads 3/4 as 3 April', () => {
  expect(getDueTimes('recital on 3/4', { isDayFirst: true })).toEqual([
    '2027-04-03 09:00',
  ]);
});
