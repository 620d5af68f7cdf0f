import { createServerModeServices } from '../../../test/helpers/createServerModeServices';
import { captureAndOrganize } from '../../../test/helpers/notes';

async function organizeWith(text, resultFields) {
  const { services, organizer } = await createServerModeServices({
    now: '2027-01-13T10:00',
  });
  organizer.overrideResult(() => resultFields);
  return captureAndOrganize(services, text);
}

test('an amount found by both is one entry with the organizer’s sign and label', async () => {
  const note = await organizeWith('taxi, 45', {
    money: [{ amount: 45, sign: 1, label: 'Fare earned' }],
  });

  expect(note.moneyEntries).toMatchObject([
    { amountMinor: 4500, sign: 1, label: 'Fare earned' },
  ]);
});

test('an amount found only by the organizer is added in the default currency', async () => {
  const note = await organizeWith('Tipped him a Jackson', {
    money: [{ amount: 20, sign: -1, label: 'Tip' }],
  });

  expect(note.moneyEntries).toMatchObject([
    { amountMinor: 2000, currency: 'USD' },
  ]);
});

test('an amount found only by the organizer has the currency that the text gives it', async () => {
  const note = await organizeWith('The porter wanted €20', {
    money: [{ amount: 20, sign: -1, label: 'Tip' }],
  });

  expect(note.moneyEntries).toMatchObject([
    { sourceIndex: null, currency: 'EUR' },
  ]);
});

test.each([
  [
    'another reading of the parser’s amount',
    'coffee 12,50 euros',
    [1250],
    [1250],
  ],
  ['a second copy of an amount', 'taxi, 45', [45, 45], [4500]],
  [
    'a sum of the parser’s amounts',
    'Paid $4 for coffee and $3 for cake',
    [4, 3, 7],
    [400, 300],
  ],
  [
    'part of an amount that is out of range',
    'Paid $20 million for the yacht',
    [20],
    [],
  ],
])(
  '%s adds no entry',
  async (_description, text, amounts, expectedAmountsMinor) => {
    const money = amounts.map(amount => ({ amount, sign: -1, label: 'Paid' }));

    const { moneyEntries } = await organizeWith(text, { money });

    expect(moneyEntries.map(entry => entry.amountMinor)).toEqual(
      expectedAmountsMinor,
    );
  },
);

test('a written amount that the parser passed over is added beside the parser’s', async () => {
  const note = await organizeWith(
    'Paid $45 for the taxi. The porter wanted 5',
    {
      money: [
        { amount: 45, sign: -1, label: 'Taxi' },
        { amount: 5, sign: -1, label: 'Tip' },
      ],
    },
  );

  expect(note.moneyEntries).toMatchObject([
    { amountMinor: 4500 },
    { amountMinor: 500 },
  ]);
});

test('an amount with no label is labelled by its sign', async () => {
  const note = await organizeWith('He slipped me a Jackson', {
    money: [{ amount: 20, sign: 1, label: '' }],
  });

  expect(note.moneyEntries).toMatchObject([{ label: 'Income' }]);
});

test.each([0, -5, 10_000_001])('the amount %d makes no entry', async amount => {
  const note = await organizeWith('Something', {
    money: [{ amount, sign: -1, label: 'Wrong' }],
  });

  expect(note.moneyEntries).toEqual([]);
});

test('reminderAt is used when the parser found no time', async () => {
  const note = await organizeWith('Flowers for our day', {
    reminderAt: '2027-02-14T09:00',
  });

  expect(note.reminders).toMatchObject([
    { dueAt: Date.parse('2027-02-14T09:00') },
  ]);
});

test('reminderAt is ignored when the parser found a time', async () => {
  const note = await organizeWith('Dentist tomorrow at 3pm', {
    reminderAt: '2027-02-14T09:00',
  });

  expect(note.reminders).toMatchObject([
    { dueAt: Date.parse('2027-01-14T15:00') },
  ]);
});

test.each(['2027-01-12T09:00', '2027-11-31T09:00', 'soon'])(
  'reminderAt "%s" sets no reminder',
  async reminderAt => {
    expect((await organizeWith('Something', { reminderAt })).reminders).toEqual(
      [],
    );
  },
);

test('only places that the text names are added', async () => {
  const note = await organizeWith('try that dishoom curry', {
    places: ['Dishoom', 'Atlantis'],
  });

  expect(note.entities).toMatchObject([
    { type: 'place', raw: 'dishoom', value: 'Dishoom' },
  ]);
});

describe('a retry after the user filled in what the parser missed', () => {
  async function retryAfterEdit(editNote, resultFields) {
    const { services, organizer } = await createServerModeServices({
      now: '2027-01-13T10:00',
    });
    organizer.setFailure('serverError');
    const { id } = await captureAndOrganize(
      services,
      'Flowers for our day, a Jackson',
    );
    await editNote(services, id);
    organizer.setFailure(null);
    organizer.overrideResult(() => resultFields);
    await services.organizing.retryFailedNotes();
    return services.notes.getNote(id);
  }

  test('adds no second amount', async () => {
    const entry = {
      amountMinor: 2000,
      sign: -1,
      currency: 'USD',
      label: 'Mine',
      at: 0,
    };

    const note = await retryAfterEdit(
      ({ money }, noteId) => money.addEntry(noteId, entry),
      {
        money: [{ amount: 20, sign: -1, label: 'Flowers' }],
      },
    );

    expect(note.moneyEntries).toMatchObject([{ label: 'Mine' }]);
  });

  test('adds no second reminder', async () => {
    const dueAt = Date.parse('2027-02-13T17:00');

    const note = await retryAfterEdit(
      ({ reminders }, noteId) => reminders.addReminder(noteId, { dueAt }),
      {
        reminderAt: '2027-02-14T09:00',
      },
    );

    expect(note.reminders).toMatchObject([{ dueAt }]);
  });
});
