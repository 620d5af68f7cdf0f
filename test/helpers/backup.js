import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createNote } from './notes';

/** Creates a note with two utterances, a phone number, a link, a reminder, an amount, a checklist item and a photo. */
export async function createRichNote(services) {
  const { id } = await createNote(services, [
    'Call the vet on 555 010 0123 on Friday, see example.com',
    'Paid the $40 deposit',
  ]);
  await services.checklists.addItem(id, 'Carrier');
  await services.photos.addPhotos(id, 'library');
  return services.notes.getNote(id);
}

/** Backs up, and resolves with the bytes of the saved zip file. */
export async function createBackupFile(services) {
  await services.backup.saveBackup();
  return services.documentPicker.dialogs.getSavedFile().bytes;
}

/** Picks `file` for Restore, and resolves with its summary. */
export function chooseBackupFile(services, file) {
  services.documentPicker.dialogs.setFileToOpen(file);
  return services.backup.chooseBackup();
}

export async function restoreFile(
  services,
  file,
  { includesPreferences = false } = {},
) {
  await chooseBackupFile(services, file);
  return services.backup.restoreChosenBackup({ includesPreferences });
}

/** Returns a copy of a zip file. `changes` holds the new text of each path, or null to remove it. */
export function replaceEntries(file, changes) {
  const entries = unzipSync(file);
  for (const [path, text] of Object.entries(changes)) {
    if (text === null) {
      delete entries[path];
    } else {
      entries[path] = strToU8(text);
    }
  }
  return zipSync(entries);
}

export const readEntry = (file, path) => strFromU8(unzipSync(file)[path]);

/** Returns a copy of a zip file in which `edit` has mutated the JSON at `path`. */
export function editJsonEntry(file, path, edit) {
  const json = JSON.parse(readEntry(file, path));
  edit(json);
  return replaceEntries(file, { [path]: JSON.stringify(json) });
}

/** The rows of every table, and as `files` the contents of every file, by its path relative to app storage. */
export function readStoredData({ sqlite, fileSystem }) {
  const tables = sqlite
    .query("SELECT name FROM sqlite_master WHERE type = 'table'")
    .map(({ name }) => [
      name,
      sqlite.query(`SELECT * FROM ${name} ORDER BY 1, 2`),
    ]);
  const files = fileSystem
    .listAllFiles()
    .map(path => [
      path.replace(`${fileSystem.storageDirectory}/`, ''),
      fileSystem.readBytes(path).toString('base64'),
    ]);
  return { ...Object.fromEntries(tables), files: Object.fromEntries(files) };
}
