import { createContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLanguage } from '../../context/LanguageContext';
import { useSettings } from '../../context/SettingsContext';
import { useTheme } from '../../context/ThemeContext';
import { useRequiredContext } from '../../context/useRequiredContext';
import type { LayoutId, Script } from '../../engine/types';
import { useFormFactor } from '../../hooks/useFormFactor';
import type {
  KeyboardAssets,
  KeyboardColors,
  KeyboardMetrics,
  KeyboardStrings,
  KeyboardTheme,
} from '../../keyboard/keyboardAssets';

/** The size of the literal, notices and menu items, relative to a suggestion. */
export const SECONDARY_TEXT_SCALE = 0.86;

/** The keyboard theme, resolved for the current window and settings. */
export interface KeyboardStyle {
  theme: KeyboardTheme;
  colors: KeyboardColors;
  metrics: KeyboardMetrics;
  strings: KeyboardStrings;
  digitScript: Script;
  isTablet: boolean;
  width: number;
  keyAreaHeight: number;
}

export const KeyboardStyleContext = createContext<KeyboardStyle | null>(null);

export function useKeyboardStyle(): KeyboardStyle {
  return useRequiredContext(KeyboardStyleContext);
}

/** `measuredWidth` is null before the first layout. */
export function useResolvedKeyboardStyle(
  { theme, strings }: KeyboardAssets,
  layout: LayoutId,
  measuredWidth: number | null,
): KeyboardStyle {
  const { scheme } = useTheme();
  const language = useLanguage();
  const { digitScript, height: heightSetting } = useSettings();
  const heightScale = theme.heightScales[heightSetting];
  const { width, height } = useWindowDimensions();
  const formFactor = useFormFactor();
  return useMemo(() => {
    const metrics = theme.metrics[formFactor];
    return {
      theme,
      colors: theme.colors[scheme],
      metrics,
      strings: strings[language],
      digitScript,
      isTablet: formFactor === 'tablet',
      width: measuredWidth ?? width,
      keyAreaHeight: Math.min(
        metrics.keyAreaHeights[layout] * heightScale,
        height * theme.maxScreenFraction -
          metrics.stripHeight -
          metrics.padding,
      ),
    };
  }, [
    theme,
    strings,
    scheme,
    language,
    layout,
    digitScript,
    heightScale,
    formFactor,
    width,
    height,
    measuredWidth,
  ]);
}
