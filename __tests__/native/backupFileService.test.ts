import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { backupFileService } from '../../src/native/backupFileService';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const MAX_BYTE_COUNT = 100;

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => jest.resetAllMocks());

describe('shareFile', () => {
  test('shares a file from the cache directory', async () => {
    Share.open.mockResolvedValue({ success: true });
    expect(await backupFileService.shareFile('words.json', '{}')).toBe(
      'completed',
    );
    expect(RNFS.writeFile).toHaveBeenCalledWith(
      '/cache/words.json',
      '{}',
      'utf8',
    );
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/words.json',
      type: 'application/json',
      failOnCancel: false,
    });
  });

  test('reports a dismissed sheet as cancelled', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });
    expect(await backupFileService.shareFile('words.json', '{}')).toBe(
      'cancelled',
    );
  });

  test('opens no sheet when the file cannot be written', async () => {
    RNFS.writeFile.mockRejectedValue(createNativeError('ENOSPC'));
    await expect(
      backupFileService.shareFile('words.json', '{}'),
    ).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });
});

describe('saveFile', () => {
  test('copies the cache file to the chosen document', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://1', error: null }]);
    expect(await backupFileService.saveFile('words.json', '{}')).toBe(
      'completed',
    );
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/words.json'],
      fileName: 'words.json',
      mimeType: 'application/json',
    });
  });

  test('reports a closed dialog as cancelled', async () => {
    saveDocuments.mockRejectedValue(createNativeError('OPERATION_CANCELED'));
    expect(await backupFileService.saveFile('words.json', '{}')).toBe(
      'cancelled',
    );
  });

  test('rejects when the response holds an error', async () => {
    saveDocuments.mockResolvedValue([
      { uri: 'content://1', error: 'No output stream' },
    ]);
    await expect(
      backupFileService.saveFile('words.json', '{}'),
    ).rejects.toThrow('No output stream');
  });
});

describe('pickFile', () => {
  const pickFile = () => backupFileService.pickFile(MAX_BYTE_COUNT);

  beforeEach(() => {
    pick.mockResolvedValue([{ uri: 'content://1', size: null, type: null }]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/uuid/import.json' },
    ]);
    RNFS.stat.mockResolvedValue({ size: MAX_BYTE_COUNT });
    RNFS.readFile.mockResolvedValue('{}');
  });

  test('reads a file of unknown size and type', async () => {
    expect(await pickFile()).toEqual({ status: 'picked', text: '{}' });
  });

  test('deletes the local copy', async () => {
    await pickFile();
    expect(RNFS.unlink).toHaveBeenCalledWith('file:///cache/uuid');
  });

  test('reports a closed picker as cancelled', async () => {
    pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));
    expect(await pickFile()).toEqual({ status: 'cancelled' });
  });

  test('does not copy a file that is known to be too large', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', size: MAX_BYTE_COUNT + 1 }]);
    expect(await pickFile()).toEqual({ status: 'tooLarge' });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('does not read a copy that is too large', async () => {
    RNFS.stat.mockResolvedValue({ size: MAX_BYTE_COUNT + 1 });
    expect(await pickFile()).toEqual({ status: 'tooLarge' });
    expect(RNFS.readFile).not.toHaveBeenCalled();
  });

  test('reports invalid UTF-8 as not text', async () => {
    RNFS.readFile.mockRejectedValue(new Error('Invalid UTF-8 detected'));
    expect(await pickFile()).toEqual({ status: 'notText' });
  });

  test('reads an empty file as empty text', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', size: 0 }]);
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No data was copied' },
    ]);
    expect(await pickFile()).toEqual({ status: 'picked', text: '' });
  });

  test('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No input stream' },
    ]);
    await expect(pickFile()).rejects.toThrow('No input stream');
  });

  test('rejects when the read fails', async () => {
    RNFS.readFile.mockRejectedValue(createNativeError('ENOENT'));
    await expect(pickFile()).rejects.toThrow('ENOENT');
  });
});
