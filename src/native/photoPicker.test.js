import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  TemporaryDirectoryPath: '/app/tmp/',
  CachesDirectoryPath: '/app/cache',
  ExternalCachesDirectoryPath: '/external/app/cache',
  ExternalDirectoryPath: '/external/app/files',
}));

const REQUEST = { maxSidePixels: 2048, maxCount: 3 };
const IMAGE = { path: '/1.jpg', width: 2048, height: 1536 };
const REENCODING_OPTIONS = {
  mediaType: 'photo',
  compressImageMaxWidth: 2048,
  compressImageMaxHeight: 2048,
  compressImageQuality: 0.8,
  forceJpg: true,
};

test('takePhoto requests a resized, re-encoded JPEG', async () => {
  ImageCropPicker.openCamera.mockResolvedValue(IMAGE);

  expect(await photoPicker.takePhoto(REQUEST)).toEqual({
    status: 'picked',
    images: [IMAGE],
  });
  expect(ImageCropPicker.openCamera).toHaveBeenLastCalledWith(
    REENCODING_OPTIONS,
  );
});

test('choosePhotos requests up to maxCount resized, re-encoded JPEGs', async () => {
  ImageCropPicker.openPicker.mockResolvedValue([IMAGE]);

  await photoPicker.choosePhotos(REQUEST);

  expect(ImageCropPicker.openPicker).toHaveBeenLastCalledWith({
    ...REENCODING_OPTIONS,
    multiple: true,
    maxFiles: 3,
  });
});

test.each([
  ['a file URI', { path: 'file:///1.jpg' }],
  ['a fractional size', { height: 1535.7 }],
])('choosePhotos normalizes %s', async (_, fields) => {
  ImageCropPicker.openPicker.mockResolvedValue([{ ...IMAGE, ...fields }]);

  expect((await photoPicker.choosePhotos(REQUEST)).images).toEqual([IMAGE]);
});

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_CAMERA_PERMISSION', 'cameraDenied'],
  ['E_NO_LIBRARY_PERMISSION', 'libraryDenied'],
  ['E_CAMERA_IS_NOT_AVAILABLE', 'noCamera'],
])('error code %s resolves with status %s', async (code, status) => {
  ImageCropPicker.openCamera.mockRejectedValue({ code });

  expect(await photoPicker.takePhoto(REQUEST)).toEqual({ status, images: [] });
});

test('any other error is rethrown', async () => {
  const error = { code: 'E_NO_IMAGE_DATA_FOUND' };
  ImageCropPicker.openCamera.mockRejectedValue(error);

  await expect(photoPicker.takePhoto(REQUEST)).rejects.toBe(error);
});

test('temporaryDirectories includes the directory of the library’s results', () => {
  expect(photoPicker.temporaryDirectories).toContain(
    Platform.select({
      ios: '/app/tmp/react-native-image-crop-picker',
      android: '/external/app/files/Pictures',
    }),
  );
});
