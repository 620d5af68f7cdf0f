import { screen } from '@testing-library/react-native';
import { createServerModeServices } from '../../../test/helpers/createServerModeServices';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { captureAndOrganize, createNote } from '../../../test/helpers/notes';
import { pressControl, renderApp } from '../../../test/helpers/renderApp';

const DUE_TAB_LABEL = 'Review, ready to generate';

async function openReview(services) {
  await renderApp(services);
  await pressControl(/^Review/);
}

async function createServicesWithNoteLastWeek(settings) {
  const services = await createTestServices({
    now: '2027-01-06T10:00',
    settings,
  });
  await captureAndOrganize(services, 'taxi, 45');
  services.clock.setTime('2027-01-13T10:00');
  return services;
}

async function openGeneratedReview() {
  const services = await createTestServices();
  await captureAndOrganize(services, 'taxi, 45');
  await openReview(services);
  await pressControl('Generate review');
  await screen.findByLabelText('Share');
  return services;
}

test('with no notes, there is nothing to generate', async () => {
  await openReview();

  expect(await screen.findByText('Nothing captured yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Generate review')).toBeNull();
});

test('with no notes, there is no other period to step to', async () => {
  await openReview();

  expect(await screen.findByLabelText('Previous week')).toBeDisabled();
  expect(screen.getByLabelText('Next week')).toBeDisabled();
});

test('Monthly shows the month’s statistics', async () => {
  await openReview(await createServicesWithNoteLastWeek());

  await pressControl('Monthly');

  expect(await screen.findByText('January 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Busiest notebook, Expenses')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overdue, 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Spent, $45.00')).toBeOnTheScreen();
});

test('captures are named when there are more of them than notes', async () => {
  const services = await createTestServices();
  await createNote(services, ['Buy cat food', 'The salmon one']);

  await openReview(services);

  expect(
    await screen.findByText('1 note, 2 captures so far'),
  ).toBeOnTheScreen();
});

test('the review cadence selects the period, also after it changes', async () => {
  const services = await createTestServices();
  await openReview(services);
  await screen.findByText('Jan 10 – 16');

  await services.settings.update({ reviewCadence: 'month' });

  expect(await screen.findByText('January 2027')).toBeOnTheScreen();
});

test('the screen moves on when a new week starts', async () => {
  const services = await createTestServices();
  await openReview(services);
  await screen.findByText('Jan 10 – 16');

  services.clock.setTime('2027-01-17T00:01');
  services.appState.setState('active');

  expect(await screen.findByText('Jan 17 – 23')).toBeOnTheScreen();
});

test.each(['Previous week', 'Open last week'])(
  'after %j, Generate clears the tab’s dot',
  async controlLabel => {
    await renderApp(await createServicesWithNoteLastWeek());
    await pressControl(DUE_TAB_LABEL);

    await pressControl(controlLabel);
    await pressControl('Generate review');

    expect(await screen.findByLabelText('Review')).toBeOnTheScreen();
  },
);

test('with AI off, there are statistics only', async () => {
  await openReview(await createServicesWithNoteLastWeek({ aiEnabled: false }));

  await pressControl('Previous week');

  expect(await screen.findByLabelText('Spent, $45.00')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Generate review')).toBeNull();
});

test('with AI off, the tab has no dot', async () => {
  await openReview(await createServicesWithNoteLastWeek({ aiEnabled: false }));
  await screen.findByText('Nothing captured yet');

  expect(screen.queryByLabelText(DUE_TAB_LABEL)).toBeNull();
});

test('a review says when notes were added after it', async () => {
  const services = await openGeneratedReview();

  await captureAndOrganize(services, 'buy cat food');

  expect(
    await screen.findByText('Your notes have changed since this review.'),
  ).toBeOnTheScreen();
});

test('a review from an earlier day shows its date', async () => {
  const services = await openGeneratedReview();

  services.clock.setTime('2027-01-14T08:00');
  services.appState.setState('active');

  expect(await screen.findByText('Generated on Jan 13.')).toBeOnTheScreen();
});

describe('in Server mode', () => {
  async function openWithNote() {
    const { services, organizer } = await createServerModeServices();
    await captureAndOrganize(services, 'taxi, 45');
    await openReview(services);
    return organizer;
  }

  test('Generate shows progress until the server answers', async () => {
    const organizer = await openWithNote();
    let sendReply;
    const reply = new Promise(resolve => {
      sendReply = resolve;
    });
    organizer.overrideResult(() => reply);

    await pressControl('Generate review');
    expect(await screen.findByLabelText('Generating…')).toBeBusy();
    sendReply({ nextStep: 'Claim the taxi back.' });

    expect(await screen.findByText('Claim the taxi back.')).toBeOnTheScreen();
  });

  test('a failure gives its reason', async () => {
    const organizer = await openWithNote();
    organizer.setFailure('rateLimited');

    await pressControl('Generate review');

    expect(
      await screen.findByText('The server is busy. Try again in a minute.'),
    ).toBeOnTheScreen();
  });

  test('Try again generates the review that failed', async () => {
    const organizer = await openWithNote();
    organizer.setFailure('rateLimited');
    await pressControl('Generate review');
    await screen.findByText('Couldn’t generate the review');
    organizer.setFailure(null);

    await pressControl('Try again');

    expect(await screen.findByLabelText('Share')).toBeOnTheScreen();
  });
});
