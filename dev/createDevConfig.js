import { appConfig } from '../src/config/appConfig';
import { STAND_IN_MODEL } from './servers/standInModel';

/** Where `npm run dev:servers` listens for a debug build. */
export const DEV_SERVERS_PORT = 18082;

/**
 * The app's configuration, pointed at the stand-in servers on `origin`.
 *
 * @param {{sizeBytes: number, sha256: string}} [model] The model that they serve.
 */
export function createDevConfig(origin, model = STAND_IN_MODEL) {
  return {
    ...appConfig,
    voiceModel: { url: `${origin}/voice-model`, ...model },
    organizer: { url: `${origin}/v1/chat/completions`, model: 'stand-in' },
    defaultOrganizerMode: 'device',
    allowedServerSchemes: ['https', 'http'],
  };
}
