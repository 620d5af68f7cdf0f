/** The only key that the stand-in server accepts under the `requireKey` fault. */
export const STAND_IN_KEY = 'stand-in-key';

/** The faults of `createOrganizerHandler`. The preview imports this file, so it uses nothing from Node. */
export const ORGANIZER_FAULTS = [
  'slow',
  'stall',
  'drop',
  'redirect',
  'requireKey',
  'rateLimit',
  'loading',
  'crash',
  'overflow',
  'refuse',
  'truncate',
  'prose',
];

/** Returns the settings that point one app at the stand-in server in `config`, with `fault`. */
export function createFaultSettings({ organizer }, fault) {
  return {
    serverUrl: `${organizer.url}?fault=${fault}`,
    serverModel: organizer.model,
  };
}
