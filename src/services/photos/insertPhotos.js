import { noteRepository } from '../../database/repositories/noteRepository';
import { photoRepository } from '../../database/repositories/photoRepository';
import { UserFacingError } from '../../utils/errors';
import { writeUserEdit } from '../notes/editNote';
import { getRemainingPhotoCount, PHOTO_LIMIT_MESSAGE } from './photoLimit';

/** Commits the rows of `photos`. The note may have been merged or deleted while the picker was open. */
export function insertPhotos({ database, clock }, noteId, photos) {
  return database.runInTransaction(async transaction => {
    const note = await noteRepository.findFollowingMerge(transaction, noteId);
    if (!note) {
      throw new UserFacingError(
        'That note was deleted, so no photo was added.',
      );
    }
    if (photos.length > (await getRemainingPhotoCount(transaction, note.id))) {
      throw new UserFacingError(PHOTO_LIMIT_MESSAGE);
    }
    const now = clock.now();
    await photoRepository.insertAll(
      transaction,
      photos.map(photo => ({ ...photo, noteId: note.id, addedAt: now })),
    );
    await writeUserEdit(transaction, { noteId: note.id, now });
  });
}
