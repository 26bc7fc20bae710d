import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName, TextVariant } from '../styles/tokens';
import {
  containsAssamese,
  getTextStyle,
  LATIN_FONT_FAMILY,
  splitLatinRuns,
} from '../styles/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** The bundled font has Latin letters of its own, which differ from the system's. */
function applyLatinFont(child: ReactNode): ReactNode {
  if (typeof child !== 'string') {
    return child;
  }
  return splitLatinRuns(child).map((run, index) =>
    index % 2 === 1 ? (
      <Text key={index} style={styles.latin}>
        {run}
      </Text>
    ) : (
      run
    ),
  );
}

/** Sets Assamese in the bundled font and Latin in the system font, also within a line. */
export function AppText({
  variant = 'body',
  color = 'text',
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const isAssamese = Children.toArray(children).some(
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
    >
      {isAssamese ? Children.map(children, applyLatinFont) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  latin: { fontFamily: LATIN_FONT_FAMILY },
});
