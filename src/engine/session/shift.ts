import { dropLastWhile, isSpace } from './wordContext';

export type ShiftMode = 'off' | 'once' | 'lock';
export type Capitalization = 'none' | 'characters' | 'words' | 'sentences';

const OPENING_PUNCTUATION = '"\'([{“‘';
const CLOSING_PUNCTUATION = '"\')]}”’';
const SENTENCE_TERMINATORS = [...'.?!।'];
/** Matches the end of "e.g." and "a.m.". */
const ABBREVIATION_END = /\.[A-Za-z]\.$/;

/** Tests whether a field with `capitalization` asks for a capital after `textBeforeCursor`. */
export function shouldCapitalize(
  textBeforeCursor: string,
  capitalization: Capitalization,
): boolean {
  const text = dropLastWhile(textBeforeCursor, character =>
    OPENING_PUNCTUATION.includes(character),
  );
  switch (capitalization) {
    case 'none':
      return false;
    case 'characters':
      return true;
    case 'words':
      return isLineStart(text) || isSpace(text.slice(-1));
    case 'sentences':
      return isSentenceStart(text);
  }
}

function isLineStart(text: string): boolean {
  return text === '' || text.endsWith('\n');
}

function isSentenceStart(text: string): boolean {
  const trimmedText = dropLastWhile(text, isSpace);
  if (isLineStart(trimmedText)) {
    return true;
  }
  const sentence = dropLastWhile(trimmedText, character =>
    CLOSING_PUNCTUATION.includes(character),
  );
  return (
    trimmedText !== text &&
    SENTENCE_TERMINATORS.some(terminator => sentence.endsWith(terminator)) &&
    !ABBREVIATION_END.test(sentence)
  );
}
