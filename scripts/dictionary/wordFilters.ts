import { APOSTROPHE } from '../../src/engine/text/characters';
import { isWellFormedWord } from '../../src/engine/text/orthography';
import { getCount, type Counts } from './counts';
import { splitSuffixes } from './suffixes';

/** Mostly initials and detached suffixes. The vocabulary lists the real words. */
const SINGLE_LETTER = /^\p{L}[\p{M}']*$/u;
/** The apostrophe marks the inherent vowel or ে, so it follows no other vowel. */
const MISPLACED_APOSTROPHE = /[^অএক-হৰৱ\u0981\u09BC\u09C7]'/;
/** An initial reph, or a joined য় or ৱ, whose standard forms are য and ব. */
const NONSTANDARD_CONJUNCT = /^ৰ\u09CD|\u09CD(?:য\u09BC|ৱ)/;
const MIN_QUOTED_WORD_LENGTH = 3;

/** Detects a closing quote mark before a suffix, as in 'ৰামায়ণ'ৰ. */
function containsClosingQuote(word: string, counts: Counts): boolean {
  return splitSuffixes(word).some(({ stem, suffix }) => {
    const quotedWord = stem.slice(0, -1);
    return (
      stem.endsWith(APOSTROPHE) &&
      !quotedWord.endsWith('অ') &&
      quotedWord.length >= MIN_QUOTED_WORD_LENGTH &&
      getCount(counts, quotedWord) + getCount(counts, quotedWord + suffix) >=
        getCount(counts, word)
    );
  });
}

/** Rejects malformed tokens, fragments and tokens that contain a quote mark. */
export function isWholeWord(token: string, counts: Counts): boolean {
  return (
    isWellFormedWord(token) &&
    !SINGLE_LETTER.test(token) &&
    !NONSTANDARD_CONJUNCT.test(token) &&
    !MISPLACED_APOSTROPHE.test(token) &&
    !containsClosingQuote(token, counts)
  );
}
