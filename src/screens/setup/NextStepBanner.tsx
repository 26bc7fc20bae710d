import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useStrings } from '../../hooks/useStrings';
import { setupStrings } from '../../localization/strings/setup';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SPACING } from '../../styles/tokens';

interface NextStepBannerProps {
  step: 'enable' | 'setDefault';
}

export function NextStepBanner({ step }: NextStepBannerProps): ReactElement {
  const styles = useStyles();
  const { title, message } = useStrings(setupStrings).steps[step];
  return (
    <View aria-live="polite" style={styles.banner}>
      <View style={styles.progress}>
        <View style={[styles.segment, styles.reachedSegment]} />
        <View
          style={[
            styles.segment,
            step === 'setDefault' && styles.reachedSegment,
          ]}
        />
      </View>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: { padding: SPACING.xs },
  progress: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.md },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.card,
  },
  reachedSegment: { backgroundColor: colors.primary },
}));
