import { createServerModeServices } from '../../../test/helpers/createServerModeServices';
import {
  captureAndOrganize,
  correctFirstUtterance,
} from '../../../test/helpers/notes';

async function createOrganizedNote(text, resultFields) {
  const { services, organizer } = await createServerModeServices({
    now: '2027-01-13T10:00',
  });
  organizer.overrideResult(() => resultFields);
  return { services, note: await captureAndOrganize(services, text) };
}

describe('an amount that only the organizer found', () => {
  const createTipNote = (text = 'Slipped the porter 50 on floor 3') =>
    createOrganizedNote(text, {
      money: [{ amount: 50, sign: -1, label: 'Tip' }],
    });

  test.each([
    [
      'follows its number',
      'Slipped the porter 15 on floor 3',
      [{ amountMinor: 1500, label: 'Tip' }],
    ],
    [
      'ignores another number',
      'Slipped the porter 50 on floor 4',
      [{ amountMinor: 5000 }],
    ],
    ['goes with its number', 'Thanked the porter on floor 3', []],
    [
      'counts once when the parser finds it',
      'Paid the porter $15 on floor 3',
      [{ amountMinor: 1500 }],
    ],
    [
      'stays beside another that the parser finds',
      'Slipped the porter 50 on floor 3. Paid $9 for coffee',
      [{ amountMinor: 5000 }, { amountMinor: 900 }],
    ],
  ])('%s: "%s"', async (_description, correctedText, expectedEntries) => {
    const { services, note } = await createTipNote();

    const { moneyEntries } = await correctFirstUtterance(
      services,
      note,
      correctedText,
    );

    expect(moneyEntries).toMatchObject(expectedEntries);
  });

  test('with no number in the text, it is replaced by one that the parser finds', async () => {
    const { services, note } = await createTipNote('Tipped him a Grant');

    const { moneyEntries } = await correctFirstUtterance(
      services,
      note,
      'Tipped him $20',
    );

    expect(moneyEntries).toMatchObject([{ amountMinor: 2000 }]);
  });
});

test.each([
  ['Roses for our day', '2027-02-14T09:00'],
  ['Flowers tomorrow at 3pm', '2027-01-14T15:00'],
])(
  'after the correction "%s", the organizer’s reminder leaves %s',
  async (correctedText, expectedTime) => {
    const { services, note } = await createOrganizedNote(
      'Flowers for our day',
      { reminderAt: '2027-02-14T09:00' },
    );

    const { reminders } = await correctFirstUtterance(
      services,
      note,
      correctedText,
    );

    expect(reminders).toMatchObject([{ dueAt: Date.parse(expectedTime) }]);
  },
);

test('the organizer’s place goes when the text no longer names it', async () => {
  const { services, note } = await createOrganizedNote(
    'try that dishoom curry',
    { places: ['Dishoom'] },
  );

  const { entities } = await correctFirstUtterance(
    services,
    note,
    'try that fish curry',
  );

  expect(entities).toEqual([]);
});
