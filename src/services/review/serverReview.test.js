import { createServerModeServices } from '../../../test/helpers/createServerModeServices';
import { captureAndOrganize } from '../../../test/helpers/notes';
import { captureAt, LAST_WEEK, THIS_WEEK } from '../../../test/helpers/review';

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
    focus: 'Your one note of the week went to Expenses. You were on the move.',
    spending: 'You spent $45.00, all of it on “Taxi”. Rides add up.',
    nextStep: 'Claim the taxi back.',
  });
});

test.each([
  ['states a figure', 'That makes $54.'],
  ['is empty', ''],
  ['is a placeholder', 'None.'],
  ['was cut at the length limit', 'and so on '.repeat(20)],
])('a remark that %s leaves the phone’s text', async (_description, remark) => {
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
});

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

  await expect(services.review.generateReview(THIS_WEEK)).rejects.toMatchObject(
    { code: 'refused' },
  );

  expect((await services.review.getOverview(THIS_WEEK)).review).toEqual(review);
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
