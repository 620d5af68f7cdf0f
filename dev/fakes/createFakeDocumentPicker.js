const COPY_DIRECTORY = '/app/caches/document-picker';

/**
 * @typedef {object} FileDialogs
 * @property {() => Promise<?Uint8Array>} openFile Resolves with null when the user cancels.
 * @property {(file: {name: string, mimeType: string, bytes: Uint8Array}) => Promise<boolean>} saveFile
 */

/** Dialogs that answer at once. Opening gives the file saved last, until `setFileToOpen`. */
function createScriptedDialogs() {
  let savedFile = null;
  let bytesToOpen = null;
  let isCancelling = false;
  return {
    openFile: async () => (isCancelling ? null : bytesToOpen),
    async saveFile(file) {
      if (!isCancelling) {
        savedFile = file;
        bytesToOpen = file.bytes;
      }
      return !isCancelling;
    },
    getSavedFile: () => savedFile,
    setFileToOpen(bytes) {
      bytesToOpen = new Uint8Array(bytes);
    },
    setCancelling(value) {
      isCancelling = value;
    },
  };
}

/** @param {FileDialogs} [dialogs] */
export function createFakeDocumentPicker(
  { fileSystem },
  dialogs = createScriptedDialogs(),
) {
  return {
    async pickZipFile() {
      const bytes = await dialogs.openFile();
      return bytes && { size: bytes.length, bytes };
    },
    async createLocalCopy({ bytes }) {
      // As on Android.
      if (bytes.length === 0) {
        throw new Error('No data was copied to the destination file');
      }
      const path = `${COPY_DIRECTORY}/picked.zip`;
      await fileSystem.createDirectory(COPY_DIRECTORY);
      await fileSystem.writeBytes(path, bytes);
      return path;
    },
    async deleteLocalCopies() {
      if (await fileSystem.exists(COPY_DIRECTORY)) {
        await fileSystem.deletePath(COPY_DIRECTORY);
      }
    },
    saveFile: (path, mimeType) =>
      dialogs.saveFile({
        name: path.split('/').pop(),
        mimeType,
        bytes: fileSystem.readBytes(path),
      }),

    dialogs,
  };
}
