import type { Script } from '../types';

export const HASANTA = '\u09CD';
export const NUKTA = '\u09BC';
export const ZWNJ = '\u200C';
export const ZWJ = '\u200D';
export const APOSTROPHE = "'";

const ASSAMESE_DIGITS = '০১২৩৪৫৬৭৮৯';
const DOTTED_CIRCLE = '\u25CC';
const LEADING_SIGN = /^[\u0981-\u0983\u09BC\u09BE-\u09CD\u09D7\u09E2\u09E3]/;

/** Excludes ৎ, which takes no vowel sign and starts no conjunct. */
export function isConsonant(character: string): boolean {
  return (
    (character >= 'ক' && character <= 'হ') ||
    (character >= '\u09DC' && character <= '\u09DF') ||
    character === 'ৰ' ||
    character === 'ৱ'
  );
}

export function isJoiner(character: string): boolean {
  return character === ZWNJ || character === ZWJ;
}

/** Excludes the digits and symbols of the Unicode block. */
export function isAssameseLetterOrSign(character: string): boolean {
  return (
    (character >= '\u0981' && character <= '\u09E3') ||
    character === 'ৰ' ||
    character === 'ৱ'
  );
}

export function isLatinLetter(character: string): boolean {
  return (
    (character >= 'a' && character <= 'z') ||
    (character >= 'A' && character <= 'Z')
  );
}

export function startsWithSign(text: string): boolean {
  return LEADING_SIGN.test(text);
}

/** A combining sign needs a base character to be drawn on. */
export function createLabel(text: string): string {
  return startsWithSign(text) ? DOTTED_CIRCLE + text : text;
}

/** Writes the ASCII digits of `text` in `script`. */
export function convertDigits(text: string, script: Script): string {
  return script === 'as'
    ? text.replace(/\d/g, digit => ASSAMESE_DIGITS[Number(digit)])
    : text;
}
