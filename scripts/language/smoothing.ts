import {
  ROOT_NODE,
  Trie,
  type TrieLayout,
} from '../../src/engine/suggestions/Trie';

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
  layout: TrieLayout,
  counts: number[],
  backoffNodes: number[],
): NgramProbabilities {
  const trie = new Trie(layout.labels, layout.childCounts);
  const continuationCounts = getContinuationCounts(counts, backoffNodes);
  // The root holds the uniform probability that single symbols back off to.
  const probabilities = [1 / layout.childCounts[ROOT_NODE]];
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
