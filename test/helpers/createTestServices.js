import initSqlJs from 'sql.js';
import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { appConfig } from '../../src/config/appConfig';
import { createServices } from '../../src/services/createServices';

/** A Wednesday. */
const DEFAULT_NOW = '2027-01-13T10:00';

/** Names no server, whatever the release build configures. */
export const testConfig = {
  ...appConfig,
  voiceModel: { url: null, sizeBytes: 0, sha256: null },
  organizer: { url: null, model: null },
  defaultOrganizerMode: 'device',
};

/**
 * Creates a fake phone with empty storage and a clock that stands at `now`.
 *
 * @param {{now?: string, region?: object, storageDirectory?: string, databaseFile?: Uint8Array}} [options]
 */
export async function createTestAdapters({
  now = DEFAULT_NOW,
  region,
  storageDirectory,
  databaseFile,
} = {}) {
  const { Database } = await initSqlJs();
  return createFakeAdapters({
    storage: {
      database: new Database(databaseFile),
      items: new Map(),
      files: new Map(),
    },
    fixedTime: Date.parse(now),
    region,
    storageDirectory,
  });
}

/**
 * Creates the real services on a fake phone, with storage open and no background
 * work started. The fakes are members of the result: `services.clock.setTime(…)`.
 *
 * @param {object} [options] Also takes the options of `createTestAdapters`.
 * @param {object} [options.adapters] An existing fake phone.
 * @param {object} [options.config] Overrides of `testConfig`.
 * @param {object} [options.settings]
 * @param {object} [options.serverOrganizer] Answers in Server mode, which it switches on.
 */
export async function createTestServices({
  adapters,
  config,
  settings,
  serverOrganizer,
  ...adapterOptions
} = {}) {
  const services = createServices({
    adapters: adapters ?? (await createTestAdapters(adapterOptions)),
    config: { ...testConfig, ...config },
  });
  await services.lifecycle.openStorage();
  if (serverOrganizer) {
    services.organizers.server = serverOrganizer;
    await services.settings.update({ organizerMode: 'server' });
  }
  if (settings) {
    await services.settings.update(settings);
  }
  return services;
}

/** Launches again on the same fake phone. Uncommitted work of `services` is lost. */
export function restartServices(services, options) {
  services.writeFaults.clear();
  return createTestServices({
    adapters: services,
    config: services.config,
    ...options,
  });
}
