import { type PackedIntegers, packIntegers } from './packedIntegers';

/** One element per trie node. */
export interface TrieLayout {
  labels: string;
  childCounts: PackedIntegers;
  /** The key that ends at the node, if any. */
  keys: (string | null)[];
}

/** A node, as the range of sorted keys that share their first `depth` characters. */
interface KeyRange {
  start: number;
  limit: number;
  depth: number;
}

const ROOT_LABEL = ' ';

export function buildTrieLayout(distinctKeys: Iterable<string>): TrieLayout {
  const sortedKeys = [...distinctKeys].sort();
  const ranges: KeyRange[] = [{ start: 0, limit: sortedKeys.length, depth: 0 }];
  const labels = [ROOT_LABEL];
  const childCounts: number[] = [];
  const keys: (string | null)[] = [];
  for (let node = 0; node < ranges.length; node++) {
    const { start, limit, depth } = ranges[node];
    const firstChild = ranges.length;
    let index = start;
    keys.push(sortedKeys[index]?.length === depth ? sortedKeys[index++] : null);
    while (index < limit) {
      const childStart = index;
      const label = sortedKeys[index++][depth];
      while (index < limit && sortedKeys[index][depth] === label) {
        index++;
      }
      labels.push(label);
      ranges.push({ start: childStart, limit: index, depth: depth + 1 });
    }
    childCounts.push(ranges.length - firstChild);
  }
  return {
    labels: labels.join(''),
    childCounts: packIntegers(childCounts),
    keys,
  };
}
