import { createServerModeServices } from '../../../test/helpers/createServerModeServices';
import { createTestServices } from '../../../test/helpers/createTestServices';
import {
  captureAndOrganize,
  captureWithAiOff,
} from '../../../test/helpers/notes';

const getOfferedTitles = organizer =>
  organizer.calls.at(-1).recentNotes.map(note => note.title);

test('a note captured with AI off is not offered to the server', async () => {
  const { services, organizer } = await createServerModeServices();
  await captureWithAiOff(services, 'Secret');

  await captureAndOrganize(services, 'Public');

  expect(getOfferedTitles(organizer)).toEqual([]);
});

test('a note captured with AI off is offered after the user taps Organize', async () => {
  const { services, organizer } = await createServerModeServices();
  const { noteId } = await captureWithAiOff(services, 'Secret');
  await services.organizing.organizeNote(noteId);

  await captureAndOrganize(services, 'Public');

  expect(getOfferedTitles(organizer)).toEqual(['Secret']);
});

test('a failed note is not retried once it holds a sentence captured with AI off', async () => {
  const { services, organizer } = await createServerModeServices();
  organizer.setFailure('serverError');
  const note = await captureAndOrganize(services, 'Public');
  await captureWithAiOff(services, 'Secret', note.id);

  services.organizing.start();
  await services.organizing.processQueue();

  expect(organizer.calls).toHaveLength(1);
});

test('an edited heading is not offered after its sentence captured with AI off is split out', async () => {
  const { services, organizer } = await createServerModeServices();
  const { noteId, utteranceId } = await captureWithAiOff(services, 'Secret');
  await services.notes.updateHeading(noteId, {
    title: 'Secret',
    summary: 'Urgent',
  });
  await services.capture.captureNote({
    text: 'Public',
    source: 'voice',
    noteId,
  });
  await services.notes.splitUtterance(utteranceId);

  await captureAndOrganize(services, 'Next');

  expect(getOfferedTitles(organizer)).toEqual([]);
});

test('a note older than 30 days is not offered', async () => {
  const { services, organizer } = await createServerModeServices({
    now: '2027-01-01T10:00',
  });
  await captureAndOrganize(services, 'Old');
  services.clock.setTime('2027-02-01T10:00');

  await captureAndOrganize(services, 'New');

  expect(getOfferedTitles(organizer)).toEqual([]);
});

test('at most 200 titles are offered', async () => {
  const { services, organizer } = await createServerModeServices();

  for (let index = 0; index < 202; index += 1) {
    await captureAndOrganize(services, `Topic${index}`);
  }

  expect(getOfferedTitles(organizer)).toHaveLength(200);
});

test('moved notes are not sent to the server as examples', async () => {
  const { services, organizer } = await createServerModeServices();
  const note = await captureAndOrganize(services, 'Moved');
  await services.notes.moveNote(note.id, 'work');

  await captureAndOrganize(services, 'Next');

  expect(organizer.calls[1].filingExamples).toEqual([]);
});

test('on the phone, a note like one that the user moved follows it', async () => {
  const services = await createTestServices();
  const movedNote = await captureAndOrganize(
    services,
    'Feed the sourdough starter',
  );
  await services.notes.moveNote(movedNote.id, 'hobbies');

  const note = await captureAndOrganize(
    services,
    'The sourdough starter smells of acetone',
  );

  expect(note.notebookId).toBe('hobbies');
});
