import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADII, SPACING, TONES, type Tone } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';
import type { LabeledAction } from './types';
import { WrappingRow } from './WrappingRow';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  message: string;
  action?: LabeledAction;
}

export function Notice({
  tone,
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { text: textColor, surface } = TONES[tone];
  const actionButton = action && (
    <TouchTarget
      role="button"
      aria-label={action.label}
      onPress={() => action.onPress()}
    >
      <AppText variant="button" color={textColor} style={styles.action}>
        {action.label}
      </AppText>
    </TouchTarget>
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[surface] }]}
    >
      <WrappingRow
        textKind="sentence"
        leading={<Icon name={TONE_ICONS[tone]} color={textColor} />}
        trailing={actionButton}
      >
        {title !== undefined && (
          <AppText variant="button" color={textColor}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={textColor}>
          {message}
        </AppText>
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    justifyContent: 'center',
    minHeight: 44,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  action: { textAlign: 'center', textDecorationLine: 'underline' },
});
