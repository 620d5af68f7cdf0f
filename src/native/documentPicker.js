import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { validate as isUuid } from 'uuid';

// Android's providers give zip files several MIME types, so a filter could hide a backup.
const ZIP_TYPE = Platform.select({ ios: types.zip, android: types.allFiles });

/** Resolves with the dialog's one document, or null when the user cancels. */
async function getDocument(dialogResult) {
  try {
    const [firstDocument] = await dialogResult;
    return firstDocument;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** The system's open and save dialogs. */
export const documentPicker = {
  /** @returns {Promise<?{uri: string, size: ?number}>} Null when the user cancels. */
  pickZipFile: () => getDocument(pick({ type: ZIP_TYPE })),

  /** Copies a picked file into the caches directory, and resolves with the copy's path. */
  async createLocalCopy({ uri }) {
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'picked.zip' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return decodeURIComponent(copy.localUri.replace('file://', ''));
  },

  /** Deletes every copy, interrupted ones too. The library names each copy's directory with a UUID. */
  async deleteLocalCopies() {
    const names = await RNFS.readdir(RNFS.CachesDirectoryPath);
    for (const name of names.filter(isUuid)) {
      await RNFS.unlink(`${RNFS.CachesDirectoryPath}/${name}`);
    }
  },

  /** Copies a file, under its name, to where the user chooses. Resolves with false when they cancel. */
  async saveFile(path, mimeType) {
    const savedDocument = await getDocument(
      saveDocuments({
        sourceUris: [encodeURI(`file://${path}`)],
        fileName: path.split('/').pop(),
        mimeType,
        copy: true,
      }),
    );
    if (savedDocument?.error) {
      throw new Error(`saveDocuments failed: ${savedDocument.error}`);
    }
    return savedDocument !== null;
  },
};
