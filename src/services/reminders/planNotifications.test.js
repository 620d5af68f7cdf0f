import { createRepeatRule } from '../../utils/repeatRule';
import { planNotifications } from './planNotifications';

const OPEN_APP = 'Open Saykeep to keep your reminders coming.';

function createOccurrence(title, time, frequency) {
  const dueAt = Date.parse(time);
  const repeatRule = frequency ? createRepeatRule(frequency, dueAt) : null;
  return { reminderId: title, title, summary: '', dueAt, repeatRule };
}

const pills = createOccurrence('Pills', '2027-01-14T08:00', 'daily');
const walk = createOccurrence('Walk', '2027-01-14T18:00', 'daily');
const vet = createOccurrence('Vet', '2027-01-20T09:00');
const passport = createOccurrence('Passport', '2027-09-01T09:00');

const planTitles = (occurrences, slotCount) =>
  planNotifications(occurrences, { slotCount }).map(({ title }) => title);
const planBodies = (occurrences, options) =>
  planNotifications(occurrences, options).map(({ body }) => body);

test('the earliest reminders get the slots', () => {
  expect(planTitles([passport, vet, pills], 2)).toEqual(['Pills', 'Vet']);
});

test('later repeats do not displace a distant reminder', () => {
  expect(planTitles([pills, passport], 3)).toEqual([
    'Pills',
    'Pills',
    'Passport',
  ]);
});

test('repeats share the remaining slots in time order', () => {
  expect(planTitles([walk, pills], 5)).toEqual([
    'Pills',
    'Walk',
    'Pills',
    'Walk',
    'Pills',
  ]);
});

test('a yearly reminder is planned two occurrences ahead', () => {
  const birthday = createOccurrence('Birthday', '2027-03-01T09:00', 'yearly');

  expect(planTitles([birthday], 50)).toEqual(['Birthday', 'Birthday']);
});

test('the body is the summary of the note', () => {
  const occurrence = { ...vet, summary: 'Bring the carrier.' };

  expect(planBodies([occurrence], { slotCount: 1 })).toEqual([
    'Bring the carrier.',
  ]);
});

test.each([
  [
    'the last repeat, not a later reminder',
    [pills, passport],
    3,
    ['Reminder', OPEN_APP, 'Reminder'],
  ],
  ['the last reminder that fits', [vet, passport], 1, [OPEN_APP]],
  ['none when all fit', [vet, passport], 2, ['Reminder', 'Reminder']],
])(
  'a schedule that can run out marks %s',
  (_, occurrences, slotCount, expectedBodies) => {
    expect(planBodies(occurrences, { slotCount, canRunOut: true })).toEqual(
      expectedBodies,
    );
  },
);

test('a schedule that refills on delivery marks nothing', () => {
  expect(planBodies([pills], { slotCount: 2, canRunOut: false })).toEqual([
    'Reminder',
    'Reminder',
  ]);
});
