import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useKeyboardStatus } from '../../context/KeyboardStatusContext';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/strings/common';
import { setupStrings } from '../../localization/strings/setup';
import { SIZES, SPACING } from '../../styles/tokens';
import { LayoutCard } from './LayoutCard';
import { NextStepBanner } from './NextStepBanner';
import { SetupDoneBanner } from './SetupDoneBanner';
import { getSetupStep, type SetupStep } from './setupStep';

interface StatusBannerProps {
  step: SetupStep;
}

function StatusBanner({ step }: StatusBannerProps): ReactElement {
  const strings = useStrings(setupStrings);
  const { tryAgain } = useStrings(commonStrings);
  const { hasFailed, refreshStatus } = useKeyboardStatus();
  if (hasFailed) {
    return (
      <Notice
        tone="danger"
        message={strings.statusFailed}
        action={{ label: tryAgain, onPress: refreshStatus }}
      />
    );
  }
  return step === 'done' ? <SetupDoneBanner /> : <NextStepBanner step={step} />;
}

export function SetupScreen(): ReactElement {
  const strings = useStrings(setupStrings);
  const { statuses } = useKeyboardStatus();
  if (!statuses) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  const step = getSetupStep(statuses);
  return (
    <Screen maxWidth={SIZES.wideContentMaxWidth}>
      <StatusBanner step={step} />
      <View style={styles.cards}>
        {statuses.map(status => (
          <LayoutCard key={status.layout} status={status} step={step} />
        ))}
      </View>
      <View style={styles.privacyNote}>
        <Icon name="lock-closed" size={16} color="secondaryText" />
        <AppText
          variant="caption"
          color="secondaryText"
          style={styles.privacyText}
        >
          {strings.privacyNote}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  privacyText: { flexShrink: 1 },
});
