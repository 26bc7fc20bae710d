import { useState } from 'react';
import { MAX_BACKUP_BYTE_COUNT } from '../../backup/backupFile';
import {
  importBackup,
  previewImport,
  undoImport,
  type ImportMode,
  type ImportPreview,
} from '../../backup/importBackup';
import {
  parseBackup,
  type Backup,
  type BackupParseError,
} from '../../backup/parseBackup';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useStrings } from '../../hooks/useStrings';
import { useWordRepositories } from '../../hooks/useWordRepositories';
import { importStrings } from '../../localization/strings/backup';
import { commonStrings } from '../../localization/strings/common';
import type { PickedFile } from '../../native/services';
import type { WordRepositories } from '../../words/repositories';
import type { WordLists } from '../../words/types';

export type ImportState =
  | { status: 'idle' | 'reading' | 'readFailed' | 'writeFailed' }
  | { status: 'rejected'; cause: BackupParseError | 'tooLarge' | 'notText' }
  | { status: 'previewing'; backup: Backup; preview: ImportPreview }
  | {
      status: 'imported';
      mode: ImportMode;
      newCount: number;
      backup: Backup;
      previousLists: WordLists;
    };

interface BackupImport {
  state: ImportState;
  pickBackup(): Promise<void>;
  confirmImport(mode: ImportMode): void;
  cancelImport(): void;
  revertImport(): void;
}

export function useBackupImport(): BackupImport {
  const { undone } = useStrings(importStrings);
  const { saveFailed } = useStrings(commonStrings);
  const { backupFiles } = useServices();
  const repositories = useWordRepositories();
  const { showToast } = useToast();
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  async function pickBackup(): Promise<void> {
    setState({ status: 'reading' });
    try {
      const file = await backupFiles.pickFile(MAX_BACKUP_BYTE_COUNT);
      // Cancelling keeps the Undo of an earlier import.
      const stateOnCancel: ImportState =
        state.status === 'imported' ? state : { status: 'idle' };
      setState(inspectFile(file, repositories) ?? stateOnCancel);
    } catch {
      setState({ status: 'readFailed' });
    }
  }

  function confirmImport(mode: ImportMode): void {
    if (state.status !== 'previewing') {
      return;
    }
    const { backup, preview } = state;
    try {
      const previousLists = importBackup(repositories, backup, mode);
      const newCount = preview.newCount[mode];
      setState({ status: 'imported', mode, newCount, backup, previousLists });
    } catch {
      setState({ status: 'writeFailed' });
    }
  }

  function cancelImport(): void {
    setState({ status: 'idle' });
  }

  function revertImport(): void {
    if (state.status !== 'imported') {
      return;
    }
    try {
      undoImport(repositories, state.backup, state.previousLists);
      setState({ status: 'idle' });
      showToast({ message: undone });
    } catch {
      showToast({ message: saveFailed });
    }
  }

  return { state, pickBackup, confirmImport, cancelImport, revertImport };
}

/** Returns null when the user cancelled the picker. */
function inspectFile(
  file: PickedFile,
  repositories: WordRepositories,
): ImportState | null {
  const result = file.status === 'picked' ? parseBackup(file.text) : file;
  if (result.status === 'cancelled') {
    return null;
  }
  if (result.status !== 'parsed') {
    return { status: 'rejected', cause: result.status };
  }
  const preview = previewImport(repositories, result.backup);
  return { status: 'previewing', backup: result.backup, preview };
}
