import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { loadTransliterator } from '../../engine/transliteration/Transliterator';
import type { AssetReader } from '../../engine/types';
import { useAsset } from '../../hooks/useAsset';
import { useStrings } from '../../hooks/useStrings';
import { helpStrings } from '../../localization/strings/help';
import {
  buildCheatSheet,
  searchCheatSheet,
  type CheatSheetRow,
} from './cheatSheet';
import { CheatSheetTable } from './CheatSheetTable';

const RULE_KINDS = ['vowel', 'consonant', 'sign', 'symbol'] as const;

async function loadCheatSheet(assets: AssetReader): Promise<CheatSheetRow[]> {
  return buildCheatSheet(await loadTransliterator(assets));
}

interface CheatSheetTabProps {
  query: string;
  onClearQuery(): void;
}

export function CheatSheetTab({
  query,
  onClearQuery,
}: CheatSheetTabProps): ReactElement {
  const strings = useStrings(helpStrings);
  const cheatSheet = useAsset(loadCheatSheet);
  if (cheatSheet.status === 'loading') {
    return <LoadingState />;
  }
  if (cheatSheet.status === 'error') {
    return (
      <Card>
        <ErrorState
          message={strings.cheatSheetFailed}
          onRetry={cheatSheet.retry}
        />
      </Card>
    );
  }
  const rows = searchCheatSheet(cheatSheet.value, query);
  if (rows.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="search"
          title={strings.noMatchTitle}
          message={strings.noMatchMessage}
          action={{ label: strings.showAll, onPress: onClearQuery }}
        />
      </Card>
    );
  }
  return (
    <>
      {RULE_KINDS.map(kind => (
        <CheatSheetTable
          key={kind}
          title={strings.ruleKinds[kind]}
          rows={rows.filter(row => row.kind === kind)}
        />
      ))}
    </>
  );
}
