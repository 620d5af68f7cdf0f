import { appConfig } from '../src/config/appConfig';

/** The app's configuration, pointed at the stand-in servers on `origin`. */
export function createDevConfig(origin) {
  return {
    ...appConfig,
    organizer: { url: `${origin}/v1/chat/completions`, model: 'stand-in' },
    defaultOrganizerMode: 'device',
    allowedServerSchemes: ['https', 'http'],
  };
}
