import { findSupersededIds } from './supersededRows';

function createReminder(id, dueAt, fields) {
  return {
    id,
    utteranceId: id,
    dueAt,
    originalDueAt: dueAt,
    state: 'scheduled',
    repeatRule: null,
    ...fields,
  };
}

const RESCHEDULE = { isReschedule: true };

test.each([
  [
    'different times are both kept',
    [createReminder('a', 1), createReminder('b', 2)],
    [],
  ],
  [
    'an identical time is kept once',
    [createReminder('a', 1), createReminder('b', 1)],
    ['a'],
  ],
  [
    'a new time replaces the open reminder',
    [createReminder('a', 1), createReminder('b', 2, RESCHEDULE)],
    ['a'],
  ],
  [
    'a new time replaces only the nearest reminder',
    [
      createReminder('a', 10),
      createReminder('b', 50),
      createReminder('c', 12, RESCHEDULE),
    ],
    ['a'],
  ],
  [
    'a single new time leaves a repeating reminder alone',
    [
      createReminder('a', 1, { repeatRule: { frequency: 'daily' } }),
      createReminder('b', 2, RESCHEDULE),
    ],
    [],
  ],
  [
    'a new time leaves a done reminder alone',
    [
      createReminder('a', 1, { state: 'done' }),
      createReminder('b', 2, RESCHEDULE),
    ],
    [],
  ],
  [
    'two new times in one sentence do not replace each other',
    [
      createReminder('a', 1, RESCHEDULE),
      createReminder('b', 2, { ...RESCHEDULE, utteranceId: 'a' }),
    ],
    [],
  ],
])('%s', (title, reminders, expectedIds) => {
  expect(findSupersededIds({ reminders, checklistItems: [] })).toEqual(
    new Set(expectedIds),
  );
});

test('a repeated checklist item is kept once, whatever its case or number', () => {
  const checklistItems = [
    { id: 'a', text: 'Lemons' },
    { id: 'b', text: 'Milk' },
    { id: 'c', text: 'lemon' },
  ];

  expect(findSupersededIds({ reminders: [], checklistItems })).toEqual(
    new Set(['a']),
  );
});
