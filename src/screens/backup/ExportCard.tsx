import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Notice } from '../../components/Notice';
import { useSettings } from '../../context/SettingsContext';
import { useStrings } from '../../hooks/useStrings';
import { useWordList } from '../../hooks/useWordList';
import { useWordRepositories } from '../../hooks/useWordRepositories';
import { exportStrings } from '../../localization/strings/backup';
import { wordsStrings } from '../../localization/strings/words';
import { useDrawerNavigation } from '../../navigation/routes';
import { useBackupExport } from './useBackupExport';

export function ExportCard(): ReactElement {
  const strings = useStrings(exportStrings);
  const { unreadableTitle } = useStrings(wordsStrings);
  const navigation = useDrawerNavigation();
  const { lastExportAt } = useSettings();
  const repositories = useWordRepositories();
  const { items: words, isUnreadable } = useWordList(repositories.userWords);
  const hidden = useWordList(repositories.hiddenWords).items;
  const { pendingMethod, error, exportBackup } = useBackupExport();
  const isEmpty = words.length + hidden.length === 0;
  // A file without the user's words could overwrite a good backup.
  const isDisabled = isEmpty || isUnreadable;

  return (
    <Card>
      <CardHeader
        icon="share-social"
        tint="blue"
        title={strings.formatTitle(words.length)}
        subtitle={
          lastExportAt
            ? strings.formatLastExport(lastExportAt)
            : strings.neverExported
        }
      />
      {isUnreadable && (
        <Notice
          tone="warning"
          title={unreadableTitle}
          message={strings.unreadable}
        />
      )}
      {isEmpty && !isUnreadable && (
        <Notice
          tone="info"
          message={strings.nothingToExport}
          action={{
            label: strings.openWords,
            onPress: () => navigation.navigate('MyWords'),
          }}
        />
      )}
      {error && (
        <Notice
          tone="danger"
          title={strings.errorTitle}
          message={strings.errors[error]}
        />
      )}
      <ButtonRow>
        <Button
          label={strings.export}
          disabled={isDisabled || pendingMethod === 'saveFile'}
          busy={pendingMethod === 'shareFile'}
          onPress={() => exportBackup('shareFile')}
        />
        <Button
          variant="outline"
          label={strings.saveToFile}
          disabled={isDisabled || pendingMethod === 'shareFile'}
          busy={pendingMethod === 'saveFile'}
          onPress={() => exportBackup('saveFile')}
        />
      </ButtonRow>
    </Card>
  );
}
