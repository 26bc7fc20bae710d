/**
 * `generated` is a word that the spelling model composed and no dictionary
 * lists. `literal` is the Latin buffer, which the keyboard session appends.
 */
export type SuggestionKind =
  | 'correction'
  | 'user'
  | 'builtIn'
  | 'generated'
  | 'conjunct'
  | 'literal';

export interface Suggestion {
  text: string;
  kind: SuggestionKind;
  /** Marks the word that space commits when `autoCorrectAs` is on. */
  isAutoCorrection?: boolean;
}

export interface PhoneticQuery {
  /** The Latin composing buffer; never empty. */
  buffer: string;
  /** The transliteration of `buffer`. */
  preview: string;
  previousWord: string | null;
  /** When true, the result includes and marks the best whole-word match. */
  autoCorrect: boolean;
}

export const STRIP_SLOT_COUNT = 3;
/** On Phonetic, the last slot belongs to the literal. */
export const PHONETIC_SLOT_COUNT = STRIP_SLOT_COUNT - 1;

/** Each method returns suggestions best first and never returns a hidden word. */
export interface Suggester {
  suggestPhonetic(query: PhoneticQuery): Suggestion[];
  completeAssamese(prefix: string, previousWord: string | null): Suggestion[];
  /** Returns completions and corrections in the letter case of `prefix`. */
  completeEnglish(prefix: string): Suggestion[];
  /** Returns the Assamese words that most often follow `previousWord`. */
  predictNextWords(previousWord: string): Suggestion[];
  /** Returns the correction of a known Assamese misspelling. */
  findCorrection(word: string): Suggestion | null;
  suggestConjuncts(consonant: string): Suggestion[];
}
