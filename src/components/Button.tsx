import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { createThemedStyles } from '../styles/createThemedStyles';
import {
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
  type ColorName,
} from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';
import type { LabeledAction } from './types';

const LABEL_COLORS = {
  primary: 'onPrimary',
  floating: 'onPrimary',
  outline: 'accent',
  danger: 'danger',
  muted: 'secondaryText',
  text: 'accent',
  onSuccess: 'successFill',
} satisfies Record<string, ColorName>;

type ButtonVariant = keyof typeof LABEL_COLORS;

interface ButtonProps extends LabeledAction {
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers when several buttons share a label. */
  accessibilityLabel?: string;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  disabled = false,
  busy = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const appearance = disabled ? 'muted' : variant;
  const labelColor = LABEL_COLORS[appearance];
  return (
    <TouchTarget
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.surface, styles[appearance]]}>
        {busy && <ActivityIndicator color={colors[labelColor]} />}
        {icon && !busy && <Icon name={icon} color={labelColor} />}
        <AppText variant="button" color={labelColor} style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchTarget>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { paddingVertical: (SIZES.touchTarget - SIZES.button) / 2 },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  floating: {
    minHeight: SIZES.floatingButton,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
  outline: { borderWidth: 1, borderColor: colors.outline },
  danger: { borderWidth: 1, borderColor: colors.danger },
  muted: { backgroundColor: colors.inset },
  text: { paddingHorizontal: SPACING.sm },
  onSuccess: { backgroundColor: colors.onPrimary },
}));
