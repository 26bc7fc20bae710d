const CONSONANT = '(?:[ডঢয]\u09BC|[ক-নপ-যলশ-হৰৱ])';
const LINKER = '\u200D?\u09CD[\u200C\u200D]?';
const VOWEL_SIGN = '[\u09BE-\u09C3\u09C7\u09C8\u09CB\u09CC]';
const VOWEL_LETTER = '(?:[অএ]\u09CDযা|[অ-ঋএঐওঔ])';
/** Chandrabindu and apostrophe in either order, then anusvara or visarga. */
const MODIFIERS = "(?:\u0981'?|'\u0981?)?[\u0982\u0983]?";

const CLUSTER = `${CONSONANT}(?:${LINKER}${CONSONANT})*`;
const SYLLABLE = `(?:${CLUSTER}${VOWEL_SIGN}?|${VOWEL_LETTER})${MODIFIERS}(?:(?:ৰ\u09CD)?ৎ)?`;
const WORD = new RegExp(`^(?:${SYLLABLE})+(?:${CLUSTER}${LINKER})?$`);

/** Tests that a normalized word is a sequence of valid Assamese syllables. */
export function isWellFormedWord(word: string): boolean {
  return WORD.test(word);
}
