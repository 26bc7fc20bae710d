import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../styles/createThemedStyles';
import { RADII, SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';

interface TextFieldProps
  extends Omit<AppTextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}
        {...inputProps}
      />
      {hasError && (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={16} color="danger" />
          <AppText variant="caption" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
      {!hasError && hint !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: SPACING.xs },
  input: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.button,
    borderColor: colors.controlBorder,
  },
  focused: {
    paddingHorizontal: SPACING.md - 1,
    paddingVertical: SPACING.sm - 1,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  invalid: { borderColor: colors.danger },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  errorText: { flex: 1 },
}));
