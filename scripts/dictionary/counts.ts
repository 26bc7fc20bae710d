export type Counts = Map<string, number>;

/** Adjacent tokens with no punctuation between them. */
export type Phrase = readonly string[];

export const PAIR_SEPARATOR = '\t';

export function getCount(counts: Counts, key: string): number {
  return counts.get(key) ?? 0;
}

export function addCount(counts: Counts, key: string, count: number): void {
  counts.set(key, getCount(counts, key) + count);
}

/** Highest count first. Ties are in code unit order, which no locale changes. */
export function sortCounts(counts: Counts): [string, number][] {
  return [...counts].sort(
    ([leftKey, leftCount], [rightKey, rightCount]) =>
      rightCount - leftCount || (leftKey < rightKey ? -1 : 1),
  );
}

export function countWords(phrases: readonly Phrase[]): Counts {
  const counts: Counts = new Map();
  for (const phrase of phrases) {
    phrase.forEach(word => addCount(counts, word, 1));
  }
  return counts;
}

/** Each key is two words joined by `PAIR_SEPARATOR`. */
export function countPairs(phrases: readonly Phrase[]): Counts {
  const counts: Counts = new Map();
  for (const phrase of phrases) {
    for (let index = 1; index < phrase.length; index++) {
      addCount(counts, phrase[index - 1] + PAIR_SEPARATOR + phrase[index], 1);
    }
  }
  return counts;
}
