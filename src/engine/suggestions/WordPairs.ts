import { buildLexiconData, Lexicon } from './Lexicon';
import { getInteger, type PackedIntegers } from './packedIntegers';
import type { Trie } from './Trie';

/** Pairs grouped by previous word. Words are nodes of the Assamese lexicon. */
export interface WordPairs {
  /** Frequent words come first, so a linear search ends early. */
  previousNodes: number[];
  /** The index of each group's first pair, and then the pair count. */
  offsets: number[];
  nextNodes: number[];
  costs: PackedIntegers;
}

export function buildNextWordLexicon(
  { previousNodes, offsets, nextNodes, costs }: WordPairs,
  trie: Trie,
  previousKey: string,
): Lexicon {
  const costsByKey = new Map<string, number>();
  const group = previousNodes.indexOf(trie.findNode(previousKey));
  if (group >= 0) {
    for (let pair = offsets[group]; pair < offsets[group + 1]; pair++) {
      costsByKey.set(trie.getPath(nextNodes[pair]), getInteger(costs, pair));
    }
  }
  return new Lexicon(buildLexiconData(costsByKey));
}
