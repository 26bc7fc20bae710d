import {
  createContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES, type ColorScheme, type Palette } from '../styles/tokens';
import { useSettings } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';

interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeSetting = useSettings().theme;
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = useMemo<Theme>(
    () => ({ scheme, colors: PALETTES[scheme] }),
    [scheme],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext);
}
