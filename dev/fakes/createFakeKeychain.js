/** Keeps the credential in memory only, so that the preview never writes a key to browser storage. */
export function createFakeKeychain() {
  let credential = null;

  return {
    getCredential: async () => credential,
    async setCredential({ url, key }) {
      if (!url || !key) {
        throw new Error('you passed empty or null username/password');
      }
      credential = { url, key };
    },
    async deleteCredential() {
      credential = null;
    },
  };
}
