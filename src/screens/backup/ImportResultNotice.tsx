import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useStrings } from '../../hooks/useStrings';
import { importStrings } from '../../localization/strings/backup';
import { wordsStrings } from '../../localization/strings/words';
import { useDrawerNavigation } from '../../navigation/routes';
import type { ImportState } from './useBackupImport';

interface ImportResultNoticeProps {
  state: ImportState;
  onUndo(): void;
}

export function ImportResultNotice({
  state,
  onUndo,
}: ImportResultNoticeProps): ReactElement | null {
  const strings = useStrings(importStrings);
  const { undo } = useStrings(wordsStrings);
  const navigation = useDrawerNavigation();

  switch (state.status) {
    case 'rejected':
      return (
        <Notice
          tone="danger"
          title={strings.notBackupFile}
          message={strings.rejections[state.cause]}
        />
      );
    case 'readFailed':
      return (
        <Notice
          tone="danger"
          title={strings.readFailedTitle}
          message={strings.readFailed}
        />
      );
    case 'writeFailed':
      return (
        <Notice
          tone="danger"
          title={strings.writeFailedTitle}
          message={strings.writeFailed}
        />
      );
    case 'imported':
      return (
        <Notice
          tone="success"
          title={strings.importedTitles[state.mode]}
          message={strings.formatAddedWords(state.newCount)}
          action={
            state.mode === 'replace'
              ? { label: undo, onPress: onUndo }
              : {
                  label: strings.viewWords,
                  onPress: () => navigation.navigate('MyWords'),
                }
          }
        />
      );
    default:
      return null;
  }
}
