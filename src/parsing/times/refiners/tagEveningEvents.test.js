import { getDueTimes } from '../../../../test/helpers/parsing';

// Every note is captured on Wednesday 2027-01-13 at 10:00.

test.each([
  ['dinner Friday at 7', '2027-01-15 19:00'],
  ['drinks with Tom tomorrow at 10', '2027-01-14 22:00'],
  ['pub quiz Tuesday at half seven', '2027-01-19 19:30'],
  ['tomorrow at 8, poker at the club', '2027-01-14 20:00'],
  ['grab dinner with Ana on Friday at 8', '2027-01-15 20:00'],
  ['book a table for Friday at 7.30', '2027-01-15 19:30'],
  ['The concert is on Friday. It starts at 8.', '2027-01-15 20:00'],
])('the hour of an evening event is pm: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['buy drinks tomorrow at 9', '2027-01-14 09:00'],
  ['call the restaurant tomorrow at 9', '2027-01-14 09:00'],
  ['table for breakfast tomorrow at 9', '2027-01-14 09:00'],
  ['concert tickets go on sale Friday at 10', '2027-01-15 10:00'],
  ["Liam's party Saturday at 10", '2027-01-16 10:00'],
])('the hour of another task or occasion stays am: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test('an evening event makes only its own hour pm', () => {
  expect(getDueTimes('gym tomorrow at 7, dinner at 8')).toEqual([
    '2027-01-14 07:00',
    '2027-01-14 20:00',
  ]);
});

test('an evening event with no time is at the default hour', () => {
  expect(getDueTimes('dinner on Friday')).toEqual(['2027-01-15 09:00']);
});
