import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useStrings } from '../../hooks/useStrings';
import { importStrings } from '../../localization/strings/backup';
import { useDrawerNavigation } from '../../navigation/routes';
import type { ImportState } from './useBackupImport';

interface ImportResultNoticeProps {
  state: ImportState;
}

export function ImportResultNotice({
  state,
}: ImportResultNoticeProps): ReactElement | null {
  const strings = useStrings(importStrings);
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
    case 'writeFailed':
      return <Notice tone="danger" {...strings[state.status]} />;
    case 'merged':
      return (
        <Notice
          tone="success"
          title={strings.merged}
          message={strings.formatAddedWords(state.newCount)}
          action={{
            label: strings.viewWords,
            onPress: () => navigation.navigate('MyWords'),
          }}
        />
      );
    default:
      return null;
  }
}
