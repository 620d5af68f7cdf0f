import samplePhotos from '../sampleData/samplePhotos.json';

const OUTPUT_DIRECTORY = '/app/caches/photo-picker';

/**
 * Returns the sample photos in rotation. Like the library on Android, it leaves its
 * files behind and lets the user select more than `maxCount`.
 */
export function createFakePhotoPicker({ deviceLog, fileSystem }) {
  let status = 'picked';
  let selectionCount = 1;
  let fileCount = 0;

  async function writeImage() {
    const { base64, width, height } =
      samplePhotos[fileCount % samplePhotos.length];
    fileCount += 1;
    const path = `${OUTPUT_DIRECTORY}/${fileCount}.jpg`;
    await fileSystem.createDirectory(OUTPUT_DIRECTORY);
    await fileSystem.writeFile(path, base64, 'base64');
    return { path, width, height };
  }

  async function pickImages(imageCount) {
    if (status === 'missingFile') {
      const path = `${OUTPUT_DIRECTORY}/missing.jpg`;
      return { status: 'picked', images: [{ path, width: 1, height: 1 }] };
    }
    const images = [];
    while (status === 'picked' && images.length < imageCount) {
      images.push(await writeImage());
    }
    return { status, images };
  }

  return {
    takePhoto(options) {
      deviceLog.record('takePhoto', options);
      return pickImages(1);
    },
    choosePhotos(options) {
      deviceLog.record('choosePhotos', options);
      return pickImages(selectionCount);
    },
    temporaryDirectories: [OUTPUT_DIRECTORY],

    /** @param {string} value A `PickerResult` status, or 'missingFile' for an image that cannot be copied. */
    setStatus(value) {
      status = value;
    },
    /** Sets the number of photos that the user selects in the library. */
    setSelectionCount(count) {
      selectionCount = count;
    },
  };
}
