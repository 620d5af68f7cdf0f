import {
  captureAndOrganize,
  captureWithAiOff,
  createNote,
} from '../../../test/helpers/notes';
import { createServicesWithOrganizerServer } from '../../../test/helpers/organizerServer';
import { noteRepository } from '../../database/repositories/noteRepository';
import { utteranceRepository } from '../../database/repositories/utteranceRepository';
import { createNoteRow } from '../notes/createNoteRow';
import { getReviewRange } from '../review/reviewRange';

function generateReview({ review, clock }) {
  return review.generateReview(
    getReviewRange({ period: 'month', now: clock.now() }),
  );
}

describe('with a note that has a summary, a reminder, an amount and a photo', () => {
  async function createServicesWithNote() {
    const { services, server } = await createServicesWithOrganizerServer();
    const note = await createNote(services, [
      'Ring Okafor today at 11am',
      'Vaccination, $40',
    ]);
    const notebook = await services.notebooks.createNotebook({
      name: 'Miso',
      icon: 'star',
      hue: 'blue',
    });
    await services.notes.moveNote(note.id, notebook.id);
    await services.notes.updateHeading(note.id, {
      title: 'Vet visit',
      summary: 'Her eye is watery.',
    });
    await services.photos.addPhotos(note.id, 'library');
    services.clock.setTime('2027-01-13T12:00');
    return { services, server, note };
  }

  test('organize carries only the text, its time, notebook names, and recent titles and ids', async () => {
    const { services, server, note } = await createServicesWithNote();
    const notebooks = await services.notebooks.listNotebooks();

    await captureAndOrganize(services, 'buy cat food');

    expect(server.getLastInput()).toEqual({
      notebooks: notebooks.map(({ name }) => name),
      recentNotes: { n1: 'Vet visit' },
      capturedAt: 'Wednesday 2027-01-13T12:00:00-05:00',
      text: 'buy cat food',
    });
    expect(server.getLastPost().body).not.toMatch(
      new RegExp(`watery|Okafor|Vaccination|jpg|${note.id}`),
    );
  });

  test('review carries only titles, summaries, due states and money totals', async () => {
    const { services, server, note } = await createServicesWithNote();

    await generateReview(services);

    expect(server.getLastInput()).toEqual({
      notes: [
        {
          title: 'Vet visit',
          summary: 'Her eye is watery.',
          dueState: 'overdue',
        },
      ],
      moneyTotals: [{ currency: 'USD', spent: 40, received: 0 }],
    });
    expect(server.getLastPost().body).not.toMatch(
      new RegExp(`Miso|Okafor|Vaccination|jpg|${note.id}`),
    );
  });
});

describe('notes captured with AI off', () => {
  async function createServicesWithLocalOnlyNotes() {
    const { services, server } = await createServicesWithOrganizerServer();
    const { noteId: overdueNoteId } = await captureWithAiOff(
      services,
      'Call the therapist today at 11am',
    );
    await captureWithAiOff(services, 'Therapy, $120');
    services.clock.setTime('2027-01-13T12:00');
    await captureAndOrganize(services, 'taxi, 45');
    return { services, server, overdueNoteId };
  }

  test('are in neither request', async () => {
    const { services, server } = await createServicesWithLocalOnlyNotes();

    await generateReview(services);

    const bodies = server.requests.map(request => request.body).filter(Boolean);
    expect(bodies).toHaveLength(2);
    expect(bodies.join()).not.toMatch(/therap/i);
  });

  test('still count in the review’s figures', async () => {
    const { services } = await createServicesWithLocalOnlyNotes();

    expect(await generateReview(services)).toMatchObject({
      focus: expect.stringContaining('2 of 3 notes'),
      overdue: expect.stringContaining('One thing slipped'),
      spending: expect.stringContaining('You spent $165.00'),
    });
  });

  test('withhold an earlier note that they were added to', async () => {
    const { services, server } = await createServicesWithOrganizerServer();
    const note = await captureAndOrganize(services, 'Call the plumber');
    await captureWithAiOff(services, 'The spare key is under the mat', note.id);

    await generateReview(services);

    expect(server.getLastInput().notes).toEqual([]);
  });

  test('are sent once the user taps Organize', async () => {
    const { services, server, overdueNoteId } =
      await createServicesWithLocalOnlyNotes();

    await services.organizing.organizeNote(overdueNoteId);
    await services.organizing.processQueue();
    await generateReview(services);

    expect(server.getLastPost().body).toContain('Call the therapist');
  });
});

describe('with 10,000 notes of the longest title and summary', () => {
  function insertNotes({ database, clock }, noteCount) {
    const capturedAt = clock.now();
    const notes = Array.from({ length: noteCount }, () => ({
      ...createNoteRow({ text: 'Note', capturedAt }),
      title: 't'.repeat(80),
      summary: 's'.repeat(140),
      aiStatus: 'done',
    }));
    return database.runInTransaction(async transaction => {
      await noteRepository.insertAll(transaction, notes);
      await utteranceRepository.insertAll(
        transaction,
        notes.map(({ id }) => ({
          id,
          noteId: id,
          text: 'Note',
          source: 'voice',
          capturedAt,
        })),
      );
    });
  }

  test.each([
    [
      'organize',
      30_000,
      services => captureAndOrganize(services, 'word '.repeat(800)),
    ],
    ['review', 25_000, generateReview],
  ])(
    '%s sends under %i bytes',
    async (_requestName, maxByteCount, sendRequest) => {
      const { services, server } = await createServicesWithOrganizerServer();
      await insertNotes(services, 10_000);

      await sendRequest(services);

      expect(Buffer.byteLength(server.getLastPost().body)).toBeLessThan(
        maxByteCount,
      );
    },
  );
});
