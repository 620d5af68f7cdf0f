import { PHOTO_DIRECTORY } from '../../../src/services/photos/photoStorage';

const PICKER_STATUSES = {
  'Returns photos': 'picked',
  'Is cancelled': 'cancelled',
  'Camera denied': 'cameraDenied',
  'Library denied': 'libraryDenied',
  'No camera': 'noCamera',
  'Copy fails': 'missingFile',
};

/** @returns {import('../renderPanel').Control[]} */
export function createPhotoControls({ photoPicker, fileSystem }) {
  return [
    {
      label: 'Picker',
      options: Object.keys(PICKER_STATUSES),
      apply: option => photoPicker.setStatus(PICKER_STATUSES[option]),
    },
    {
      label: 'Photos selected',
      options: ['1', '3', '12'],
      apply: option => photoPicker.setSelectionCount(Number(option)),
    },
    {
      label: 'Delete photo files',
      apply: () =>
        fileSystem.deletePath(
          `${fileSystem.storageDirectory}/${PHOTO_DIRECTORY}`,
        ),
    },
  ];
}
