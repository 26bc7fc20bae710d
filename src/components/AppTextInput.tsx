import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { createThemedStyles } from '../styles/createThemedStyles';
import { SIZES, TEXT_VARIANTS } from '../styles/tokens';
import { ASSAMESE_FONT_FAMILY } from '../styles/typography';

export type AppTextInputProps = ComponentPropsWithRef<typeof TextInput>;

/** A borderless input in the theme's colours. The bundled font also covers Latin text. */
export function AppTextInput({
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      disableFullscreenUI
      cursorColor={colors.accent}
      placeholderTextColor={colors.secondaryText}
      style={[styles.input, style]}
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
    fontFamily: ASSAMESE_FONT_FAMILY,
    fontSize: TEXT_VARIANTS.input.fontSize,
  },
}));
