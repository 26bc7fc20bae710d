import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type {
  BackupFileService,
  FileTransferResult,
  PickedFile,
} from './services';

const MIME_TYPE = 'application/json';
/** ASCII, because the copy's URI is percent-encoded and RNFS does not decode it. */
const LOCAL_COPY_NAME = 'import.json';

/** react-native-share's FileProvider exposes the cache directory, not the files directory. */
async function writeCacheFile(fileName: string, text: string): Promise<string> {
  const path = `${RNFS.CachesDirectoryPath}/${fileName}`;
  await RNFS.writeFile(path, text, 'utf8');
  return `file://${path}`;
}

/** Resolves to null when the user closes the system dialog. */
async function catchCancellation<T>(request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** The file stays in the cache, because the receiving app may read it later. */
async function shareFile(
  fileName: string,
  text: string,
): Promise<FileTransferResult> {
  const { success } = await Share.open({
    url: await writeCacheFile(fileName, text),
    type: MIME_TYPE,
    failOnCancel: false,
  });
  return success ? 'completed' : 'cancelled';
}

async function saveFile(
  fileName: string,
  text: string,
): Promise<FileTransferResult> {
  const sourceUri = await writeCacheFile(fileName, text);
  const documents = await catchCancellation(
    saveDocuments({ sourceUris: [sourceUri], fileName, mimeType: MIME_TYPE }),
  );
  if (documents?.[0].error) {
    throw new Error(`saveDocuments failed: ${documents[0].error}`);
  }
  return documents ? 'completed' : 'cancelled';
}

/** Accepts every MIME type, because messaging apps and drives relabel JSON files. */
async function pickFile(maxByteCount: number): Promise<PickedFile> {
  const documents = await catchCancellation(pick());
  if (!documents) {
    return { status: 'cancelled' };
  }
  const [{ uri, size }] = documents;
  if (size !== null && size > maxByteCount) {
    return { status: 'tooLarge' };
  }
  // The provider may report no size, and RNFS cannot stat a content:// URI.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    return readLocalCopy(copy.localUri, maxByteCount);
  }
  // keepLocalCopy reports an empty file as an error.
  if (size === 0) {
    return { status: 'picked', text: '' };
  }
  throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
}

/** Also deletes the copy, with the directory that keepLocalCopy made for it. */
async function readLocalCopy(
  localUri: string,
  maxByteCount: number,
): Promise<PickedFile> {
  try {
    const { size } = await RNFS.stat(localUri);
    return size > maxByteCount
      ? { status: 'tooLarge' }
      : { status: 'picked', text: await RNFS.readFile(localUri, 'utf8') };
  } catch (error) {
    // A native failure has a code. An error from RNFS's UTF-8 decoder has none.
    if (isErrorWithCode(error)) {
      throw error;
    }
    return { status: 'notText' };
  } finally {
    await RNFS.unlink(localUri.slice(0, localUri.lastIndexOf('/')));
  }
}

export const backupFileService: BackupFileService = {
  shareFile,
  saveFile,
  pickFile,
};
