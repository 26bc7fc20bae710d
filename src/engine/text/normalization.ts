import type { Script } from '../types';
import { APOSTROPHE, isAssameseLetterOrSign } from './characters';

const UNSTABLE_TEXT =
  /[^\u0981-\u09AF\u09B2-\u09CEৰৱa-z']|\u09C7\u09BE|\u09CD\u09BC/;

/** Returns the form that is stored and emitted: NFC, with ৰ and U+0027. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\u09B0/g, 'ৰ')
    .replace(/[\u2019\u02BC]/g, APOSTROPHE);
}

/** Tests for characters that `getMatchKey` keeps, without the two pairs that NFC composes or reorders. */
function isStableText(text: string): boolean {
  return !UNSTABLE_TEXT.test(text);
}

/** Two words are the same word when their match keys are equal. */
export function getMatchKey(word: string): string {
  // Most words are their own key, and the test costs less than the conversions.
  if (isStableText(word)) {
    return word;
  }
  return normalizeText(word)
    .replace(/\u200C|\u200D/g, '')
    .toLowerCase();
}

export function detectScript(word: string): Script {
  return [...word].some(isAssameseLetterOrSign) ? 'as' : 'en';
}
