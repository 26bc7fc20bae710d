import {
  NUKTA,
  isAssameseLetterOrSign,
  isConsonant,
  isJoiner,
  isLatinLetter,
} from '../text/characters';

const APOSTROPHES = "'\u2019\u02BC";
const TRAILING_PUNCTUATION = [...'.,?!:;।॥…)]}”’'];
const STRAIGHT_QUOTE = '"';
const ACCENTED_LETTER = /[À-ÖØ-öø-ž]/;
/** A digit or a letter, but no sign. */
const WORD_START = /^[A-Za-z0-9অ-হ\u09DC-\u09DFৰৱ০-৯]/;

/** Web editors store a trailing space as U+00A0. */
export function isSpace(character: string): boolean {
  return character === ' ' || character === '\u00A0';
}

function isLetterOrSign(character: string): boolean {
  return (
    isAssameseLetterOrSign(character) ||
    isLatinLetter(character) ||
    ACCENTED_LETTER.test(character)
  );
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

export function canStartWord(text: string): boolean {
  return WORD_START.test(text);
}

/** Tests whether `text` follows a word without a space. A straight quote does when it closes one on its line. */
export function isTrailingPunctuation(
  text: string,
  precedingText: string,
): boolean {
  if (text !== STRAIGHT_QUOTE) {
    return TRAILING_PUNCTUATION.includes(text);
  }
  const line = precedingText.slice(precedingText.lastIndexOf('\n') + 1);
  const quoteCount = line.split(STRAIGHT_QUOTE).length - 1;
  return quoteCount % 2 === 1;
}

export function endsWithConsonant(text: string): boolean {
  return isConsonant(
    dropLastWhile(text, character => character === NUKTA).slice(-1),
  );
}
