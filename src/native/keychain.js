import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const ENTRY = { service: 'saykeep.server' };

/** Holds one server key, in the same entry as the URL that it belongs to. */
export const keychain = {
  /** @returns {Promise<?{url: string, key: string}>} */
  async getCredential() {
    const entry = await getGenericPassword(ENTRY);
    return entry ? { url: entry.username, key: entry.password } : null;
  },

  /** Android rejects an empty `url` or `key`. */
  async setCredential({ url, key }) {
    await setGenericPassword(url, key, {
      ...ENTRY,
      // Locking the screen saves a recording, which is then filed with no prompt.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  /** Also resolves when there is no entry. */
  async deleteCredential() {
    await resetGenericPassword(ENTRY);
  },
};
