import {
  NUKTA,
  isAssameseLetterOrSign,
  isConsonant,
  isJoiner,
  isLatinLetter,
} from '../text/characters';

const APOSTROPHES = "'\u2019\u02BC";

/** Web editors store a trailing space as U+00A0. */
export function isSpace(character: string): boolean {
  return character === ' ' || character === '\u00A0';
}

function isLetterOrSign(character: string): boolean {
  return isAssameseLetterOrSign(character) || isLatinLetter(character);
}

function isWordCharacter(character: string): boolean {
  return (
    isLetterOrSign(character) ||
    isJoiner(character) ||
    APOSTROPHES.includes(character)
  );
}

export function dropLastWhile(
  text: string,
  isDropped: (character: string) => boolean,
): string {
  let end = text.length;
  while (end > 0 && isDropped(text[end - 1])) {
    end--;
  }
  return text.slice(0, end);
}

/** Returns the word at the end of `text` without its opening quote, or an empty string. */
export function getTrailingWord(text: string): string {
  let start = dropLastWhile(text, isWordCharacter).length;
  while (start < text.length && !isLetterOrSign(text[start])) {
    start++;
  }
  return text.slice(start);
}

/** Returns the word before the single space that ends `text`, or an empty string. */
export function getWordBeforeSpace(text: string): string {
  return isSpace(text.slice(-1)) ? getTrailingWord(text.slice(0, -1)) : '';
}

export function startsWithWord(text: string): boolean {
  return isLetterOrSign(text.charAt(0));
}

export function startsWithSpace(text: string): boolean {
  return isSpace(text.charAt(0));
}

export function endsWithConsonant(text: string): boolean {
  return isConsonant(
    dropLastWhile(text, character => character === NUKTA).slice(-1),
  );
}
