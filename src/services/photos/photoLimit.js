import { MAX_PHOTOS_PER_NOTE } from '../../constants/limits';
import { photoRepository } from '../../database/repositories/photoRepository';

export const PHOTO_LIMIT_MESSAGE = `A note holds up to ${MAX_PHOTOS_PER_NOTE} photos. Delete one to add another.`;

/** The number of photos that the note can still take. */
export async function getRemainingPhotoCount(connection, noteId) {
  const photos = await photoRepository.listByNote(connection, noteId);
  return MAX_PHOTOS_PER_NOTE - photos.length;
}
