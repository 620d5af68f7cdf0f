import { DeviceEventEmitter, NativeModules } from 'react-native';
import { archive } from './archive';

// The library's JavaScript runs, on a stand-in for its native module.
const nativeModule = {
  zipFolder: jest.fn(),
  listContents: jest.fn(),
  unzip: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNZipArchive = nativeModule;

const emitProgress = progress =>
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });

test('createArchive stores a directory at compression level 0', async () => {
  await archive.createArchive('/staged', '/backup.zip');

  expect(nativeModule.zipFolder).toHaveBeenCalledWith(
    '/staged',
    '/backup.zip',
    0,
  );
});

test('listEntries resolves with the native entries', async () => {
  const entries = [
    { path: 'backup.json', size: 2, isDirectory: false, isEncrypted: false },
  ];
  nativeModule.listContents.mockResolvedValue(entries);

  expect(await archive.listEntries('/backup.zip')).toEqual(entries);
});

test('extractArchive reports progress', async () => {
  const onProgress = jest.fn();
  nativeModule.unzip.mockImplementation(async () => emitProgress(0.5));

  await archive.extractArchive('/backup.zip', '/scratch', onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('a failed extraction stops listening for progress', async () => {
  const onProgress = jest.fn();
  nativeModule.unzip.mockRejectedValue(new Error('corrupt archive'));

  await expect(
    archive.extractArchive('/backup.zip', '/scratch', onProgress),
  ).rejects.toThrow('corrupt archive');
  emitProgress(1);

  expect(onProgress).not.toHaveBeenCalled();
});
