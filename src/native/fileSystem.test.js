import RNFS from 'react-native-fs';
import { fileSystem } from './fileSystem';

jest.mock('react-native-fs', () => ({
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  hash: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('a new directory is excluded from iOS backups', async () => {
  await fileSystem.createDirectory('/documents/photos');

  expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/photos', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('deletePath unlinks an existing path', async () => {
  RNFS.exists.mockResolvedValue(true);

  await fileSystem.deletePath('/documents/a.jpg');

  expect(RNFS.unlink).toHaveBeenCalledWith('/documents/a.jpg');
});

test('deletePath skips a missing path, which unlink would reject', async () => {
  RNFS.exists.mockResolvedValue(false);

  await fileSystem.deletePath('/documents/a.jpg');

  expect(RNFS.unlink).not.toHaveBeenCalled();
});

test('getFreeBytes reads the internal storage', async () => {
  RNFS.getFSInfo.mockResolvedValue({ freeSpace: 100, freeSpaceEx: 900 });

  expect(await fileSystem.getFreeBytes()).toBe(100);
});

test('computeSha256 names the algorithm as both platforms expect it', async () => {
  await fileSystem.computeSha256('/documents/model');

  expect(RNFS.hash).toHaveBeenCalledWith('/documents/model', 'sha256');
});
