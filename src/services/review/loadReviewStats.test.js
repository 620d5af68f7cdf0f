import { createTestServices } from '../../../test/helpers/createTestServices';
import { captureAndOrganize, createNote } from '../../../test/helpers/notes';
import { captureAt, LAST_WEEK, THIS_WEEK } from '../../../test/helpers/review';

async function getFigures(services, range) {
  return (await services.review.getOverview(range)).figures;
}

test('captures are counted by local day', async () => {
  const services = await createTestServices();
  await captureAt(services, '2027-01-09T23:59', 'Call the plumber');
  await captureAt(services, '2027-01-10T00:00', 'Buy cat food');
  await captureAt(services, '2027-01-12T23:59', 'Fill up the tank');

  expect((await getFigures(services, THIS_WEEK)).dailyCounts).toEqual([
    1, 0, 1, 0, 0, 0, 0,
  ]);
});

test('a merged note is one note and two captures', async () => {
  const services = await createTestServices();
  await createNote(services, ['Buy cat food', 'The salmon one']);

  expect(await getFigures(services, THIS_WEEK)).toMatchObject({
    noteCount: 1,
    dailyCounts: [0, 0, 0, 2, 0, 0, 0],
  });
});

test('an amount belongs to the week of its spoken date', async () => {
  const services = await createTestServices();
  await captureAt(services, '2027-01-10T09:00', 'Spent $30 on lunch yesterday');

  expect((await getFigures(services, LAST_WEEK)).moneyTotals).toMatchObject([
    { expenseMinor: 3000 },
  ]);
});

test('the default currency is listed first', async () => {
  const services = await createTestServices();
  await captureAndOrganize(services, 'Museum, €12');
  await captureAndOrganize(services, 'taxi, 45');

  expect((await getFigures(services, THIS_WEEK)).moneyTotals).toMatchObject([
    { currency: 'USD' },
    { currency: 'EUR' },
  ]);
});

test.each([
  ['this week', THIS_WEEK, 2],
  ['last week', LAST_WEEK, 1],
])(
  'overdue in %s is what was due by its end and is still open',
  async (_name, range, expectedCount) => {
    const services = await createTestServices();
    await captureAt(services, '2027-01-05T09:00', 'Pay the rent tomorrow');
    await captureAt(services, '2027-01-11T09:00', 'Call the plumber tomorrow');
    await captureAndOrganize(services, 'Book the dentist tomorrow');
    const doneNote = await captureAt(
      services,
      '2027-01-05T09:00',
      'Water the plants tomorrow',
    );
    await services.notes.setNoteDone(doneNote.id, true);

    expect((await getFigures(services, range)).overdueCount).toBe(
      expectedCount,
    );
  },
);
