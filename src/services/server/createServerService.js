import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createRemoteOrganizer } from '../../api/createRemoteOrganizer';
import { parseEndpointUrl } from '../../api/endpointUrl';
import { OrganizerError } from '../../api/OrganizerError';
import { requestCompletion } from '../../api/requestCompletion';
import { BUILT_IN_NOTEBOOKS } from '../../constants/notebooks';
import { UserFacingError } from '../../utils/errors';
import { callOrganizer } from '../organizing/callOrganizer';
import { parseServerForm } from './parseServerForm';
import { selectServer } from './selectServer';

/** A connection test files this, so that an untried server receives nothing of the user's. */
const TEST_NOTE_TEXT = 'Buy milk';

/**
 * The language model server: its address, its key and the `organizer` that calls it.
 * `store` holds the `failureCode` of the saved server's latest request, or null.
 */
export function createServerService(dependencies) {
  const { settings, keychain, clock, config } = dependencies;
  const store = createStore(() => ({ failureCode: null }));

  const parseForm = form => parseServerForm(form, config.allowedServerSchemes);

  async function loadKey(url) {
    const credential = await keychain.getCredential();
    return credential?.url === url ? credential.key : null;
  }

  async function loadSavedServer() {
    const server = selectServer(settings.get(), config);
    if (!server) {
      throw new OrganizerError('notConfigured');
    }
    // The build's address has not passed through the form.
    const url = parseEndpointUrl(server.url, config.allowedServerSchemes);
    return { url, model: server.model, key: await loadKey(url) };
  }

  /** An empty key in `form` stands for the saved key, as long as the address is the same. */
  async function loadTypedServer(form) {
    const { isValid, server, errorMessages } = parseForm(form);
    if (!isValid) {
      throw new UserFacingError(Object.values(errorMessages).find(Boolean));
    }
    return { ...server, key: server.key || (await loadKey(server.url)) };
  }

  function getFailureCode(error) {
    if (!(error instanceof OrganizerError)) {
      return 'unexpected';
    }
    if (error.code !== 'cancelled') {
      return error.code;
    }
    // While Server mode stays on, only the timeout aborts a request.
    const { aiEnabled, organizerMode } = settings.get();
    return aiEnabled && organizerMode === 'server' ? 'timeout' : null;
  }

  async function recordOutcome(request) {
    try {
      const result = await request;
      store.setState({ failureCode: null });
      return result;
    } catch (error) {
      store.setState({ failureCode: getFailureCode(error) });
      throw error;
    }
  }

  const remoteOrganizer = createRemoteOrganizer(async (prompt, signal) =>
    requestCompletion(await loadSavedServer(), prompt, signal),
  );
  const organizer = {
    organize: (...parameters) =>
      recordOutcome(remoteOrganizer.organize(...parameters)),
    review: (...parameters) =>
      recordOutcome(remoteOrganizer.review(...parameters)),
  };

  async function isSavedServer({ url, model, key }) {
    return (
      shallow({ url, model }, selectServer(settings.get(), config)) &&
      key === (await loadKey(url))
    );
  }

  /** Files a sample note on the server in `form`, without saving the form. Rejects with the reason. */
  async function testConnection(form) {
    const server = await loadTypedServer(form);
    const { organize } = (await isSavedServer(server))
      ? organizer
      : createRemoteOrganizer((prompt, signal) =>
          requestCompletion(server, prompt, signal),
        );
    const notebookNames = BUILT_IN_NOTEBOOKS.map(({ name }) => name);
    await callOrganizer(dependencies, ({ signal }) =>
      organize(TEST_NOTE_TEXT, notebookNames, [], {
        capturedAt: clock.now(),
        signal,
      }),
    );
  }

  /** @param {{address: string, model: string, key: string}} form */
  async function saveServer(form) {
    const { url, model, key } = await loadTypedServer(form);
    await settings.update({ serverUrl: url, serverModel: model });
    await (key
      ? keychain.setCredential({ url, key })
      : keychain.deleteCredential());
    store.setState({ failureCode: null });
  }

  /** Deletes the user's server and key. The build's server, if any, applies again. */
  async function removeServer() {
    await settings.update({ serverUrl: '', serverModel: '' });
    await keychain.deleteCredential();
    store.setState({ failureCode: null });
  }

  return {
    store,
    organizer,
    parseForm,
    testConnection,
    saveServer,
    removeServer,
    /** The URL that the saved key belongs to, or null. The key itself never reaches a screen. */
    getKeyUrl: async () => (await keychain.getCredential())?.url ?? null,
    deleteKey: () => keychain.deleteCredential(),
  };
}
