import { Buffer } from 'buffer';

/**
 * Downloads over real HTTP into the fake file system, with the worse behavior of
 * each platform: as on Android, a lost connection leaves a truncated target, and
 * as on iOS, a 206 response reports no activity after its start.
 */
export function createFakeDownloader({ fileSystem, connectivity, deviceLog }) {
  let serverFault = null;

  async function requireConnection() {
    if (!(await connectivity.isOnline())) {
      throw new Error('The Internet connection appears to be offline.');
    }
  }

  async function saveBody(response, { targetPath, onActivity }) {
    const reader = response.body.getReader();
    const parts = [];
    try {
      let part = await reader.read();
      while (!part.done) {
        await requireConnection();
        parts.push(Buffer.from(part.value));
        if (response.status === 200) {
          onActivity();
        }
        part = await reader.read();
      }
    } finally {
      await fileSystem.writeBytes(targetPath, Buffer.concat(parts));
    }
  }

  return {
    async downloadFile({ url, headers, signal, targetPath, onActivity }) {
      deviceLog.record('download', headers.Range);
      await requireConnection();
      const query = serverFault ? `?fault=${serverFault}` : '';
      const response = await fetch(url + query, { headers, signal });
      if (response.ok) {
        onActivity();
        await saveBody(response, { targetPath, onActivity });
      }
      return { statusCode: response.status };
    },

    /** Asks the stand-in server for a fault of `createModelHandler` on this phone's requests, or none with null. */
    setServerFault(fault) {
      serverFault = fault;
    },
  };
}
