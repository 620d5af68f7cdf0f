import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { createTestServices } from '../helpers/createTestServices';
import { installVoiceModel } from '../helpers/installVoiceModel';
import { createServicesWithModelServer } from '../helpers/modelServer';
import { pressControl, renderApp } from '../helpers/renderApp';

const renderFirstRun = services => render(<App services={services} />);

async function createOfflineServices() {
  const services = await createServicesWithModelServer();
  services.connectivity.setOnline(false);
  return services;
}

describe('first run', () => {
  test('Start typing now completes first run and opens the type sheet', async () => {
    const services = await createOfflineServices();
    renderFirstRun(services);

    await pressControl('Start typing now');

    expect(await screen.findByLabelText('Note text')).toBeOnTheScreen();
    expect(services.settings.get().hasCompletedFirstRun).toBe(true);
  });

  test('with the model ready, Start talking opens Home without the type sheet', async () => {
    const services = await createTestServices();
    await installVoiceModel(services);
    renderFirstRun(services);

    await pressControl('Start talking');

    expect(await screen.findByText('What’s on your mind?')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Note text')).toBeNull();
  });

  test.each([
    [{ organizerMode: 'device' }, /sends nothing/],
    [{ organizerMode: 'server' }, /sends your notes’ text to a server/],
    [{ aiEnabled: false }, /AI is off/],
  ])('with the settings %j it says %s', async (settings, expectedText) => {
    renderFirstRun(await createTestServices({ settings }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('Try again recovers from a checksum error', async () => {
    const services = await createServicesWithModelServer({ fault: 'corrupt' });
    renderFirstRun(services);
    await screen.findByText(/The file arrived damaged/);

    services.downloader.setServerFault(null);
    await pressControl('Try again');

    expect(await screen.findByText('Voice model ready')).toBeOnTheScreen();
  });

  test('a build with no URL says so and offers no retry', async () => {
    renderFirstRun(await createTestServices());

    expect(await screen.findByText('Voice isn’t available')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Try again')).toBeNull();
  });
});

describe('Home', () => {
  test('the progress notice disappears when the model is ready', async () => {
    const services = await renderApp(await createOfflineServices());
    await screen.findByText('Voice download paused');

    services.connectivity.setOnline(true);

    await waitFor(() =>
      expect(services.voiceModel.store.getState().status).toBe('ready'),
    );
    expect(screen.queryByLabelText('Voice model download')).toBeNull();
  });

  test('a full disk is shown with a retry', async () => {
    const services = await createServicesWithModelServer();
    services.fileSystem.setFreeBytes(0);

    await renderApp(services);

    expect(await screen.findByText(/low on storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Try again')).toBeOnTheScreen();
  });
});
