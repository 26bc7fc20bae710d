import type { Script } from '../types';
import { APOSTROPHE, isAssameseLetterOrSign } from './characters';

/** Returns the form that is stored and emitted: NFC, with ৰ and U+0027. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\u09B0/g, 'ৰ')
    .replace(/[\u2019\u02BC]/g, APOSTROPHE);
}

/** Two words are the same word when their match keys are equal. */
export function getMatchKey(word: string): string {
  return normalizeText(word)
    .replace(/\u200C|\u200D/g, '')
    .toLowerCase();
}

export function detectScript(word: string): Script {
  return [...word].some(isAssameseLetterOrSign) ? 'as' : 'en';
}
