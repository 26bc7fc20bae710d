import { readFileSync } from 'node:fs';
import { getMatchKey } from '../../src/engine/text/normalization';
import type { SchemeSpeller } from '../../src/engine/transliteration/SchemeSpeller';
import { parseTable } from '../dictionary/tables';
import type { SpellingPair } from './alignment';
import { addFinalVowel, convertToEverydaySpellings } from './everydaySpelling';

export interface TaggedPair extends SpellingPair {
  tag: string;
}

const SCHEME_WORD_COUNT = 3_000;
/** Each count adds one more spelling for that many of the most frequent words. */
const EVERYDAY_WORD_COUNTS = [
  30_000, 3_000, 1_000, 1_000, 300, 300, 300, 100, 100, 100, 100, 100, 100,
];

/** Reads rows of Latin spelling, Assamese word and optional source tag. */
export function readSpellingPairs(filePath: string): TaggedPair[] {
  const rows = parseTable(readFileSync(filePath, 'utf8'));
  if (rows.length === 0) {
    throw new Error(`${filePath} has no rows`);
  }
  return rows.map(([latin, word, tag = ''], index) => {
    if (!word) {
      throw new Error(
        `${filePath}: row ${
          index + 1
        } needs a Latin spelling, a tab and an Assamese word`,
      );
    }
    return { latin, word: getMatchKey(word), tag };
  });
}

/**
 * The public pairs hold few frequent words, no scheme spelling and no
 * apostrophe. This supplies them from `words`, most frequent first.
 */
export function generateSpellingPairs(
  words: string[],
  speller: SchemeSpeller,
): SpellingPair[] {
  const spellWord = (word: string): string =>
    addFinalVowel(speller.spellWord(word), word);
  const schemePairs = words
    .slice(0, SCHEME_WORD_COUNT)
    .map(word => ({ latin: spellWord(word).toLowerCase(), word }));
  const everydayWords = EVERYDAY_WORD_COUNTS.flatMap(count =>
    words.slice(0, count),
  );
  const everydayPairs = convertToEverydaySpellings(
    everydayWords.map(spellWord),
  ).map((latin, index) => ({ latin, word: everydayWords[index] }));
  return [...schemePairs, ...everydayPairs];
}
