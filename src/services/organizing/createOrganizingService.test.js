import { createFakeOrganizer } from '../../../dev/fakes/createFakeOrganizer';
import { createServerModeServices } from '../../../test/helpers/createServerModeServices';
import { restartServices } from '../../../test/helpers/createTestServices';
import { captureAndOrganize } from '../../../test/helpers/notes';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function returnToForeground(services, count = 1) {
  for (let index = 0; index < count; index += 1) {
    services.appState.setState('active');
    await services.organizing.processQueue();
  }
}

test('a note is saved as pending in Inbox before the organizer answers', async () => {
  const { services, organizer } = await createServerModeServices();
  organizer.setDelay(5000);

  const { noteId } = await services.capture.captureNote({
    text: 'buy cat food',
    source: 'voice',
  });

  expect(await services.notes.getNote(noteId)).toMatchObject({
    notebookId: 'inbox',
    aiStatus: 'pending',
  });
});

test('notes are organized one at a time, oldest first', async () => {
  const { services, organizer } = await createServerModeServices();
  organizer.setDelay(1000);

  for (const text of ['first', 'second', 'third']) {
    await services.capture.captureNote({ text, source: 'voice' });
  }
  await jest.advanceTimersByTimeAsync(1500);

  expect(organizer.calls.map(call => call.text)).toEqual(['first', 'second']);
});

test('a request is aborted and its note fails after 10 seconds', async () => {
  const { services, organizer } = await createServerModeServices();
  organizer.setDelay(60_000);

  const { noteId } = await services.capture.captureNote({
    text: 'buy cat food',
    source: 'voice',
  });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(organizer.calls[0].signal.aborted).toBe(true);
  expect(await services.notes.getNote(noteId)).toMatchObject({
    aiStatus: 'failed',
    aiFailureCode: 'timeout',
  });
});

test('a refusal leaves the note in Inbox with the reason', async () => {
  const { services, organizer } = await createServerModeServices();
  organizer.setFailure('refused');

  expect(await captureAndOrganize(services, 'buy cat food')).toMatchObject({
    notebookId: 'inbox',
    title: 'buy cat food',
    aiStatus: 'failed',
    aiFailureCode: 'refused',
  });
});

test('a note captured offline is filed on reconnect', async () => {
  const { services } = await createServerModeServices();
  services.organizing.start();
  services.connectivity.setOnline(false);
  const note = await captureAndOrganize(services, 'buy cat food');

  services.connectivity.setOnline(true);
  await services.organizing.processQueue();

  expect((await services.notes.getNote(note.id)).notebookId).toBe('shopping');
});

test('time offline uses no retry', async () => {
  const { services } = await createServerModeServices();
  services.organizing.start();
  services.connectivity.setOnline(false);
  const note = await captureAndOrganize(services, 'buy cat food');

  await returnToForeground(services, 5);

  expect((await services.notes.getNote(note.id)).aiAttemptCount).toBe(0);
});

test('a failing note is retried three times', async () => {
  const { services, organizer } = await createServerModeServices();
  organizer.setFailure('serverError');
  await captureAndOrganize(services, 'buy cat food');

  services.organizing.start();
  await returnToForeground(services, 6);

  expect(organizer.calls).toHaveLength(1 + 3);
});

test('Organize files a note whose retries are used up', async () => {
  const { services, organizer } = await createServerModeServices();
  organizer.setFailure('serverError');
  const note = await captureAndOrganize(services, 'buy cat food');
  services.organizing.start();
  await returnToForeground(services, 3);
  organizer.setFailure(null);

  await services.organizing.organizeNote(note.id);
  await services.organizing.processQueue();

  expect((await services.notes.getNote(note.id)).notebookId).toBe('shopping');
});

test('a note that was pending at a restart is filed at launch', async () => {
  const { services, organizer } = await createServerModeServices();
  organizer.setDelay(5000);
  const { noteId } = await services.capture.captureNote({
    text: 'buy cat food',
    source: 'voice',
  });

  const { organizing, notes } = await restartServices(services, {
    serverOrganizer: createFakeOrganizer(),
  });
  organizing.start();
  await jest.advanceTimersByTimeAsync(0);

  expect((await notes.getNote(noteId)).notebookId).toBe('shopping');
});

test('a retry passes the capture time, not the current time', async () => {
  const { services, organizer } = await createServerModeServices({
    now: '2027-01-13T10:00',
  });
  organizer.setFailure('serverError');
  await captureAndOrganize(services, 'buy cat food');
  services.clock.setTime('2027-01-15T10:00');

  services.organizing.start();
  await services.organizing.processQueue();

  expect(organizer.calls[1].capturedAt).toBe(Date.parse('2027-01-13T10:00'));
});

test('switching AI off aborts the request and skips its note', async () => {
  const { services, organizer } = await createServerModeServices();
  organizer.overrideResult(() =>
    services.settings.update({ aiEnabled: false }),
  );

  const note = await captureAndOrganize(services, 'buy cat food');

  expect(organizer.calls[0].signal.aborted).toBe(true);
  expect(note).toMatchObject({ notebookId: 'inbox', aiStatus: 'skipped' });
});

test('a result that cannot be stored fails its note and does not block the next', async () => {
  const { services, organizer } = await createServerModeServices();
  organizer.overrideResult(({ text }) => {
    if (text === 'first') {
      services.writeFaults.failWrite(0);
    }
  });

  await captureAndOrganize(services, 'first');
  await captureAndOrganize(services, 'second');

  expect((await services.notes.listNotes()).items).toMatchObject([
    { title: 'Second', aiStatus: 'done' },
    { title: 'first', aiStatus: 'failed' },
  ]);
});
