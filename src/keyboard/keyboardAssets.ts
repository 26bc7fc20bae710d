import type englishStrings from '../../keyboards/strings/en.json';
import type themeSource from '../../keyboards/theme.json';
import type { AssetReader, Script } from '../engine/types';
import { KeyboardLayouts } from './KeyboardLayouts';
import type { Key } from './types';

export type KeyboardIconId = keyof typeof themeSource.icons;

/** Sizes are dp. `icons` holds Ionicons names and `iconGlyphs` their characters. */
export type KeyboardTheme = typeof themeSource & {
  iconGlyphs: Record<KeyboardIconId, string>;
};
export type KeyboardColors = KeyboardTheme['colors']['light'];
export type KeyboardMetrics = KeyboardTheme['metrics']['phone'];

/** The build expands `capitalName` into `characterNames`. */
export type KeyboardStrings = Omit<
  typeof englishStrings,
  'capitalName' | 'characterNames'
> & {
  /** Spoken names by key label. */
  characterNames: Record<string, string | undefined>;
};

export interface KeyboardAssets {
  layouts: KeyboardLayouts;
  theme: KeyboardTheme;
  strings: Record<Script, KeyboardStrings>;
}

export async function loadKeyboardAssets(
  assets: AssetReader,
): Promise<KeyboardAssets> {
  const [layouts, theme, strings] = await Promise.all([
    assets.readText('keyboardLayouts.json'),
    assets.readText('keyboardTheme.json'),
    assets.readText('keyboardStrings.json'),
  ]);
  return {
    layouts: new KeyboardLayouts(JSON.parse(layouts)),
    theme: JSON.parse(theme),
    strings: JSON.parse(strings),
  };
}

/** Returns the spoken name of a `text` or `literal` key. */
export function getCharacterName(key: Key, strings: KeyboardStrings): string {
  return strings.characterNames[key.label] ?? key.label;
}
