import {
  createTestServices,
  restartServices,
} from '../../../test/helpers/createTestServices';
import { captureAndOrganize } from '../../../test/helpers/notes';
import {
  captureAt,
  getWeek,
  LAST_WEEK,
  THIS_WEEK,
} from '../../../test/helpers/review';

describe('on this phone', () => {
  async function createServicesWithWeek() {
    // Captured with AI off, so that the week does not depend on how notes are merged.
    const services = await createTestServices({
      settings: { aiEnabled: false },
    });
    const notes = [
      ['work', 'Draft the Q1 budget'],
      ['work', 'Ask Priya about the Q1 budget'],
      ['work', 'Cut travel from the Q1 budget'],
      ['bills', 'Pay the electricity bill', 'Electricity bill tomorrow at 6pm'],
      ['shopping', 'Groceries, $126.40'],
      ['travel', 'Train tickets, $91.10'],
    ];
    for (const [notebookId, title, text = title] of notes) {
      const note = await captureAt(services, '2027-01-08T09:00', text);
      await services.notes.moveNote(note.id, notebookId);
      await services.notes.updateHeading(note.id, { title, summary: '' });
    }
    await services.settings.update({ aiEnabled: true });
    return services;
  }

  test('a review is written from the period’s notes', async () => {
    const services = await createServicesWithWeek();

    expect(await services.review.generateReview(LAST_WEEK)).toMatchObject({
      focus: 'Work led the week with 3 of 6 notes, mostly about the Q1 budget.',
      overdue: 'One thing slipped: the electricity bill, due on Saturday.',
      spending:
        'You spent $217.50. Groceries took the largest part, at $126.40.',
      nextStep: 'Pay the electricity bill before you go back to the Q1 budget.',
    });
  });

  test.each([
    [
      'Call the plumber today at 3pm',
      ({ reminders }, note) => reminders.completeReminder(note.reminders[0].id),
    ],
    [
      'Buy milk, eggs and bread',
      ({ checklists }, note) =>
        Promise.all(
          note.checklistItems.map(({ id }) =>
            checklists.setItemChecked(id, true),
          ),
        ),
    ],
  ])(
    '"%s" is not the next step once it is ticked off',
    async (text, completeRows) => {
      const services = await createTestServices();
      await captureAndOrganize(services, 'Renew the passport');
      await completeRows(services, await captureAndOrganize(services, text));

      const { nextStep } = await services.review.generateReview(THIS_WEEK);

      expect(nextStep).toBe('Renew the passport, or set a reminder for it.');
    },
  );

  test('a review is still there after a restart', async () => {
    const services = await createServicesWithWeek();
    const review = await services.review.generateReview(LAST_WEEK);

    const restartedServices = await restartServices(services);

    expect(
      (await restartedServices.review.getOverview(LAST_WEEK)).review,
    ).toEqual(review);
  });

  test('generating again replaces the review', async () => {
    const services = await createTestServices();
    await captureAndOrganize(services, 'taxi, 45');
    await services.review.generateReview(THIS_WEEK);
    await captureAndOrganize(services, 'Taxi, 10');

    await services.review.generateReview(THIS_WEEK);

    const { review } = await services.review.getOverview(THIS_WEEK);
    expect(review.spending).toBe('You spent $55.00, all of it on “Taxi”.');
  });

  test('a period with no notes cannot be reviewed', async () => {
    const services = await createTestServices();

    await expect(services.review.generateReview(THIS_WEEK)).rejects.toThrow(
      'no notes to review',
    );
  });

  test('a review is due for a period with notes', async () => {
    const services = await createServicesWithWeek();

    expect(await services.review.isReviewDue(LAST_WEEK)).toBe(true);
  });

  test('no review is due once it is generated', async () => {
    const services = await createServicesWithWeek();

    await services.review.generateReview(LAST_WEEK);

    expect(await services.review.isReviewDue(LAST_WEEK)).toBe(false);
  });

  test('no review is due for a period with no notes', async () => {
    const services = await createServicesWithWeek();

    expect(await services.review.isReviewDue(getWeek(-2))).toBe(false);
  });
});

test('shareReview sends the review as a text card', async () => {
  const services = await createTestServices();
  const review = {
    period: 'week',
    dailyCounts: [4, 6, 0, 7, 5, 1, 3],
    focus: 'Work led the week.',
    overdue: 'Nothing is overdue.',
    spending: 'You spent $217.50.',
    nextStep: 'Call the plumber.',
  };

  await services.review.shareReview(review, LAST_WEEK);

  expect(services.deviceLog.listValues('shareText')).toEqual([
    `My week · Jan 3 – 9
▅▇▁█▆▂▄
26 captures

FOCUS
Work led the week.

OVERDUE
Nothing is overdue.

SPENDING
You spent $217.50.

NEXT STEP
Call the plumber.

Shared from Saykeep`,
  ]);
});
