import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import ImageCropPicker from 'react-native-image-crop-picker';

/**
 * @typedef {object} PickerResult
 * @property {'picked'|'cancelled'|'cameraDenied'|'libraryDenied'|'noCamera'} status
 * @property {{path: string, width: number, height: number}[]} images
 *   JPEG files without location data, in one of `temporaryDirectories`.
 */

const STATUS_BY_ERROR_CODE = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_CAMERA_PERMISSION: 'cameraDenied',
  E_NO_LIBRARY_PERMISSION: 'libraryDenied',
  E_CAMERA_IS_NOT_AVAILABLE: 'noCamera',
  E_CANNOT_LAUNCH_CAMERA: 'noCamera',
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: 'noCamera',
};

function createOptions(maxSidePixels) {
  return {
    mediaType: 'photo',
    compressImageMaxWidth: maxSidePixels,
    compressImageMaxHeight: maxSidePixels,
    // Re-encoding drops the EXIF location. A quality below 1 forces it on Android, and `forceJpg` on iOS.
    compressImageQuality: 0.8,
    forceJpg: true,
  };
}

/** Android reports a URI as the path, and iOS reports fractional sizes after scaling. */
function normalizeImage({ path, width, height }) {
  return {
    path: path.replace(/^file:\/\//, ''),
    width: Math.round(width),
    height: Math.round(height),
  };
}

/** `selection` resolves with one image from the camera, or an array from the library. */
async function toPickerResult(selection) {
  try {
    const images = [await selection].flat();
    return { status: 'picked', images: images.map(normalizeImage) };
  } catch (error) {
    const status = STATUS_BY_ERROR_CODE[error.code];
    if (!status) {
      throw error;
    }
    return { status, images: [] };
  }
}

export const photoPicker = {
  /** @returns {Promise<PickerResult>} */
  takePhoto: ({ maxSidePixels }) =>
    toPickerResult(ImageCropPicker.openCamera(createOptions(maxSidePixels))),

  /**
   * Android ignores `maxCount` on a phone without the system photo picker.
   *
   * @returns {Promise<PickerResult>}
   */
  choosePhotos: ({ maxSidePixels, maxCount }) =>
    toPickerResult(
      ImageCropPicker.openPicker({
        ...createOptions(maxSidePixels),
        multiple: true,
        maxFiles: maxCount,
      }),
    ),

  /**
   * The app's own directories in which the library leaves its results and, on Android,
   * full-size originals. Its `clean` empties only one, and asks for a permission first.
   */
  temporaryDirectories: Platform.select({
    // NSTemporaryDirectory ends with a slash.
    ios: [`${RNFS.TemporaryDirectoryPath}react-native-image-crop-picker`],
    android: [
      `${RNFS.CachesDirectoryPath}/react-native-image-crop-picker`,
      `${RNFS.ExternalCachesDirectoryPath}/temp`,
      `${RNFS.ExternalDirectoryPath}/Pictures`,
    ],
  }),
};
