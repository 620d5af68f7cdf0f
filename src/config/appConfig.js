import { version } from '../../package.json';

/** The hosted whisper model; see docs/voice-model.md. With no `url`, the app offers typing only. */
const voiceModel = { url: null, sizeBytes: 0, sha256: null };

/** A chat-completions endpoint; see docs/server.md. */
const organizer = { url: null, model: null };

/** The release build's configuration. It is readable in the bundle, so it holds no secret. */
export const appConfig = {
  version,
  voiceModel,
  organizer,
  defaultOrganizerMode: organizer.url ? 'server' : 'device',
  allowedServerSchemes: ['https'],
};
