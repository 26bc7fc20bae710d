import { convertDigits } from '../text/characters';
import type { Script } from '../types';

const DANDA = '।';
const ASCII_DIGIT = /^[0-9]$/;
const DECIMAL_WITH_DANDA = new RegExp(`^[0-9০-৯]${DANDA}[0-9০-৯]$`);

/** Pairs that look like one character but would not match it in a search. */
const COMPOSED_VOWELS = new Map([
  ['অ\u09BE', 'আ'],
  ['\u09C7\u09BE', '\u09CB'],
]);

/** Returns the text that `key` types: As mode converts the full stop and the digits. */
export function convertKey(
  key: string,
  mode: Script,
  digitScript: Script,
): string {
  if (mode === 'en') {
    return key;
  }
  if (key === '.') {
    return DANDA;
  }
  return ASCII_DIGIT.test(key) ? convertDigits(key, digitScript) : key;
}

/** Returns the text that replaces both the last character of `textBeforeCursor` and `typedText`, if any. */
export function findRewrite(
  textBeforeCursor: string,
  typedText: string,
): string | null {
  if (DECIMAL_WITH_DANDA.test(textBeforeCursor.slice(-2) + typedText)) {
    return `.${typedText}`;
  }
  return COMPOSED_VOWELS.get(textBeforeCursor.slice(-1) + typedText) ?? null;
}
