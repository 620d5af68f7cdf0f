import { getDueTimes } from '../../../../test/helpers/parsing';

// Every note is captured on Wednesday 2027-01-13 at 10:00.

test.each([
  ['out 4pm till 5pm tomorrow', '2027-01-14 16:00'],
  ['away Feb 10 through Feb 14', '2027-02-10 09:00'],
  ['delivery between Monday and Thursday', '2027-01-18 09:00'],
])('the end of a range sets no reminder: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['vet moved from 3 to 4', '2027-01-13 16:00'],
  ['vet moved from Thursday to Friday', '2027-01-15 09:00'],
  ["tomorrow's vet moved to 4pm", '2027-01-14 16:00'],
])('only the new time of a move counts: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['vet at 3, no wait, at 4', '2027-01-13 16:00'],
  ['vet tomorrow at 8, no wait, 8.30', '2027-01-14 08:30'],
  ['vet on Thursday, sorry, Friday at 2', '2027-01-15 14:00'],
  ['vet tomorrow at 3, make that 4', '2027-01-14 16:00'],
])('only the correction counts: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['vet Friday instead of Thursday', '2027-01-15 09:00'],
  ['not Thursday, Friday', '2027-01-15 09:00'],
])('a negated time sets no reminder: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});
