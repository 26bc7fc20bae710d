import {
  getInteger,
  type PackedIntegers,
  packIntegers,
} from './packedIntegers';
import type { Ranking } from './Ranking';
import { NO_NODE, ROOT_NODE, Trie } from './Trie';
import { buildTrieLayout } from './TrieLayout';

/** One element per trie node. */
export interface LexiconData {
  labels: string;
  childCounts: PackedIntegers;
  wordCosts: PackedIntegers;
}

/** The stored cost of a node that ends no word. Word costs are positive. */
const NO_WORD = 0;
/** Exceeds every real cost, and sums of it stay within 32 bits. */
export const INFINITE_COST = 100_000_000;

/** A set of match keys, each with a cost that is lower for a likelier word. */
export class Lexicon {
  readonly trie: Trie;
  private readonly wordCosts: PackedIntegers;
  private readonly bestCosts: Int32Array;

  constructor({ labels, childCounts, wordCosts }: LexiconData) {
    this.trie = new Trie(labels, childCounts);
    this.wordCosts = wordCosts;
    const bestCosts = new Int32Array(wordCosts.length).fill(INFINITE_COST);
    for (let node = ROOT_NODE; node < wordCosts.length; node++) {
      const wordCost = getInteger(wordCosts, node);
      let ancestor = node;
      while (wordCost !== NO_WORD && wordCost < bestCosts[ancestor]) {
        bestCosts[ancestor] = wordCost;
        ancestor = this.trie.getParent(ancestor);
      }
    }
    this.bestCosts = bestCosts;
  }

  isWord(node: number): boolean {
    return node !== NO_NODE && getInteger(this.wordCosts, node) !== NO_WORD;
  }

  hasKey(key: string): boolean {
    return this.isWord(this.trie.findNode(key));
  }

  getWordCost(node: number): number {
    return this.isWord(node) ? getInteger(this.wordCosts, node) : INFINITE_COST;
  }

  /** Returns the lowest cost of the words at and below `node`. */
  getBestCost(node: number): number {
    return this.bestCosts[node];
  }

  /** Adds `key` to `ranking` if it is a word. */
  rankWord(key: string, matchCost: number, ranking: Ranking): void {
    ranking.add(key, matchCost + this.getWordCost(this.trie.findNode(key)));
  }

  /** Adds the words that continue `prefix` with a letter outside `excludedLetters`. */
  rankCompletions(
    prefix: string,
    matchCost: number,
    ranking: Ranking,
    excludedLetters: string = '',
  ): void {
    const node = this.trie.findNode(prefix);
    if (node !== NO_NODE) {
      this.rankDescendants(node, prefix, matchCost, ranking, excludedLetters);
    }
  }

  /** Visits only the branches that hold a word which `ranking` would accept. */
  rankDescendants(
    node: number,
    prefix: string,
    matchCost: number,
    ranking: Ranking,
    excludedLetters: string = '',
  ): void {
    const childLimit = this.trie.getChildLimit(node);
    for (
      let child = this.trie.getFirstChild(node);
      child < childLimit;
      child++
    ) {
      if (
        ranking.acceptsCost(matchCost + this.bestCosts[child]) &&
        !excludedLetters.includes(this.trie.getLabel(child))
      ) {
        const key = prefix + this.trie.getLabel(child);
        ranking.add(key, matchCost + this.getWordCost(child));
        this.rankDescendants(child, key, matchCost, ranking);
      }
    }
  }
}

export function buildLexiconData(
  costsByKey: ReadonlyMap<string, number>,
): LexiconData {
  const { labels, childCounts, keys } = buildTrieLayout(costsByKey.keys());
  const wordCosts = keys.map(key =>
    key === null ? NO_WORD : costsByKey.get(key)!,
  );
  return { labels, childCounts, wordCosts: packIntegers(wordCosts) };
}
