import { useState } from 'react';
import {
  exceedsSizeLimit,
  getBackupFileName,
  serializeBackup,
} from '../../backup/backupFile';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useStrings } from '../../hooks/useStrings';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useWordRepositories } from '../../hooks/useWordRepositories';
import { exportStrings } from '../../localization/strings/backup';

type ExportMethod = 'shareFile' | 'saveFile';
type ExportError = 'tooLarge' | 'writeFailed';

interface BackupExport {
  pendingMethod: ExportMethod | null;
  error: ExportError | null;
  exportBackup(method: ExportMethod): Promise<void>;
}

export function useBackupExport(): BackupExport {
  const strings = useStrings(exportStrings);
  const { backupFiles } = useServices();
  const { userWords, hiddenWords } = useWordRepositories();
  const updateSettings = useUpdateSettings();
  const { showToast } = useToast();
  const [pendingMethod, setPendingMethod] = useState<ExportMethod | null>(null);
  const [error, setError] = useState<ExportError | null>(null);

  async function exportBackup(method: ExportMethod): Promise<void> {
    const exportDate = new Date();
    const words = userWords.readWords().items;
    const hidden = hiddenWords.readWords().items;
    const text = serializeBackup({ words, hidden }, exportDate);
    if (exceedsSizeLimit(text)) {
      setError('tooLarge');
      return;
    }
    setError(null);
    setPendingMethod(method);
    try {
      const fileName = getBackupFileName(exportDate);
      if ((await backupFiles[method](fileName, text)) === 'completed') {
        showToast({ message: strings.exported });
        updateSettings({ lastExportAt: exportDate.toISOString() });
      }
    } catch {
      setError('writeFailed');
    } finally {
      setPendingMethod(null);
    }
  }

  return { pendingMethod, error, exportBackup };
}
