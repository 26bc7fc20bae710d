import phoneticRules from '../../keyboards/phoneticRules.json';
import theme from '../../keyboards/theme.json';
import { buildEmoji } from '../keyboards/buildEmoji';
import { buildLayouts } from '../keyboards/buildLayouts';
import { buildStrings } from '../keyboards/buildStrings';
import { getIconGlyphs } from '../keyboards/iconGlyphs';
import { writeAsset } from './generatedAssets';

export function buildKeyboardAssets(): void {
  writeAsset('phoneticRules.json', phoneticRules);
  writeAsset('keyboardLayouts.json', buildLayouts());
  writeAsset('keyboardTheme.json', {
    ...theme,
    iconGlyphs: getIconGlyphs(theme.icons),
  });
  writeAsset('keyboardStrings.json', buildStrings());
  writeAsset('emoji.json', buildEmoji());
}
