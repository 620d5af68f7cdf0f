import { createTestServices } from '../../../test/helpers/createTestServices';
import { createNote } from '../../../test/helpers/notes';
import {
  choosePhotos,
  createNoteWithPhotos,
  listPhotos,
  listReferencedPaths,
} from '../../../test/helpers/photos';

/** Runs `task` after the library has opened and before it returns its photos. */
function runWhilePicking({ photoPicker }, task) {
  const { choosePhotos: openLibrary } = photoPicker;
  jest
    .spyOn(photoPicker, 'choosePhotos')
    .mockImplementationOnce(async options => {
      await task();
      return openLibrary(options);
    });
}

describe('addPhotos', () => {
  test('stores a camera photo under a relative path, with its size', async () => {
    const { services, noteId } = await createNoteWithPhotos(0);

    await services.photos.addPhotos(noteId, 'camera');

    const [photo] = await listPhotos(services, noteId);
    expect(photo).toMatchObject({
      filePath: `photos/${photo.id}.jpg`,
      width: 800,
      height: 600,
    });
  });

  test('asks the picker for 2,048 pixels and the remaining number of photos', async () => {
    const { services, noteId } = await createNoteWithPhotos(7);

    await choosePhotos(services, noteId, 1);

    expect(services.deviceLog.listValues('choosePhotos').at(-1)).toEqual({
      maxSidePixels: 2048,
      maxCount: 3,
    });
  });

  test('deletes the picker’s files after copying them', async () => {
    const { services, noteId } = await createNoteWithPhotos(2);

    expect(services.fileSystem.listAllFiles()).toEqual(
      await listReferencedPaths(services, noteId),
    );
  });

  test('makes the first photo the thumbnail of the note’s card', async () => {
    const { services, noteId } = await createNoteWithPhotos(3);

    const [firstPhoto] = await listPhotos(services, noteId);
    const { items } = await services.notes.listNotes();
    expect(items[0].photoPath).toBe(firstPhoto.filePath);
  });

  test('keeps 10 photos of a selection of 12', async () => {
    const { services, noteId } = await createNoteWithPhotos(0);

    expect(await choosePhotos(services, noteId, 12)).toEqual({
      skippedCount: 2,
    });
    expect(await listPhotos(services, noteId)).toHaveLength(10);
  });

  test('does not open the camera for a note with 10 photos', async () => {
    const { services, noteId } = await createNoteWithPhotos(10);

    await expect(services.photos.addPhotos(noteId, 'camera')).rejects.toThrow(
      'A note holds up to 10 photos.',
    );
    expect(services.deviceLog.listValues('takePhoto')).toEqual([]);
  });

  test('leaves the note unedited when the picker is cancelled', async () => {
    const { services, noteId } = await createNoteWithPhotos(0);
    services.photoPicker.setStatus('cancelled');

    await services.photos.addPhotos(noteId, 'camera');

    expect(await services.notes.getNote(noteId)).toMatchObject({
      photos: [],
      isUserEdited: false,
    });
  });

  test.each([
    ['cameraDenied', 'permissionDenied'],
    ['libraryDenied', 'permissionDenied'],
    ['noCamera', 'noCamera'],
  ])('rejects picker status %s with code %s', async (status, code) => {
    const { services, noteId } = await createNoteWithPhotos(0);
    services.photoPicker.setStatus(status);

    await expect(
      services.photos.addPhotos(noteId, 'camera'),
    ).rejects.toMatchObject({ code });
  });

  test('follows a note that is merged while the picker is open', async () => {
    const { services, noteId } = await createNoteWithPhotos(0);
    const target = await createNote(services, ['Renew the passport']);
    runWhilePicking(services, () =>
      services.notes.mergeNotes(noteId, target.id),
    );

    await choosePhotos(services, noteId, 1);

    expect(await listPhotos(services, target.id)).toHaveLength(1);
  });

  test('rejects when a merge fills the note while the picker is open', async () => {
    const { services, noteId: fullNoteId } = await createNoteWithPhotos(10);
    const note = await createNote(services, ['Renew the passport']);
    runWhilePicking(services, () =>
      services.notes.mergeNotes(note.id, fullNoteId),
    );

    await expect(choosePhotos(services, note.id, 1)).rejects.toThrow(
      'A note holds up to 10 photos.',
    );
  });

  test('keeps no file for a note that is deleted while the picker is open', async () => {
    const { services, noteId } = await createNoteWithPhotos(0);
    runWhilePicking(services, () => services.notes.deleteNote(noteId));

    await expect(choosePhotos(services, noteId, 1)).rejects.toThrow(
      'That note was deleted',
    );
    expect(services.fileSystem.listAllFiles()).toEqual([]);
  });
});

describe('deletion', () => {
  test('deletePhoto removes the row and the file of that photo only', async () => {
    const { services, noteId } = await createNoteWithPhotos(2);
    const [first, second] = await listPhotos(services, noteId);

    await services.photos.deletePhoto(first);

    expect(await listPhotos(services, noteId)).toEqual([second]);
    expect(services.fileSystem.listAllFiles()).toEqual([
      `/app/documents/${second.filePath}`,
    ]);
  });

  test('deletePhoto removes a photo whose file is missing', async () => {
    const { services, noteId } = await createNoteWithPhotos(1);
    const [photo] = await listPhotos(services, noteId);
    await services.fileSystem.deletePath('/app/documents/photos');

    await services.photos.deletePhoto(photo);

    expect(await listPhotos(services, noteId)).toEqual([]);
  });

  test('deleteNote removes the note’s photo files', async () => {
    const { services, noteId } = await createNoteWithPhotos(2);

    await services.notes.deleteNote(noteId);

    expect(services.fileSystem.listAllFiles()).toEqual([]);
  });
});

test('getUri resolves a path against the current storage directory', async () => {
  const services = await createTestServices({
    storageDirectory: '/moved/documents',
  });

  expect(services.photos.getUri('photos/1.jpg')).toBe(
    'file:///moved/documents/photos/1.jpg',
  );
});
