import type { SpellingSymbol } from '../../src/engine/suggestions/SpellingModel';
import { addCount, type Counts } from '../dictionary/counts';

/**
 * An n-gram is a list of tokens separated by spaces. A token is this word
 * boundary, or a Latin letter followed by its Assamese output.
 */
export const BOUNDARY_TOKEN = '|';

/** By n-gram length. Longer n-grams are not counted. */
const MIN_NGRAM_COUNTS = [1, 1, 1, 2, 3];
/** A rarer token marks a pair that is not a transliteration. */
const MIN_TOKEN_COUNT = 3;

function dropNoisyWords(words: string[][]): string[][] {
  const tokenCounts: Counts = new Map();
  words.flat().forEach(token => addCount(tokenCounts, token, 1));
  return words.filter(tokens =>
    tokens.every(token => tokenCounts.get(token)! >= MIN_TOKEN_COUNT),
  );
}

export function countNgrams(alignments: SpellingSymbol[][]): Counts {
  const words = alignments.map(symbols =>
    symbols.map(({ latin, output }) => latin + output),
  );
  const counts: Counts = new Map();
  for (const wordTokens of dropNoisyWords(words)) {
    const tokens = [BOUNDARY_TOKEN, ...wordTokens, BOUNDARY_TOKEN];
    for (let end = 2; end <= tokens.length; end++) {
      const minStart = Math.max(0, end - MIN_NGRAM_COUNTS.length);
      for (let start = minStart; start < end; start++) {
        addCount(counts, tokens.slice(start, end).join(' '), 1);
      }
    }
  }
  return new Map(
    [...counts].filter(
      ([ngram, count]) =>
        count >= MIN_NGRAM_COUNTS[ngram.split(' ').length - 1],
    ),
  );
}
