import { STAND_IN_KEY } from '../../../dev/servers/organizerFaults';
import { captureAndOrganize } from '../../../test/helpers/notes';
import {
  createServicesWithOrganizerServer,
  startOrganizerServer,
} from '../../../test/helpers/organizerServer';

const createForm = (address, key = '') => ({ address, model: 'small', key });

describe('the key', () => {
  async function createServicesWithKey() {
    const { services, server } = await createServicesWithOrganizerServer();
    await services.server.saveServer(createForm(server.origin, STAND_IN_KEY));
    return { services, server };
  }

  async function getSentAuthorization(services, server) {
    await captureAndOrganize(services, 'buy cat food');
    return server.getLastPost().headers.authorization;
  }

  test('is sent to the address that it was saved with', async () => {
    const { services, server } = await createServicesWithKey();

    expect(await getSentAuthorization(services, server)).toBe(
      `Bearer ${STAND_IN_KEY}`,
    );
  });

  test('is not stored with the settings', async () => {
    const { services } = await createServicesWithKey();

    expect(await services.keyValueStore.getItem('settings')).not.toContain(
      STAND_IN_KEY,
    );
  });

  test('is kept when the same address is saved with the field empty', async () => {
    const { services, server } = await createServicesWithKey();

    await services.server.saveServer(createForm(`${server.origin}/v1/`));

    expect(await getSentAuthorization(services, server)).toBe(
      `Bearer ${STAND_IN_KEY}`,
    );
  });

  test('is deleted when another address is saved', async () => {
    const { services } = await createServicesWithKey();
    const otherServer = await startOrganizerServer();

    await services.server.saveServer(createForm(otherServer.origin));

    expect(await services.keychain.getCredential()).toBeNull();
  });

  test('is not sent to another address in the settings', async () => {
    const { services } = await createServicesWithKey();
    const otherServer = await startOrganizerServer();

    await services.settings.update({ serverUrl: otherServer.origin });

    expect(await getSentAuthorization(services, otherServer)).toBeUndefined();
  });

  test('is not sent in a connection test of another address', async () => {
    const { services } = await createServicesWithKey();
    const otherServer = await startOrganizerServer();

    await services.server.testConnection(createForm(otherServer.origin));

    expect(otherServer.getLastPost().headers.authorization).toBeUndefined();
  });

  test.each(['deleteKey', 'removeServer'])(
    'is deleted by %s',
    async methodName => {
      const { services } = await createServicesWithKey();

      await services.server[methodName]();

      expect(await services.keychain.getCredential()).toBeNull();
    },
  );

  test('stays with its server when saving another fails', async () => {
    const { services, server } = await createServicesWithKey();
    const otherServer = await startOrganizerServer();
    services.writeFaults.failWrite(0);

    await expect(
      services.server.saveServer(createForm(otherServer.origin, 'other-key')),
    ).rejects.toThrow();

    expect(await getSentAuthorization(services, server)).toBe(
      `Bearer ${STAND_IN_KEY}`,
    );
  });
});
