import type { WordListData } from '../../src/engine/suggestions/LanguageData';
import { buildLexiconData } from '../../src/engine/suggestions/Lexicon';
import { packIntegers } from '../../src/engine/suggestions/packedIntegers';
import { Trie } from '../../src/engine/suggestions/Trie';
import type { WordPairs } from '../../src/engine/suggestions/WordPairs';
import { getMatchKey } from '../../src/engine/text/normalization';
import type { Counts } from '../dictionary/counts';
import { convertToCost } from './cost';

/** Below 1, because the spelling model also favours common letter sequences. */
const FREQUENCY_EXPONENT = 0.9;
/** Subtracted from each pair count; one Leipzig occurrence. */
const PAIR_DISCOUNT = 2;
/** Bounds the index that the keyboard builds after each word. */
const MAX_NEXT_WORD_COUNT = 200;

function getWordCost(probability: number): number {
  return Math.max(1, convertToCost(probability ** FREQUENCY_EXPONENT));
}

function getTotalFrequency(frequencies: Counts): number {
  return [...frequencies.values()].reduce((sum, frequency) => sum + frequency);
}

export function buildWordListData(frequencies: Counts): WordListData {
  const totalFrequency = getTotalFrequency(frequencies);
  const costsByKey = new Map<string, number>();
  const displayForms: string[] = [];
  for (const [word, frequency] of frequencies) {
    const key = getMatchKey(word);
    costsByKey.set(key, getWordCost(frequency / totalFrequency));
    if (key !== word) {
      displayForms.push(word);
    }
  }
  return { lexicon: buildLexiconData(costsByKey), displayForms };
}

function groupByPreviousWord(pairRows: string[][]): Map<string, string[][]> {
  const rowsByPreviousWord = new Map<string, string[][]>();
  for (const row of pairRows) {
    const rows = rowsByPreviousWord.get(row[0]) ?? [];
    rows.push(row);
    rowsByPreviousWord.set(row[0], rows);
  }
  return rowsByPreviousWord;
}

/** `pairRows` holds previous word, next word and count, highest count first. */
export function buildWordPairs(
  pairRows: string[][],
  frequencies: Counts,
  { lexicon }: WordListData,
): WordPairs {
  const trie = new Trie(lexicon.labels, lexicon.childCounts);
  const totalFrequency = getTotalFrequency(frequencies);
  const previousNodes: number[] = [];
  const offsets = [0];
  const nextNodes: number[] = [];
  const costs: number[] = [];
  for (const [previousWord, rows] of groupByPreviousWord(pairRows)) {
    for (const [, nextWord, count] of rows.slice(0, MAX_NEXT_WORD_COUNT)) {
      const pairProbability =
        (Number(count) - PAIR_DISCOUNT) / frequencies.get(previousWord)!;
      const wordProbability = frequencies.get(nextWord)! / totalFrequency;
      nextNodes.push(trie.findNode(getMatchKey(nextWord)));
      costs.push(getWordCost(pairProbability + wordProbability));
    }
    previousNodes.push(trie.findNode(getMatchKey(previousWord)));
    offsets.push(nextNodes.length);
  }
  return { previousNodes, offsets, nextNodes, costs: packIntegers(costs) };
}
