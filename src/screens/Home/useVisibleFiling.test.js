import { act, renderHook } from '@testing-library/react-native';
import { createFakeOrganizer } from '../../../dev/fakes/createFakeOrganizer';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { ServicesProvider } from '../../context/ServicesContext';
import { useVisibleFiling } from './useVisibleFiling';

const FRAME_MS = 16;
const OBSERVED_DURATION_MS = 1500;

/** The distinct statuses that the hook returns, frame by frame, for a new capture. */
async function listVisibleStatuses(services) {
  const { utteranceId } = await services.capture.captureNote({
    text: 'buy cat food',
    source: 'voice',
  });
  const { result } = renderHook(() => useVisibleFiling(utteranceId), {
    wrapper: props => <ServicesProvider services={services} {...props} />,
  });
  const statuses = new Set();
  for (
    let elapsedMs = 0;
    elapsedMs < OBSERVED_DURATION_MS;
    elapsedMs += FRAME_MS
  ) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
    statuses.add(result.current?.status);
  }
  return [...statuses].filter(Boolean);
}

afterEach(() => jest.useRealTimers());

test.each([
  [150, ['filed']],
  [1000, ['organizing', 'filed']],
])(
  'an organizer that takes %d ms shows %j',
  async (delayMs, expectedStatuses) => {
    const serverOrganizer = createFakeOrganizer();
    serverOrganizer.setDelay(delayMs);
    const services = await createTestServices({ serverOrganizer });
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });

    expect(await listVisibleStatuses(services)).toEqual(expectedStatuses);
  },
);
