export const HASANTA = '\u09CD';
export const NUKTA = '\u09BC';
export const ZWNJ = '\u200C';
export const ZWJ = '\u200D';
export const APOSTROPHE = "'";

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
