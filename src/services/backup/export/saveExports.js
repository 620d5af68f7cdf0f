import { backupRepository } from '../../../database/repositories/backupRepository';
import { notebookRepository } from '../../../database/repositories/notebookRepository';
import { splitIntoChunks } from '../../../utils/collections';
import { UserFacingError } from '../../../utils/errors';
import { loadAllNotes } from '../loadAllNotes';
import { mapWithProgress } from '../progress';
import { getOutputPath, getScratchDirectory } from '../scratchFiles';
import { formatLedgerCsv } from './formatLedgerCsv';
import { formatNotesMarkdown } from './formatNotesMarkdown';

/** react-native-fs encodes each write in one blocking JavaScript call. */
const PARTS_PER_WRITE = 500;

async function saveTextFile(
  { fileSystem, documentPicker },
  { path, mimeType, parts },
  onProgress,
) {
  await fileSystem.createDirectory(getScratchDirectory(fileSystem));
  await mapWithProgress(
    splitIntoChunks(parts, PARTS_PER_WRITE),
    onProgress,
    chunk => fileSystem.appendFile(path, chunk.join(''), 'utf8'),
  );
  return documentPicker.saveFile(path, mimeType);
}

/** Saves all notes as one Markdown file. Resolves with false when the user cancels. */
export async function exportNotes(dependencies, onProgress) {
  const { database, region } = dependencies;
  onProgress(0);
  const rows = await database.read(async connection => ({
    notebooks: await notebookRepository.listAll(connection),
    notes: await loadAllNotes(connection),
  }));
  if (rows.notes.length === 0) {
    throw new UserFacingError('There are no notes to export yet.');
  }
  const file = {
    path: getOutputPath(dependencies, 'notes', 'md'),
    mimeType: 'text/markdown',
    parts: formatNotesMarkdown(rows, region.getFormatter()),
  };
  return saveTextFile(dependencies, file, onProgress);
}

/** Saves all money entries as a CSV file. Resolves with false when the user cancels. */
export async function exportLedger(dependencies, onProgress) {
  const { database, region } = dependencies;
  onProgress(0);
  const rows = await database.read(backupRepository.listLedgerRows);
  if (rows.length === 0) {
    throw new UserFacingError('There are no amounts to export yet.');
  }
  const file = {
    path: getOutputPath(dependencies, 'ledger', 'csv'),
    mimeType: 'text/csv',
    parts: formatLedgerCsv(rows, region.getFormatter()),
  };
  return saveTextFile(dependencies, file, onProgress);
}
