import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Divider } from '../../components/Divider';
import { useLanguage } from '../../context/LanguageContext';
import { useStrings } from '../../hooks/useStrings';
import { formatNumber } from '../../localization/formatting';
import { commonStrings } from '../../localization/strings/common';
import { helpStrings } from '../../localization/strings/help';
import { useDrawerNavigation } from '../../navigation/routes';
import { SPACING } from '../../styles/tokens';

interface TopicListProps {
  topics: Record<string, { title: string; text: string }>;
}

function TopicList({ topics }: TopicListProps): ReactElement[] {
  return Object.entries(topics).map(([id, { title, text }]) => (
    <Fragment key={id}>
      <Divider />
      <View>
        <AppText variant="button">{title}</AppText>
        <AppText color="secondaryText">{text}</AppText>
      </View>
    </Fragment>
  ));
}

export function GuideTab(): ReactElement {
  const strings = useStrings(helpStrings);
  const { openSetup } = useStrings(commonStrings);
  const language = useLanguage();
  const navigation = useDrawerNavigation();
  return (
    <>
      <Card>
        <CardHeader icon="rocket" tint="blue" title={strings.stepsTitle} />
        {strings.steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <Badge tone="info" label={formatNumber(index + 1, language)} />
            <AppText style={styles.stepText}>{step}</AppText>
          </View>
        ))}
        <Button
          variant="outline"
          label={openSetup}
          onPress={() => navigation.navigate('Setup')}
        />
      </Card>
      <Card>
        <CardHeader
          icon="shield-checkmark"
          tint="green"
          title={strings.privacyTitle}
        />
        <TopicList topics={strings.privacy} />
      </Card>
      <Card>
        <CardHeader icon="bulb" tint="orange" title={strings.tipsTitle} />
        <TopicList topics={strings.tips} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  stepText: { flex: 1, alignSelf: 'center' },
});
