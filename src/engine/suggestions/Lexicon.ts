import type { Ranking } from './Ranking';
import { buildTrieLayout, NO_NODE, Trie } from './Trie';

/** One element per trie node. */
export interface LexiconData {
  labels: string;
  childCounts: number[];
  wordCosts: number[];
}

/** The stored cost of a node that ends no word. Word costs are positive. */
const NO_WORD = 0;
/** Exceeds every real cost, and sums of it stay within 32 bits. */
const INFINITE_COST = 100_000_000;

/** A set of match keys, each with a cost that is lower for a likelier word. */
export class Lexicon {
  readonly trie: Trie;
  private readonly wordCosts: readonly number[];
  private readonly bestCosts: Int32Array;

  constructor({ labels, childCounts, wordCosts }: LexiconData) {
    this.trie = new Trie(labels, childCounts);
    this.wordCosts = wordCosts;
    this.bestCosts = new Int32Array(wordCosts.length);
    for (let node = wordCosts.length - 1; node >= 0; node--) {
      let bestCost = this.getWordCost(node);
      const childLimit = this.trie.getChildLimit(node);
      for (
        let child = this.trie.getFirstChild(node);
        child < childLimit;
        child++
      ) {
        bestCost = Math.min(bestCost, this.bestCosts[child]);
      }
      this.bestCosts[node] = bestCost;
    }
  }

  isWord(node: number): boolean {
    return node !== NO_NODE && this.wordCosts[node] !== NO_WORD;
  }

  hasKey(key: string): boolean {
    return this.isWord(this.trie.findNode(key));
  }

  getWordCost(node: number): number {
    return this.isWord(node) ? this.wordCosts[node] : INFINITE_COST;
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
  const { labels, childCounts, paths } = buildTrieLayout(costsByKey.keys());
  const wordCosts = paths.map(path => costsByKey.get(path) ?? NO_WORD);
  return { labels, childCounts, wordCosts };
}
