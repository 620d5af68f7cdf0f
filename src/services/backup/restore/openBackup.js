import { sumBy } from '../../../utils/collections';
import { isOpenReminder } from '../../../utils/reminderState';
import { countPhotos } from '../noteRows';
import { scaleProgress } from '../progress';
import { extractBackup } from './extractBackup';
import { loadInventory } from './loadInventory';
import { readBackup } from './readBackup';

/**
 * @typedef {object} BackupSummary
 * @property {number} createdAt
 * @property {{notes: number, photos: number, reminders: number, amounts: number, notebooks: number}} counts
 * @property {number} storedNoteCount Notes whose sentences are all on the phone already.
 * @property {object} preferenceChanges The settings that restoring the preferences would change.
 */

/** A backup can switch AI organizing off, but never on. */
function getPreferenceChanges(preferences, current) {
  const restored = {
    ...preferences,
    aiEnabled: current.aiEnabled && preferences.aiEnabled,
  };
  return Object.fromEntries(
    Object.entries(restored).filter(([name, value]) => value !== current[name]),
  );
}

async function summarizeBackup(
  { database, settings },
  { createdAt, notes, notebooks, preferences },
) {
  const { noteByUtteranceId } = await database.read(loadInventory);
  const isStored = note =>
    note.utterances.every(({ id }) => noteByUtteranceId.has(id));
  return {
    createdAt,
    counts: {
      notes: notes.length,
      photos: countPhotos(notes),
      reminders: sumBy(
        notes,
        note => note.reminders.filter(isOpenReminder).length,
      ),
      amounts: sumBy(notes, note => note.moneyEntries.length),
      notebooks: notebooks.length,
    },
    storedNoteCount: notes.filter(isStored).length,
    preferenceChanges: getPreferenceChanges(preferences, settings.get()),
  };
}

/**
 * Lets the user choose a backup, extracts it into the scratch directory and validates it.
 *
 * @returns {Promise<?{backup: object, extracted: object, summary: BackupSummary}>} Null when the user cancels.
 */
export async function openBackup(dependencies, onProgress) {
  const pickedFile = await dependencies.documentPicker.pickZipFile();
  if (!pickedFile) {
    return null;
  }
  onProgress(0);
  const extracted = await extractBackup(
    dependencies,
    pickedFile,
    scaleProgress(onProgress, 0.1, 0.5),
  );
  const backup = await readBackup(
    dependencies.fileSystem,
    extracted,
    scaleProgress(onProgress, 0.5, 1),
  );
  return {
    backup,
    extracted,
    summary: await summarizeBackup(dependencies, backup),
  };
}
