import { UserFacingError } from '../../utils/errors';

/** Sharp on a phone screen, at a tenth of a camera original's file size. */
const MAX_PHOTO_SIDE_PIXELS = 2048;

const FAILURES_BY_STATUS = {
  cameraDenied: {
    code: 'permissionDenied',
    message: 'Allow camera access to take a photo.',
  },
  libraryDenied: {
    code: 'permissionDenied',
    message: 'Allow access to your photos to add one.',
  },
  noCamera: {
    code: 'noCamera',
    message: 'No camera is available. Choose from your photos instead.',
  },
};

/**
 * Opens the camera or the photo library. Resolves with no images when the user cancels.
 *
 * @param {object} photoPicker
 * @param {{source: 'camera'|'library', maxCount: number}} request
 */
export async function pickImages(photoPicker, { source, maxCount }) {
  const options = { maxSidePixels: MAX_PHOTO_SIDE_PIXELS, maxCount };
  const { status, images } =
    source === 'camera'
      ? await photoPicker.takePhoto(options)
      : await photoPicker.choosePhotos(options);
  const failure = FAILURES_BY_STATUS[status];
  if (failure) {
    throw new UserFacingError(failure.message, { code: failure.code });
  }
  return images;
}
