import type {
  BackupFileService,
  FileTransferResult,
  PickedFile,
} from '../src/native/services';

async function downloadFile(
  fileName: string,
  text: string,
): Promise<FileTransferResult> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([text], { type: 'application/json' }),
  );
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return 'completed';
}

function openFileDialog(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function pickFile(maxByteCount: number): Promise<PickedFile> {
  const file = await openFileDialog();
  if (!file) {
    return { status: 'cancelled' };
  }
  if (file.size > maxByteCount) {
    return { status: 'tooLarge' };
  }
  const bytes = await file.arrayBuffer();
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return { status: 'picked', text };
  } catch {
    return { status: 'notText' };
  }
}

/** Stands in for the share sheet and the document picker. */
export const browserBackupFileService: BackupFileService = {
  shareFile: downloadFile,
  saveFile: downloadFile,
  pickFile,
};
