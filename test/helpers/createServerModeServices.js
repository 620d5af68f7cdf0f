import { createFakeOrganizer } from '../../dev/fakes/createFakeOrganizer';
import { createTestServices } from './createTestServices';

/** `createTestServices` in Server mode, answered by the returned fake `organizer`. */
export async function createServerModeServices(options) {
  const organizer = createFakeOrganizer();
  const services = await createTestServices({
    ...options,
    serverOrganizer: organizer,
  });
  return { services, organizer };
}
