import type { BackupFileService } from '../src/native/services';

/** By default an export completes and the document picker is cancelled. */
export function createFakeBackupFileService(): jest.Mocked<BackupFileService> {
  return {
    shareFile: jest.fn().mockResolvedValue('completed'),
    saveFile: jest.fn().mockResolvedValue('completed'),
    pickFile: jest.fn().mockResolvedValue({ status: 'cancelled' }),
  };
}
