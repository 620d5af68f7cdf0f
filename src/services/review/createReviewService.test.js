import { createServerModeServices } from '../../../test/helpers/createServerModeServices';
import {
  createTestServices,
  restartServices,
} from '../../../test/helpers/createTestServices';
import { captureAndOrganize, createNote } from '../../../test/helpers/notes';
import { getReviewRange } from './reviewRange';

const getWeek = offset =>
  getReviewRange({
    period: 'week',
    offset,
    now: Date.parse('2027-01-13T10:00'),
    weekStartsOn: 0,
  });

/** Sunday 10 to Saturday 16 January. */
const THIS_WEEK = getWeek(0);
const LAST_WEEK = getWeek(-1);

async function captureAt(services, time, text) {
  const now = services.clock.now();
  services.clock.setTime(time);
  const note = await captureAndOrganize(services, text);
  services.clock.setTime(now);
  return note;
}

async function getFigures(services, range) {
  return (await services.review.getOverview(range)).figures;
}

describe('figures', () => {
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
    await captureAt(
      services,
      '2027-01-10T09:00',
      'Spent $30 on lunch yesterday',
    );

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
      await captureAt(
        services,
        '2027-01-11T09:00',
        'Call the plumber tomorrow',
      );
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
});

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

  test('a review is due until it is generated', async () => {
    const services = await createServicesWithWeek();
    expect(await services.review.isReviewDue(LAST_WEEK)).toBe(true);

    await services.review.generateReview(LAST_WEEK);

    expect(await services.review.isReviewDue(LAST_WEEK)).toBe(false);
  });

  test('no review is due for a period with no notes', async () => {
    const services = await createServicesWithWeek();

    expect(await services.review.isReviewDue(getWeek(-2))).toBe(false);
  });
});

describe('in Server mode', () => {
  async function generateWithRemarks(remarks) {
    const { services, organizer } = await createServerModeServices();
    await captureAndOrganize(services, 'taxi, 45');
    organizer.overrideResult(() => remarks);
    return services.review.generateReview(THIS_WEEK);
  }

  test('the server’s remarks follow the phone’s figures', async () => {
    const review = await generateWithRemarks({
      focus: 'You were on the move.',
      spending: 'Rides add up',
      nextStep: 'Claim the taxi back.',
    });

    expect(review).toMatchObject({
      focus:
        'Your one note of the week went to Expenses. You were on the move.',
      spending: 'You spent $45.00, all of it on “Taxi”. Rides add up.',
      nextStep: 'Claim the taxi back.',
    });
  });

  test.each([
    ['states a figure', 'That makes $54.'],
    ['is empty', ''],
    ['is a placeholder', 'None.'],
    ['was cut at the length limit', 'and so on '.repeat(20)],
  ])(
    'a remark that %s leaves the phone’s text',
    async (_description, remark) => {
      const review = await generateWithRemarks({
        focus: remark,
        spending: remark,
        nextStep: remark,
      });

      expect(review).toMatchObject({
        focus: 'Your one note of the week went to Expenses: “Taxi”.',
        spending: 'You spent $45.00, all of it on “Taxi”.',
        nextStep: 'Open “Taxi” and add what comes next.',
      });
    },
  );

  test('a remark about overdue notes is dropped when there are none', async () => {
    const review = await generateWithRemarks({ overdue: 'The rent is late.' });

    expect(review.overdue).toBe('Nothing is overdue. You’re up to date.');
  });

  test('each note is sent with its present due state', async () => {
    const { services, organizer } = await createServerModeServices();
    await captureAt(services, '2027-01-09T08:00', 'A quiet morning walk');
    await captureAt(services, '2027-01-09T09:00', 'Buy cat food');
    await captureAt(services, '2027-01-09T10:00', 'Call the plumber tomorrow');
    await captureAt(services, '2027-01-09T11:00', 'Fill the tank on Friday');
    const doneNote = await captureAt(services, '2027-01-09T12:00', 'Call Mom');
    await services.notes.setNoteDone(doneNote.id, true);

    await services.review.generateReview(LAST_WEEK);

    const { notes } = organizer.calls.at(-1).digest;
    expect(notes.map(note => note.dueState)).toEqual([
      'done',
      'upcoming',
      'overdue',
      'open',
      'none',
    ]);
  });

  test('a failure keeps the earlier review', async () => {
    const { services, organizer } = await createServerModeServices();
    await captureAndOrganize(services, 'taxi, 45');
    const review = await services.review.generateReview(THIS_WEEK);
    organizer.setFailure('refused');

    await expect(
      services.review.generateReview(THIS_WEEK),
    ).rejects.toMatchObject({ code: 'refused' });

    expect((await services.review.getOverview(THIS_WEEK)).review).toEqual(
      review,
    );
  });

  test.each([
    [
      'AI is switched off',
      services => services.settings.update({ aiEnabled: false }),
    ],
    [
      'the last note is deleted',
      (services, note) => services.notes.deleteNote(note.id),
    ],
  ])(
    'nothing is stored when %s during the request',
    async (_description, interruptRequest) => {
      const { services, organizer } = await createServerModeServices();
      const note = await captureAndOrganize(services, 'taxi, 45');
      organizer.overrideResult(() => interruptRequest(services, note));

      await expect(services.review.generateReview(THIS_WEEK)).rejects.toThrow();

      expect((await services.review.getOverview(THIS_WEEK)).review).toBeNull();
    },
  );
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
