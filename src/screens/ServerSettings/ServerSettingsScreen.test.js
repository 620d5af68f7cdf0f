import { screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { STAND_IN_KEY } from '../../../dev/servers/organizerFaults';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { captureAndOrganize } from '../../../test/helpers/notes';
import { createServicesWithOrganizerServer } from '../../../test/helpers/organizerServer';
import {
  fillField,
  pressControl,
  renderApp,
} from '../../../test/helpers/renderApp';

const SAVED_FORM = { address: 'ai.example.com', model: 'small', key: 'secret' };

function createServicesWithNoServer() {
  return createTestServices({
    config: { organizer: { url: null, model: null } },
    settings: { organizerMode: 'server' },
  });
}

async function openServerForm(services) {
  await renderApp(services);
  await pressControl('Settings');
  await pressControl(/^Server settings/);
}

const waitUntilFormCloses = () =>
  waitFor(() =>
    expect(screen.queryByLabelText('Address')).not.toBeOnTheScreen(),
  );

test('Save returns to Settings, which shows the server', async () => {
  const services = await createServicesWithNoServer();
  await openServerForm(services);

  await fillField('Address', 'AI.example.com/');
  await fillField('Model', 'small');
  await pressControl('Save');

  expect(
    await screen.findByLabelText('Server settings, ai.example.com, small'),
  ).toBeOnTheScreen();
});

test('Save stores the key in the keychain', async () => {
  const services = await createServicesWithNoServer();
  await openServerForm(services);

  await fillField('Address', 'ai.example.com');
  await fillField('Model', 'small');
  await fillField('Key', 'secret');
  await pressControl('Save');
  await waitUntilFormCloses();

  expect(await services.keychain.getCredential()).toEqual({
    url: 'https://ai.example.com/v1/chat/completions',
    key: 'secret',
  });
});

test('each invalid field shows its error', async () => {
  await openServerForm(await createServicesWithNoServer());

  await fillField('Address', 'http://ai.example.com');
  await pressControl('Save');

  expect(await screen.findByText(/must start with https/)).toBeOnTheScreen();
  expect(screen.getByText('Enter the model’s name.')).toBeOnTheScreen();
});

test('a refused form focuses its first invalid field', async () => {
  await openServerForm(await createServicesWithNoServer());

  await fillField('Address', 'ai.example.com');
  await pressControl('Save');

  const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
  expect(focusedInput.props.accessibilityLabel).toBe('Model');
});

test('a failed save keeps what was typed', async () => {
  const services = await createServicesWithNoServer();
  await openServerForm(services);
  await fillField('Address', 'ai.example.com');
  await fillField('Model', 'small');
  services.writeFaults.fillDisk();

  await pressControl('Save');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('ai.example.com');
});

test('going back with changes asks first', async () => {
  await openServerForm(await createServicesWithNoServer());
  await fillField('Address', 'ai.example.com');

  await pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  await pressControl('Discard');

  expect(await screen.findByText('No server set')).toBeOnTheScreen();
});

test.each([
  [STAND_IN_KEY, 'Connected'],
  ['wrong-key', /didn’t accept your key/],
])('Test connection with the key %j shows %s', async (key, expectedText) => {
  const { services } = await createServicesWithOrganizerServer({
    fault: 'requireKey',
  });
  await openServerForm(services);

  await fillField('Key', key);
  await pressControl('Test connection');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('editing a field removes the test result', async () => {
  const { services } = await createServicesWithOrganizerServer();
  await openServerForm(services);
  await pressControl('Test connection');
  await screen.findByText('Connected');

  await fillField('Model', 'other');

  expect(screen.queryByText('Connected')).toBeNull();
});

test('saving the right key files the note that failed without it', async () => {
  const { services } = await createServicesWithOrganizerServer({
    fault: 'requireKey',
  });
  const note = await captureAndOrganize(services, 'buy cat food');
  await openServerForm(services);

  await fillField('Key', STAND_IN_KEY);
  await pressControl('Save');
  await waitUntilFormCloses();

  await services.organizing.processQueue();
  expect(await services.notes.getNote(note.id)).toMatchObject({
    notebookId: 'shopping',
  });
});

test('cancelling Remove key keeps the saved key', async () => {
  const services = await createServicesWithNoServer();
  await services.server.saveServer(SAVED_FORM);
  await openServerForm(services);

  await pressControl('Remove key');
  await pressControl('Cancel');

  expect(await services.keychain.getCredential()).not.toBeNull();
});

test('confirming Remove key deletes the saved key', async () => {
  const services = await createServicesWithNoServer();
  await services.server.saveServer(SAVED_FORM);
  await openServerForm(services);

  await pressControl('Remove key');
  await pressControl('Remove');

  expect(await screen.findByPlaceholderText('Optional')).toBeOnTheScreen();
  expect(await services.keychain.getCredential()).toBeNull();
});

test('Remove this server leaves no server set', async () => {
  const services = await createServicesWithNoServer();
  await services.server.saveServer(SAVED_FORM);
  await openServerForm(services);

  await pressControl('Remove this server');
  await pressControl('Remove');

  expect(await screen.findByText('No server set')).toBeOnTheScreen();
});
