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
