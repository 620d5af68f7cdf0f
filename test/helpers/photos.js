import { createTestServices } from './createTestServices';
import { createNote } from './notes';

export async function createNoteWithPhotos(photoCount) {
  const services = await createTestServices();
  const { id: noteId } = await createNote(services, ['Paint the hallway']);
  await choosePhotos(services, noteId, photoCount);
  return { services, noteId };
}

export function choosePhotos(services, noteId, photoCount) {
  services.photoPicker.setSelectionCount(photoCount);
  return services.photos.addPhotos(noteId, 'library');
}

export async function listPhotos(services, noteId) {
  return (await services.notes.getNote(noteId)).photos;
}

/** The absolute path of each of the note's photos. */
export async function listReferencedPaths(services, noteId) {
  const photos = await listPhotos(services, noteId);
  return photos.map(photo => `/app/documents/${photo.filePath}`);
}
