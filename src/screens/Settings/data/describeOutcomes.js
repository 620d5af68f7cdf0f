import { MAX_PHOTOS_PER_NOTE } from '../../../constants/limits';
import { formatCount } from '../../../utils/text';

/** Formats `{note: 3, photo: 0, review: 1}` as "3 notes and 1 review". */
function formatCounts(countByNoun) {
  return Object.entries(countByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ')
    .replace(/, (?!.*, )/, ' and ');
}

/** @returns {import('./OutcomeDialog').Outcome} */
export function describeBackup({ noteCount, photoCount, missingPhotoCount }) {
  const contents =
    formatCounts({ note: noteCount, photo: photoCount }) ||
    'your notebooks and preferences';
  const warning = {
    title: `${formatCount(missingPhotoCount, 'photo was', 'photos were')} left out`,
    message: `${missingPhotoCount === 1 ? 'Its file is' : 'Their files are'} no longer on this phone.`,
  };
  return {
    title: 'Backup saved',
    message: `It holds ${contents}. Anyone with the file can read it, so keep it somewhere private, off this phone.`,
    warning: missingPhotoCount > 0 ? warning : null,
  };
}

/** @returns {import('./OutcomeDialog').Outcome} */
export function describeRestore(result, { includesPreferences }) {
  const { extendedNoteCount, skippedPhotoCount } = result;
  const additions = formatCounts({
    note: result.noteCount,
    photo: result.photoCount,
    notebook: result.notebookCount,
    review: result.reviewCount,
  });
  const sentences = [
    additions && `Added ${additions}.`,
    extendedNoteCount > 0 &&
      `Filled in ${formatCount(extendedNoteCount, 'note')} you already had.`,
    includesPreferences && 'Your preferences are back.',
  ].filter(Boolean);
  const warning = {
    title: `${formatCount(skippedPhotoCount, 'photo')} didn’t fit`,
    message: `A note holds up to ${MAX_PHOTOS_PER_NOTE}. The backup file still has every photo.`,
  };
  return {
    title: sentences.length > 0 ? 'Backup restored' : 'Nothing to add',
    message:
      sentences.join(' ') || 'This phone already has every note in the backup.',
    warning: skippedPhotoCount > 0 ? warning : null,
  };
}
