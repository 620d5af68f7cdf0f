import { getDueTimes } from '../../../../test/helpers/parsing';

// Every note is captured on Wednesday 2027-01-13 at 10:00.

test.each([
  ['vet at 3', '2027-01-13 15:00'],
  ['vet at about three', '2027-01-13 15:00'],
  ['vet at seven oh five', '2027-01-13 19:05'],
  ['vet at 530', '2027-01-13 17:30'],
  ['vet tomorrow at 15', '2027-01-14 15:00'],
])('an hour after "at": %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['be there by 5', '2027-01-13 17:00'],
  ['vet moved to 4', '2027-01-13 16:00'],
  ['set an alarm for six thirty', '2027-01-13 18:30'],
])('an hour after another preposition: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['jog 6 in the morning', '2027-01-14 06:00'],
  ['film 9 tonight', '2027-01-13 21:00'],
  ['back 8 this evening', '2027-01-13 20:00'],
])('an hour before a part of the day: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['soccer sat 10', '2027-01-16 10:00'],
  ['Vet, Friday, 4.', '2027-01-15 16:00'],
  ['mtg thurs 2.30', '2027-01-14 14:30'],
])('an hour after a day: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  ['table for 4 tonight', '2027-01-13 20:00'],
  ['do problems 1-10 tomorrow', '2027-01-14 09:00'],
  ['chapter 5 by Monday', '2027-01-18 09:00'],
])('a count beside a day is not its hour: %j', (text, expected) => {
  expect(getDueTimes(text)).toEqual([expected]);
});

test.each([
  'bake at 350',
  'look at 3 apartments',
  'gas is at 3.45 a gallon',
  'the rug is 8 by 10',
  'won by 3',
  'at one point we should repaint',
  'lunch at Five Guys',
  'meet at 9 Elm Road',
])('a quantity or a name is no hour: %j', text => {
  expect(getDueTimes(text)).toEqual([]);
});
