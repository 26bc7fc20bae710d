import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStrings } from '../../hooks/useStrings';
import { wordsStrings } from '../../localization/strings/words';
import { SPACING } from '../../styles/tokens';

export type WordListTab = 'user' | 'hidden';

interface WordListHeaderProps {
  tab: WordListTab;
  onChangeTab(tab: WordListTab): void;
  query: string;
  onChangeQuery(query: string): void;
  wordCount: number;
  isFull: boolean;
}

export function WordListHeader({
  tab,
  onChangeTab,
  query,
  onChangeQuery,
  wordCount,
  isFull,
}: WordListHeaderProps): ReactElement {
  const strings = useStrings(wordsStrings);
  return (
    <Card style={styles.card}>
      <SegmentedControl
        role="tab"
        label={strings.tabsLabel}
        optionLabels={strings.tabs}
        value={tab}
        onChange={onChangeTab}
      />
      {wordCount > 0 && (
        <SearchField
          label={strings.formatSearchLabel(wordCount)}
          value={query}
          onChangeText={onChangeQuery}
        />
      )}
      {isFull && (
        <Notice
          tone="warning"
          title={strings.listFull}
          message={strings.listFullHelp}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
});
