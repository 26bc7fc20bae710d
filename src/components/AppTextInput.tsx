import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { createThemedStyles } from '../styles/createThemedStyles';
import { SIZES, TEXT_VARIANTS } from '../styles/tokens';
import {
  ASSAMESE_FONT_FAMILY,
  containsAssamese,
  LATIN_FONT_FAMILY,
} from '../styles/typography';

export interface AppTextInputProps
  extends ComponentPropsWithRef<typeof TextInput> {
  /** For an uncontrolled field, which has no `value`. */
  isEmpty?: boolean;
}

/** A borderless input in the theme's colours. Typed text is always in the bundled font. */
export function AppTextInput({
  value,
  isEmpty = !value,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const fontFamily =
    isEmpty && !containsAssamese(inputProps.placeholder ?? '')
      ? LATIN_FONT_FAMILY
      : ASSAMESE_FONT_FAMILY;
  return (
    <TextInput
      disableFullscreenUI
      cursorColor={colors.accent}
      placeholderTextColor={colors.secondaryText}
      value={value}
      style={[styles.input, { fontFamily }, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 0,
    color: colors.text,
    fontSize: TEXT_VARIANTS.input.fontSize,
  },
}));
