import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { useStrings } from '../../hooks/useStrings';
import { importStrings } from '../../localization/strings/backup';
import { ImportPreviewSheet } from './ImportPreviewSheet';
import { ImportResultNotice } from './ImportResultNotice';
import { useBackupImport } from './useBackupImport';

export function ImportCard(): ReactElement {
  const strings = useStrings(importStrings);
  const { state, pickBackup, confirmImport, cancelImport, revertImport } =
    useBackupImport();
  return (
    <>
      <Card>
        <CardHeader
          icon="download"
          tint="green"
          title={strings.title}
          subtitle={strings.subtitle}
        />
        <ImportResultNotice state={state} onUndo={revertImport} />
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
