import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { useToast } from '../../context/ToastContext';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useStrings } from '../../hooks/useStrings';
import { useSystemDialogs } from '../../hooks/useSystemDialogs';
import { commonStrings } from '../../localization/strings/common';
import { setupStrings } from '../../localization/strings/setup';
import type { LayoutStatus } from '../../native/services';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SPACING } from '../../styles/tokens';
import { LayoutThumbnail } from './LayoutThumbnail';
import type { SetupStep } from './setupStep';

const MIN_CARD_WIDTH = 310;
const BORDER_WIDTH = 2;

interface LayoutCardProps {
  status: LayoutStatus;
  /** Only the button for this step is filled. */
  step: SetupStep;
}

export function LayoutCard({ status, step }: LayoutCardProps): ReactElement {
  const { layout, enabled, isDefault } = status;
  const styles = useStyles();
  const strings = useStrings(setupStrings);
  const layoutName = useStrings(commonStrings).layoutNames[layout];
  const { openKeyboardSettings, showInputPicker } = useSystemDialogs();
  const { showToast } = useToast();
  const isTablet = useFormFactor() === 'tablet';
  const setDefaultVariant = step === 'setDefault' ? 'primary' : 'outline';
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;

  function explainEnableFirst(): void {
    showToast({
      message: strings.formatEnableFirst(layoutName),
      action: { label: strings.enable, onPress: openKeyboardSettings },
    });
  }

  return (
    <Card
      testID={`layout-card-${layout}`}
      style={[styles.card, { flexBasis }, isDefault && styles.defaultCard]}
    >
      {isTablet && <LayoutThumbnail layout={layout} size="large" />}
      <View style={styles.summary}>
        {!isTablet && <LayoutThumbnail layout={layout} size="small" />}
        <View style={styles.details}>
          <AppText variant="heading" role="heading">
            {layoutName}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {strings.layoutDescriptions[layout]}
          </AppText>
          <View style={styles.badges}>
            <Badge
              label={strings.formatEnabled(enabled)}
              tone={enabled ? 'success' : 'neutral'}
            />
            <Badge
              label={strings.formatDefault(isDefault)}
              tone={isDefault ? 'success' : 'neutral'}
            />
          </View>
        </View>
      </View>
      <ButtonRow>
        <Button
          variant={step === 'enable' ? 'primary' : 'outline'}
          label={strings.enable}
          accessibilityLabel={`${strings.enable}: ${layoutName}`}
          onPress={openKeyboardSettings}
        />
        <Button
          variant={enabled ? setDefaultVariant : 'muted'}
          label={strings.setAsDefault}
          accessibilityLabel={`${strings.setAsDefault}: ${layoutName}`}
          onPress={enabled ? showInputPicker : explainEnableFirst}
        />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    padding: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.card,
  },
  defaultCard: { borderColor: colors.outline },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
}));
