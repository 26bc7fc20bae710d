import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStrings } from '../../hooks/useStrings';
import { helpStrings } from '../../localization/strings/help';
import { SPACING } from '../../styles/tokens';
import { AboutTab } from './AboutTab';
import { CheatSheetTab } from './CheatSheetTab';
import { GuideTab } from './GuideTab';

export function HelpScreen(): ReactElement {
  const strings = useStrings(helpStrings);
  const [tab, setTab] = useState<keyof typeof strings.tabs>('guide');
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <Card style={styles.tabs}>
        <SegmentedControl
          role="tab"
          label={strings.tabsLabel}
          optionLabels={strings.tabs}
          value={tab}
          onChange={setTab}
        />
        {tab === 'cheatSheet' && (
          <SearchField
            label={strings.searchLabel}
            value={query}
            onChangeText={setQuery}
          />
        )}
      </Card>
      {tab === 'guide' && <GuideTab />}
      {tab === 'cheatSheet' && (
        <CheatSheetTab query={query} onClearQuery={() => setQuery('')} />
      )}
      {tab === 'about' && <AboutTab />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: SPACING.sm, padding: SPACING.sm },
});
