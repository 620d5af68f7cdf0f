const SHORTCUT_URLS = {
  'New voice note': 'saykeep://record',
  'Type a note': 'saykeep://type',
  'Driving mode': 'saykeep://driving',
};

/** @returns {import('../renderPanel').Control[]} */
export function createShortcutControls({ linking }) {
  return Object.entries(SHORTCUT_URLS).map(([label, url]) => ({
    label,
    apply: () => linking.receiveUrl(url),
  }));
}
