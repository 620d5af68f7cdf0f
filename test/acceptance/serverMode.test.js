import { screen, waitFor } from '@testing-library/react-native';
import { dictate } from '../helpers/dictate';
import { installVoiceModel } from '../helpers/installVoiceModel';
import { createServicesWithOrganizerServer } from '../helpers/organizerServer';
import { pressControl, renderApp } from '../helpers/renderApp';

async function renderInServerMode() {
  const { services, server } = await createServicesWithOrganizerServer();
  await installVoiceModel(services);
  await renderApp(services);
  return { services, server };
}

async function listNotes(services) {
  return (await services.notes.listNotes()).items;
}

test('acceptance 1: in Server mode, a dictated note is filed to Shopping', async () => {
  const { services, server } = await renderInServerMode();

  await dictate(services, 'buy cat food');

  expect(await screen.findByText('Filed to Shopping')).toBeOnTheScreen();
  expect(await listNotes(services)).toMatchObject([
    { title: 'Buy cat food', notebook: { name: 'Shopping' } },
  ]);
  expect(server.getLastInput().text).toBe('buy cat food');
});

test('acceptance 2: in Server mode, a repeat is merged and Undo merge gives two notes', async () => {
  const { services, server } = await renderInServerMode();
  await dictate(services, 'buy cat food');
  await screen.findByText('Filed to Shopping');

  await dictate(services, 'need cat food');
  expect(await screen.findByText(/^Merged/)).toBeOnTheScreen();
  expect(server.getLastInput().text).toBe('need cat food');
  await pressControl('Undo merge');

  await waitFor(async () => expect(await listNotes(services)).toHaveLength(2));
});
