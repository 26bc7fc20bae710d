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
  | { status: 'merged'; newCount: number };

interface Replacement {
  newCount: number;
  backup: Backup;
  previousLists: WordLists;
}

interface BackupImport {
  state: ImportState;
  /** The latest Replace that has not been undone. */
  replacement: Replacement | undefined;
  pickBackup(): Promise<void>;
  confirmImport(mode: ImportMode): void;
  cancelImport(): void;
  undoReplacement(): void;
}

export function useBackupImport(): BackupImport {
  const strings = useStrings(importStrings);
  const { saveFailed } = useStrings(commonStrings);
  const { backupFiles } = useServices();
  const repositories = useWordRepositories();
  const { showToast } = useToast();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  // Newest first. These hold the only copy of the replaced words, so they outlive `state`.
  const [replacements, setReplacements] = useState<Replacement[]>([]);

  async function pickBackup(): Promise<void> {
    setState({ status: 'reading' });
    try {
      const file = await backupFiles.pickFile(MAX_BACKUP_BYTE_COUNT);
      setState(inspectFile(file, repositories));
    } catch {
      setState({ status: 'readFailed' });
    }
  }

  function confirmImport(mode: ImportMode): void {
    if (state.status !== 'previewing') {
      return;
    }
    const { backup, preview } = state;
    const newCount = preview.newCount[mode];
    try {
      const previousLists = importBackup(repositories, backup, mode);
      if (mode === 'merge') {
        setState({ status: 'merged', newCount });
      } else {
        setState({ status: 'idle' });
        setReplacements([{ newCount, backup, previousLists }, ...replacements]);
      }
    } catch {
      setState({ status: 'writeFailed' });
    }
  }

  function undoReplacement(): void {
    const [{ backup, previousLists }, ...earlierReplacements] = replacements;
    try {
      const overLimitCount = undoImport(repositories, backup, previousLists);
      setReplacements(earlierReplacements);
      showToast({
        message:
          overLimitCount > 0
            ? strings.formatUndoOverLimit(overLimitCount)
            : strings.undone,
      });
    } catch {
      showToast({ message: saveFailed });
    }
  }

  return {
    state,
    replacement: replacements[0],
    pickBackup,
    confirmImport,
    cancelImport: () => setState({ status: 'idle' }),
    undoReplacement,
  };
}

function inspectFile(
  file: PickedFile,
  repositories: WordRepositories,
): ImportState {
  const result = file.status === 'picked' ? parseBackup(file.text) : file;
  if (result.status === 'cancelled') {
    return { status: 'idle' };
  }
  if (result.status !== 'parsed') {
    return { status: 'rejected', cause: result.status };
  }
  const preview = previewImport(repositories, result.backup);
  return { status: 'previewing', backup: result.backup, preview };
}
