import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { restartServices } from '../helpers/createTestServices';
import {
  createServicesWithModelServer,
  recordModelStates,
} from '../helpers/modelServer';

const FORTY_PERCENT_BYTES = 2097152;

test('acceptance 9: a download killed at 40% continues from 40% after reopening', async () => {
  const services = await createServicesWithModelServer({ fault: 'stall' });
  const listRequestedRanges = () => services.deviceLog.listValues('download');
  render(<App services={services} />);
  await waitFor(() => expect(listRequestedRanges()).toHaveLength(2));
  expect(
    screen.getByLabelText('Voice model download'),
  ).toHaveAccessibilityValue({ now: 40 });

  // Unmounting writes nothing, so it leaves the same files as a kill.
  screen.unmount();
  services.downloader.setServerFault(null);
  const reopenedServices = await restartServices(services);
  const states = recordModelStates(reopenedServices);
  render(<App services={reopenedServices} />);

  expect(await screen.findByText('Voice model ready')).toBeOnTheScreen();
  expect(Math.min(...states.map(state => state.bytesDone))).toBe(
    FORTY_PERCENT_BYTES,
  );
  expect(listRequestedRanges().slice(2)).toEqual([
    'bytes=2097152-4194303',
    'bytes=4194304-5242879',
  ]);
});
