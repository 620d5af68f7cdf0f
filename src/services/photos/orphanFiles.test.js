import { restartServices } from '../../../test/helpers/createTestServices';
import {
  choosePhotos,
  createNoteWithPhotos,
  listReferencedPaths,
} from '../../../test/helpers/photos';

/** The index of each write that adding two photos makes. */
async function listWriteIndexes() {
  const { services, noteId } = await createNoteWithPhotos(0);
  const initialCount = services.writeFaults.getWriteCount();
  await choosePhotos(services, noteId, 2);
  return [...Array(services.writeFaults.getWriteCount() - initialCount).keys()];
}

test('files match rows after any one write fails', async () => {
  for (const writeIndex of await listWriteIndexes()) {
    const { services, noteId } = await createNoteWithPhotos(0);
    services.writeFaults.failWrite(writeIndex);

    await Promise.allSettled([choosePhotos(services, noteId, 2)]);

    const storedPaths = services.fileSystem
      .listAllFiles()
      .filter(path => path.startsWith('/app/documents/'));
    expect(storedPaths).toEqual(await listReferencedPaths(services, noteId));
  }
});

test('files match rows on the launch after a crash at any write', async () => {
  for (const writeIndex of await listWriteIndexes()) {
    const { services, noteId } = await createNoteWithPhotos(0);
    const crash = services.writeFaults.crashAtWrite(writeIndex);
    choosePhotos(services, noteId, 2);
    await crash;

    const restarted = await restartServices(services);
    restarted.photos.start();
    const paths = await restarted.photos.runExclusive(
      restarted.fileSystem.listAllFiles,
    );

    expect(paths).toEqual(await listReferencedPaths(restarted, noteId));
  }
});

test('deleteOrphanFiles keeps a file whose row is about to be committed', async () => {
  const { services, noteId } = await createNoteWithPhotos(0);
  const { copyFile } = services.fileSystem;
  let cleanup;
  services.fileSystem.copyFile = async (sourcePath, targetPath) => {
    await copyFile(sourcePath, targetPath);
    cleanup ??= services.photos.deleteOrphanFiles();
  };

  await choosePhotos(services, noteId, 5);
  await cleanup;

  expect(services.fileSystem.listAllFiles()).toHaveLength(5);
});
