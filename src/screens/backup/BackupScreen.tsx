import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useStrings } from '../../hooks/useStrings';
import { exportStrings } from '../../localization/strings/backup';
import { ExportCard } from './ExportCard';
import { ImportCard } from './ImportCard';

export function BackupScreen(): ReactElement {
  const strings = useStrings(exportStrings);
  return (
    <Screen>
      <ExportCard />
      <ImportCard />
      <Notice tone="neutral" message={strings.uninstallWarning} />
    </Screen>
  );
}
