import { render, screen, userEvent } from '@testing-library/react-native';
import { createServicesWithModelServer } from '../../../test/helpers/modelServer';
import { ServicesProvider } from '../../context/ServicesContext';
import { VoiceModelCard } from './VoiceModelCard';

async function renderCard(services) {
  await services.voiceModel.refreshModel();
  render(
    <ServicesProvider services={services}>
      <VoiceModelCard />
    </ServicesProvider>,
  );
}

test('a ready model shows its size', async () => {
  await renderCard(await createServicesWithModelServer());

  expect(screen.getByText('Ready · 5 MB')).toBeOnTheScreen();
});

test('a failed Download again says that the current model still works', async () => {
  const services = await createServicesWithModelServer();
  await renderCard(services);
  services.downloader.setServerFault('corrupt');

  await userEvent.press(screen.getByLabelText('Download again'));

  expect(
    await screen.findByText(/Your current model still works/),
  ).toBeOnTheScreen();
});

test('Resume finishes a paused download', async () => {
  const services = await createServicesWithModelServer({ fault: 'drop' });
  await renderCard(services);
  services.downloader.setServerFault(null);

  await userEvent.press(screen.getByLabelText('Resume'));

  expect(await screen.findByText('Ready · 5 MB')).toBeOnTheScreen();
});

test('Resume is not offered while offline', async () => {
  const services = await createServicesWithModelServer();
  services.connectivity.setOnline(false);

  await renderCard(services);

  expect(screen.getByText('Paused · 0 of 5 MB')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Resume')).toBeNull();
});
