import { ROOT_NODE, type Trie } from '../../src/engine/suggestions/Trie';

/** By count; the last value serves every higher count. */
const DISCOUNTS = [0, 0.8, 1.2, 1.5];

export interface NgramProbabilities {
  /** The probability of each n-gram's last symbol, given the others. */
  probabilities: number[];
  /** The share that each n-gram leaves to shorter contexts. */
  backoffWeights: number[];
}

function getDiscount(count: number): number {
  return DISCOUNTS[Math.min(count, DISCOUNTS.length - 1)];
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** All the occurrences of an n-gram inside one longer n-gram count once. */
function getContinuationCounts(
  counts: number[],
  backoffNodes: number[],
): number[] {
  const continuationCounts = [...counts];
  backoffNodes.forEach((backoffNode, node) => {
    continuationCounts[backoffNode] -= counts[node] - 1;
  });
  return continuationCounts;
}

/** Applies interpolated Kneser-Ney smoothing. Arrays are indexed by trie node. */
export function smoothCounts(
  trie: Trie,
  counts: number[],
  backoffNodes: number[],
): NgramProbabilities {
  const continuationCounts = getContinuationCounts(counts, backoffNodes);
  const symbolCount =
    trie.getChildLimit(ROOT_NODE) - trie.getFirstChild(ROOT_NODE);
  // The root holds the uniform probability that single symbols back off to.
  const probabilities = [1 / symbolCount];
  const backoffWeights: number[] = [];
  counts.forEach((count, node) => {
    const firstChild = trie.getFirstChild(node);
    const childLimit = trie.getChildLimit(node);
    const prunedCount =
      node === ROOT_NODE
        ? 0
        : count - sumValues(counts.slice(firstChild, childLimit));
    const childCounts = continuationCounts.slice(firstChild, childLimit);
    const totalCount = prunedCount + sumValues(childCounts);
    backoffWeights[node] =
      (prunedCount + sumValues(childCounts.map(getDiscount))) / totalCount;
    childCounts.forEach((childCount, index) => {
      const child = firstChild + index;
      probabilities[child] =
        (childCount - getDiscount(childCount)) / totalCount +
        backoffWeights[node] * probabilities[backoffNodes[child]];
    });
  });
  return { probabilities, backoffWeights };
}
