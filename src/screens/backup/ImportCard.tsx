import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Notice } from '../../components/Notice';
import { useStrings } from '../../hooks/useStrings';
import { importStrings } from '../../localization/strings/backup';
import { wordsStrings } from '../../localization/strings/words';
import { ImportPreviewSheet } from './ImportPreviewSheet';
import { ImportResultNotice } from './ImportResultNotice';
import { useBackupImport } from './useBackupImport';

export function ImportCard(): ReactElement {
  const strings = useStrings(importStrings);
  const { undo } = useStrings(wordsStrings);
  const {
    state,
    replacement,
    pickBackup,
    confirmImport,
    cancelImport,
    undoReplacement,
  } = useBackupImport();
  return (
    <>
      <Card>
        <CardHeader
          icon="download"
          tint="green"
          title={strings.title}
          subtitle={strings.subtitle}
        />
        <ImportResultNotice state={state} />
        {replacement && (
          <Notice
            tone="success"
            title={strings.replaced}
            message={strings.formatAddedWords(replacement.newCount)}
            action={{ label: undo, onPress: undoReplacement }}
          />
        )}
        <Button
          variant="outline"
          label={strings.import}
          busy={state.status === 'reading'}
          onPress={pickBackup}
        />
      </Card>
      {state.status === 'previewing' && (
        <ImportPreviewSheet
          exportedAt={state.backup.exportedAt}
          preview={state.preview}
          onConfirm={confirmImport}
          onClose={cancelImport}
        />
      )}
    </>
  );
}
