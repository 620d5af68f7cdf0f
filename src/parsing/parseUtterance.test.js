import { NOW, parseText } from '../../test/helpers/parsing';

test('one note yields each of its parts', () => {
  const text =
    'Paid $40 for the cake. Collect it at 48 Maple Avenue tomorrow at 3, call 555-0109 or see example.com.';

  expect(parseText(text)).toEqual({
    reminders: [
      {
        raw: 'tomorrow at 3',
        dueAt: Date.parse('2027-01-14T15:00'),
        repeat: null,
      },
    ],
    pastTimes: [],
    isReschedule: false,
    isTask: true,
    money: [
      {
        raw: '$40',
        amountMinor: 4000,
        sign: -1,
        currency: 'USD',
        label: 'Cake',
        at: NOW,
      },
    ],
    outOfRangeAmounts: [],
    phones: [{ raw: '555-0109', value: '5550109' }],
    links: [{ raw: 'example.com', value: 'https://example.com' }],
    places: [{ raw: '48 Maple Avenue', value: '48 Maple Avenue' }],
    listItems: [],
  });
});

test.each([
  ['call Ana yesterday at 3', 'yesterday at 3'],
  ['call Ana today at 9am', 'today at 9am'],
  ['call Ana today', 'today'],
  ['vet on March 3, 2026', 'on March 3, 2026'],
  ['vet two days ago', 'two days ago'],
])('a past time is flagged and sets no reminder: %j', (text, raw) => {
  expect(parseText(text)).toMatchObject({
    reminders: [],
    pastTimes: [{ raw }],
  });
});

test('"today" in a remark is not flagged', () => {
  expect(parseText('feeling great today').pastTimes).toEqual([]);
});

test('a time said twice makes one reminder', () => {
  expect(parseText('Vet at 3pm. Yes, 3pm.').reminders).toHaveLength(1);
});

test('a note makes at most 20 reminders', () => {
  const text = Array.from(
    { length: 30 },
    (_value, index) => `Vet March ${index + 1}.`,
  ).join(' ');

  expect(parseText(text).reminders).toHaveLength(20);
});
