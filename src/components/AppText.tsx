import { Children, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName, TextVariant } from '../styles/tokens';
import { containsAssamese, getTextStyle } from '../styles/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** Text that switches to the bundled font when it contains Assamese letters. */
export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const isAssamese = Children.toArray(textProps.children).some(
    child => typeof child === 'string' && containsAssamese(child),
  );
  return (
    <Text
      style={[
        getTextStyle(variant, isAssamese),
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}
