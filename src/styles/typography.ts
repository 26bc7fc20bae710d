import type { TextStyle } from 'react-native';
import { TEXT_VARIANTS, type TextVariant } from './tokens';

/** Android finds NotoSansBengali.ttf and its `_bold` file by this name. */
export const ASSAMESE_FONT_FAMILY = 'NotoSansBengali';
export const LATIN_FONT_FAMILY = 'System';

const LATIN_LINE_HEIGHT_RATIO = 1.35;
/** Leaves room for signs above and below a conjunct. */
const ASSAMESE_LINE_HEIGHT_RATIO = 1.6;
const ASSAMESE_CHARACTER = /[\u0964\u0965\u0980-\u09FF]/;
/** Printable ASCII from a Latin letter to the last letter or digit. */
const LATIN_RUN = /([A-Za-z](?:[ -~]*[A-Za-z0-9])?)/;

/** Returns the parts of `text`. Those at odd indexes are Latin. */
export function splitLatinRuns(text: string): string[] {
  return text.split(LATIN_RUN);
}

export function containsAssamese(text: string): boolean {
  return ASSAMESE_CHARACTER.test(text);
}

export function getFontStyle(fontSize: number, isAssamese: boolean): TextStyle {
  const lineHeightRatio = isAssamese
    ? ASSAMESE_LINE_HEIGHT_RATIO
    : LATIN_LINE_HEIGHT_RATIO;
  return {
    fontSize,
    fontFamily: isAssamese ? ASSAMESE_FONT_FAMILY : LATIN_FONT_FAMILY,
    lineHeight: Math.round(fontSize * lineHeightRatio),
  };
}

export function getTextStyle(
  variant: TextVariant,
  isAssamese: boolean,
): TextStyle {
  const { fontSize, fontWeight } = TEXT_VARIANTS[variant];
  return { ...getFontStyle(fontSize, isAssamese), fontWeight };
}
