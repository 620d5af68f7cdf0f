import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { zip: 'zip', allFiles: 'allFiles' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  readdir: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('pickZipFile resolves with the chosen file', async () => {
  pick.mockResolvedValue([{ uri: 'content://backup', size: 10 }]);

  expect(await documentPicker.pickZipFile()).toEqual({
    uri: 'content://backup',
    size: 10,
  });
});

test('pickZipFile resolves with null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickZipFile()).toBeNull();
});

test('pickZipFile rejects on any other failure', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pickZipFile()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});

test('createLocalCopy decodes the copy’s URI to a path', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///app%20caches/picked.zip' },
  ]);

  expect(
    await documentPicker.createLocalCopy({ uri: 'content://backup' }),
  ).toBe('/app caches/picked.zip');
});

test('createLocalCopy rejects when the library resolves with an error', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(
    documentPicker.createLocalCopy({ uri: 'content://backup' }),
  ).rejects.toThrow('ENOSPC');
});

test('deleteLocalCopies deletes only the library’s directories', async () => {
  RNFS.readdir.mockResolvedValue([
    'temporary',
    '6F9619FF-8B86-4011-B42D-00C04FC964FF',
  ]);

  await documentPicker.deleteLocalCopies();

  expect(RNFS.unlink.mock.calls).toEqual([
    ['/caches/6F9619FF-8B86-4011-B42D-00C04FC964FF'],
  ]);
});

test('saveFile offers an encoded URI under the file’s name', async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);

  await documentPicker.saveFile('/app caches/ledger.csv', 'text/csv');

  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: ['file:///app%20caches/ledger.csv'],
    fileName: 'ledger.csv',
    mimeType: 'text/csv',
    copy: true,
  });
});

test('saveFile resolves with false when the user cancels', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.saveFile('/ledger.csv', 'text/csv')).toBe(false);
});

test('saveFile rejects when Android resolves with a write error', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No output stream found' }]);

  await expect(
    documentPicker.saveFile('/ledger.csv', 'text/csv'),
  ).rejects.toThrow('No output stream found');
});
