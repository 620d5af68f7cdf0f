import { once } from 'events';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { captureAndOrganize } from '../../../test/helpers/notes';
import {
  createServicesWithOrganizerServer,
  startOrganizerServer,
} from '../../../test/helpers/organizerServer';

const createForm = (address, key = '') => ({ address, model: 'small', key });

afterEach(() => jest.useRealTimers());

describe('filing', () => {
  test('a note is filed by the server', async () => {
    const { services } = await createServicesWithOrganizerServer();

    const note = await captureAndOrganize(services, 'we are out of cat food');

    expect(note).toMatchObject({
      title: 'Buy cat food',
      notebookId: 'shopping',
      aiStatus: 'done',
    });
  });

  test('the server’s reminder time is read as local time', async () => {
    const { services, server } = await createServicesWithOrganizerServer();
    server.organizer.overrideResult(() => ({ reminderAt: '2027-07-04T09:00' }));

    const note = await captureAndOrganize(
      services,
      'Buy sparklers for the parade',
    );

    expect(note.reminders).toMatchObject([
      { dueAt: Date.parse('2027-07-04T09:00-04:00') },
    ]);
  });

  test('a refused request leaves the note in Inbox with the reason', async () => {
    const { services } = await createServicesWithOrganizerServer({
      fault: 'rateLimit',
    });

    const note = await captureAndOrganize(services, 'buy cat food');

    expect(note).toMatchObject({
      notebookId: 'inbox',
      aiStatus: 'failed',
      aiFailureCode: 'rateLimited',
    });
  });

  test('with no server set, a note fails as notConfigured', async () => {
    const services = await createTestServices({
      config: { organizer: { url: null, model: null } },
      settings: { organizerMode: 'server' },
    });

    const note = await captureAndOrganize(services, 'buy cat food');

    expect(note.aiFailureCode).toBe('notConfigured');
  });

  test('a release build sends nothing to a stored plain HTTP address', async () => {
    const server = await startOrganizerServer();
    const services = await createTestServices({
      settings: {
        organizerMode: 'server',
        serverUrl: server.origin,
        serverModel: 'small',
      },
    });

    const note = await captureAndOrganize(services, 'buy cat food');

    expect(note.aiFailureCode).toBe('insecureAddress');
    expect(server.requests).toEqual([]);
  });

  test('after 10 seconds the request is aborted and the note fails', async () => {
    const { services, server } = await createServicesWithOrganizerServer({
      fault: 'stall',
    });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const filing = captureAndOrganize(services, 'buy cat food');
    const { response } = await server.waitForPost();

    jest.advanceTimersByTime(10_000);

    await once(response, 'close');
    expect(await filing).toMatchObject({
      aiStatus: 'failed',
      aiFailureCode: 'timeout',
    });
    expect(services.server.store.getState().failureCode).toBe('timeout');
  });

  test('switching AI off aborts the request in flight', async () => {
    const { services, server } = await createServicesWithOrganizerServer({
      fault: 'stall',
    });
    const filing = captureAndOrganize(services, 'buy cat food');
    const { response } = await server.waitForPost();

    await services.settings.update({ aiEnabled: false });

    await once(response, 'close');
    expect(await filing).toMatchObject({ aiStatus: 'skipped' });
    expect(services.server.store.getState().failureCode).toBeNull();
  });
});

describe('the form', () => {
  test.each([
    [{ address: ' ' }, 'Enter your server’s address.'],
    [{ address: 'http://ai.example.com' }, 'must start with https://'],
    [{ model: ' ' }, 'Enter the model’s name.'],
    [{ key: 'Bearer abc' }, 'A key has no spaces'],
  ])('saveServer refuses %j', async (fields, expectedMessage) => {
    const services = await createTestServices();

    await expect(
      services.server.saveServer({
        ...createForm('ai.example.com'),
        ...fields,
      }),
    ).rejects.toThrow(expectedMessage);
  });

  test('testConnection sends none of the user’s notes', async () => {
    const { services, server } = await createServicesWithOrganizerServer();
    await captureAndOrganize(services, 'buy cat food');

    await services.server.testConnection(createForm(server.origin));

    expect(server.getLastInput()).toEqual(
      expect.objectContaining({ text: 'Buy milk', recentNotes: {} }),
    );
  });

  test.each([
    ['the saved server is recorded', '', 'unauthorized'],
    ['an unsaved key is not recorded', 'wrong-key', null],
  ])('a failed test of %s', async (_description, key, expectedCode) => {
    const { services } = await createServicesWithOrganizerServer({
      fault: 'requireKey',
    });
    const { serverUrl, serverModel } = services.settings.get();

    await expect(
      services.server.testConnection({
        address: serverUrl,
        model: serverModel,
        key,
      }),
    ).rejects.toThrow('didn’t accept your key');

    expect(services.server.store.getState().failureCode).toBe(expectedCode);
  });
});
