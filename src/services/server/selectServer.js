/**
 * Returns the user's own server, otherwise the build's, otherwise null.
 *
 * @returns {?{url: string, model: string}}
 */
export function selectServer({ serverUrl, serverModel }, config) {
  if (serverUrl !== '') {
    return { url: serverUrl, model: serverModel };
  }
  return config.organizer.url ? config.organizer : null;
}
