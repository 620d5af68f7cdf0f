import { getDueTimes } from '../../../../test/helpers/parsing';

// Every note is captured on Wednesday 2027-01-13 at 10:00.

test.each([
  ['vet 3pm', '2027-01-13 15:00'],
  ['vet six forty p.m.', '2027-01-13 18:40'],
  ['vet 11.45am', '2027-01-13 11:45'],
  ['vet 340pm', '2027-01-13 15:40'],
  ['vet 12 am', '2027-01-14 00:00'],
  ['vet at 6p', '2027-01-13 18:00'],
  ['vet March 3 10 am', '2027-03-03 10:00'],
])('a clock time with am or pm: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ["vet four o'clock", '2027-01-13 16:00'],
  ['vet 5ish', '2027-01-13 17:00'],
])('a full hour: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['vet 14:30', '2027-01-13 14:30'],
  ['vet at 06:30', '2027-01-14 06:30'],
  ['vet at 1800 hours', '2027-01-13 18:00'],
  ['vet at 18h30', '2027-01-13 18:30'],
])('a 24-hour time: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['vet at noon', '2027-01-13 12:00'],
  ['bid by midnight', '2027-01-14 00:00'],
  ['send the deck by EOD', '2027-01-13 17:00'],
  ['send the deck by the end of the day', '2027-01-13 17:00'],
])('a named hour: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['leave at twenty past two', '2027-01-13 14:20'],
  ['leave at ten to five', '2027-01-13 16:50'],
  ['leave at a quarter to one', '2027-01-13 12:45'],
  ['leave tomorrow at quarter to seven', '2027-01-14 06:45'],
  ['leave at half seven', '2027-01-13 19:30'],
])('minutes from an hour: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['workshop 3-5pm', '2027-01-13 15:00'],
  ['workshop 11 to 1pm', '2027-01-13 11:00'],
  ['call between 2 and 4', '2027-01-13 14:00'],
  ['plumber tomorrow 2-4', '2027-01-14 14:00'],
])('a clock range means its start: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  'read John 3:16',
  'a mile in 7:45',
  'seat 6a',
  'buy a midnight snack',
  'at the end of the day it works',
  'feeds five to eight people',
  'on a scale from 1 to 10',
])('a number that only looks like a clock time: %j', text => {
  expect(getDueTimes(text)).toEqual([]);
});
