import rankingWeights from '../../dict/rankingWeights.json';
import { getMatchKey } from '../../src/engine/text/normalization';
import type { Counts } from '../dictionary/counts';
import { readTable } from '../dictionary/tables';
import { buildSpellingModelData } from '../language/spellingModelData';
import { buildSuffixData } from '../language/suffixData';
import { buildWordListData, buildWordPairData } from '../language/wordData';
import { writeAsset } from './generatedAssets';

function readCounts(fileName: string): Counts {
  return new Map(
    readTable(fileName).map(([key, count]) => [key, Number(count)]),
  );
}

export function buildLanguageAssets(): void {
  const frequencies = readCounts('assameseWords.tsv');
  const assameseWords = buildWordListData(frequencies);
  writeAsset('assameseWords.json', assameseWords);
  writeAsset('suffixes.json', buildSuffixData([...frequencies.keys()]));
  writeAsset(
    'wordPairs.json',
    buildWordPairData(readTable('wordPairs.tsv'), frequencies, assameseWords),
  );
  writeAsset(
    'englishWords.json',
    buildWordListData(readCounts('englishWords.tsv')),
  );
  writeAsset(
    'spellingModel.json',
    buildSpellingModelData(readCounts('spellingModel.tsv')),
  );
  writeAsset(
    'misspellings.json',
    Object.fromEntries(
      readTable('misspellings.tsv').map(row => row.map(getMatchKey)),
    ),
  );
  writeAsset(
    'conjuncts.json',
    readTable('conjuncts.tsv').map(([base, conjunct, rank]) => ({
      base,
      conjunct,
      rank: Number(rank),
    })),
  );
  writeAsset('rankingWeights.json', rankingWeights);
}
