import { addCount, getCount, sortCounts, type Counts } from './counts';

export type ConjunctRow = [base: string, conjunct: string, rank: number];

/** The lookahead lets matches overlap, so that ন্ত্ৰ yields ন্ত and ত্ৰ. */
const CONJUNCT = /(?=([ক-হৰৱ]\u09CD[ক-হৰৱ])(?!\u09BC))/g;

export function countConjuncts(wordFrequencies: Counts): Counts {
  const counts: Counts = new Map();
  wordFrequencies.forEach((frequency, word) => {
    for (const [, conjunct] of word.matchAll(CONJUNCT)) {
      addCount(counts, conjunct, frequency);
    }
  });
  return counts;
}

/** Returns rows ordered by base, then by rank. Rank 1 is the most frequent. */
export function rankConjuncts(
  counts: Counts,
  validConjuncts: Set<string>,
): ConjunctRow[] {
  const rowCountsByBase: Counts = new Map();
  const rows: ConjunctRow[] = [];
  for (const [conjunct] of sortCounts(counts)) {
    if (validConjuncts.has(conjunct)) {
      const base = conjunct[0];
      addCount(rowCountsByBase, base, 1);
      rows.push([base, conjunct, getCount(rowCountsByBase, base)]);
    }
  }
  return rows.sort(
    ([left], [right]) => left.charCodeAt(0) - right.charCodeAt(0),
  );
}
