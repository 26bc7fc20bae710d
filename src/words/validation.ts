import {
  APOSTROPHE,
  HASANTA,
  isJoiner,
  startsWithSign,
} from '../engine/text/characters';
import { normalizeText } from '../engine/text/normalization';
import type { Script } from '../engine/types';

/** In code points, after normalization. */
export const MAX_WORD_LENGTH = 40;
/** Keeps the backup of a full word list under the import size limit. */
export const MAX_LATIN_LENGTH = 80;

export type WordError =
  | 'empty'
  | 'containsSpace'
  | 'containsDigit'
  | 'tooLong'
  | 'notEnglish'
  | 'notAssamese'
  | 'startsWithSign';

export type LatinError = 'latinTooLong' | 'latinInvalidCharacter';

const DIGIT = /[0-9০-৯]/;
const ENGLISH_WORD = /^[A-Za-z]+$/;
/** The characters that the Phonetic composing buffer can hold. */
const SCHEME_TEXT = /^[A-Za-z'^~`<_]*$/;

/** Returns the stored form of a word or of a Latin spelling. */
export function normalizeWord(text: string): string {
  return normalizeText(text).trim();
}

/** Validates the stored form of `word`. Returns null when it is valid. */
export function validateWord(word: string, script: Script): WordError | null {
  const text = normalizeWord(word);
  if (text === '') {
    return 'empty';
  }
  if (/\s/.test(text)) {
    return 'containsSpace';
  }
  if (DIGIT.test(text)) {
    return 'containsDigit';
  }
  if ([...text].length > MAX_WORD_LENGTH) {
    return 'tooLong';
  }
  if (script === 'en') {
    return ENGLISH_WORD.test(text) ? null : 'notEnglish';
  }
  if (!text.split('').every((_, index) => isAssameseAt(text, index))) {
    return 'notAssamese';
  }
  return startsWithSign(text) ? 'startsWithSign' : null;
}

/** An empty `latin` is valid, because the spelling is optional. */
export function validateLatin(latin: string): LatinError | null {
  const text = normalizeWord(latin);
  if (!SCHEME_TEXT.test(text)) {
    return 'latinInvalidCharacter';
  }
  return text.length > MAX_LATIN_LENGTH ? 'latinTooLong' : null;
}

function isAssameseAt(text: string, index: number): boolean {
  if (text[index] === APOSTROPHE) {
    return index > 0 && isInAssameseBlock(text[index - 1]);
  }
  if (isJoiner(text[index])) {
    return text[index - 1] === HASANTA || text[index + 1] === HASANTA;
  }
  return isInAssameseBlock(text[index]);
}

function isInAssameseBlock(character: string): boolean {
  return character >= '\u0980' && character <= '\u09FF';
}
