import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { TypingAssetsLoader } from '../../components/keyboard/TypingAssetsLoader';
import { Screen } from '../../components/Screen';
import { useSettings } from '../../context/SettingsContext';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/strings/common';
import { settingsStrings } from '../../localization/strings/settings';
import { SPACING } from '../../styles/tokens';
import { LivePreview } from './LivePreview';
import { ChoiceSetting, SwitchSetting } from './SettingRows';

const HEIGHT_LABELS = { S: 'S', M: 'M', L: 'L' };
const DIGIT_LABELS = { as: '১২৩', en: '123' };

interface SectionProps {
  title: string;
  children: ReactNode;
}

function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText
        variant="label"
        color="accent"
        role="heading"
        style={styles.sectionTitle}
      >
        {title}
      </AppText>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

export function SettingsScreen(): ReactElement {
  const strings = useStrings(settingsStrings);
  const { scriptTags } = useStrings(commonStrings);
  const { suggestions } = useSettings();
  return (
    <Screen>
      <Section title={strings.sections.typing}>
        <ChoiceSetting
          name="defaultMode"
          icon="swap-horizontal"
          tint="blue"
          optionLabels={scriptTags}
        />
        <Divider />
        <SwitchSetting
          name="suggestions"
          icon="bulb"
          tint="orange"
          hint={strings.suggestionsHint}
        />
        <Divider />
        <SwitchSetting
          name="autoCorrectAs"
          icon="sparkles"
          tint="green"
          disabled={!suggestions}
          hint={
            suggestions
              ? strings.autoCorrectHint
              : strings.autoCorrectUnavailableHint
          }
        />
        <Divider />
        <SwitchSetting name="autoCapEn" icon="text" tint="purple" />
      </Section>
      <Section title={strings.sections.appearance}>
        <ChoiceSetting
          name="height"
          icon="resize"
          tint="green"
          optionLabels={HEIGHT_LABELS}
        />
        <TypingAssetsLoader>
          {assets => <LivePreview assets={assets} />}
        </TypingAssetsLoader>
        <ChoiceSetting
          name="digitScript"
          icon="keypad"
          tint="cyan"
          optionLabels={DIGIT_LABELS}
        />
        <Divider />
        <ChoiceSetting
          name="theme"
          icon="contrast"
          tint="purple"
          optionLabels={strings.themeOptions}
          isWide
        />
      </Section>
      <Section title={strings.sections.feedback}>
        <SwitchSetting name="keySound" icon="volume-medium" tint="cyan" />
        <Divider />
        <SwitchSetting name="vibrate" icon="phone-portrait" tint="blue" />
      </Section>
      <Section title={strings.sections.language}>
        <ChoiceSetting
          name="language"
          icon="language"
          tint="orange"
          optionLabels={strings.languageOptions}
          isWide
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  sectionTitle: { marginTop: SPACING.xs, marginHorizontal: SPACING.xs },
  card: { gap: 0, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
