import { readFileSync } from 'node:fs';
import { APOSTROPHE } from '../../src/engine/text/characters';
import { getMatchKey } from '../../src/engine/text/normalization';
import type { SchemeSpeller } from '../../src/engine/transliteration/SchemeSpeller';
import { parseTable } from '../dictionary/tables';
import type { SpellingPair } from './alignment';

export interface TaggedPair extends SpellingPair {
  tag: string;
}

const SCHEME_WORD_COUNT = 10_000;
const EVERYDAY_WORD_COUNT = 5_000;
const EVERYDAY_SPELLINGS: Record<string, string> = {
  aa: 'a',
  a: 'o',
  ii: 'i',
  uu: 'u',
  rri: 'ri',
  ch: 's',
  c: 's',
  z: 'j',
};
/** Also matches the sign characters, which everyday spelling omits. */
const SCHEME_ONLY_PATTERN = new RegExp(
  `${Object.keys(EVERYDAY_SPELLINGS).join('|')}|[^a-z]`,
  'g',
);

/** Reads rows of Latin spelling, Assamese word and optional source tag. */
export function readSpellingPairs(filePath: string): TaggedPair[] {
  return parseTable(readFileSync(filePath, 'utf8')).map(
    ([latin, word, tag = ''], index) => {
      if (!word) {
        throw new Error(
          `${filePath}: row ${
            index + 1
          } needs a Latin spelling, a tab and an Assamese word`,
        );
      }
      return { latin, word: getMatchKey(word), tag };
    },
  );
}

/**
 * The public pairs hold few frequent words, no scheme spelling and no
 * apostrophe. This supplies them from `words`, most frequent first.
 */
export function generateSpellingPairs(
  words: string[],
  speller: SchemeSpeller,
): SpellingPair[] {
  const schemePairs = words
    .slice(0, SCHEME_WORD_COUNT)
    .map(word => ({ latin: speller.spellWord(word).toLowerCase(), word }));
  const everydayPairs = schemePairs
    .filter(
      ({ word }, index) =>
        index < EVERYDAY_WORD_COUNT || word.includes(APOSTROPHE),
    )
    .map(({ latin, word }) => ({
      latin: latin.replace(
        SCHEME_ONLY_PATTERN,
        match => EVERYDAY_SPELLINGS[match] ?? '',
      ),
      word,
    }));
  return [...schemePairs, ...everydayPairs];
}
