import path from 'node:path';
import rankingWeights from '../../dict/rankingWeights.json';
import { getMatchKey } from '../../src/engine/text/normalization';
import type { Counts } from '../dictionary/counts';
import { readTable } from '../dictionary/tables';
import { runCachedBuild } from '../language/buildCache';
import { buildSpellingModelData } from '../language/spellingModelData';
import { buildSuffixData } from '../language/suffixData';
import { buildWordListData, buildWordPairs } from '../language/wordData';
import { PROJECT_DIRECTORY, writeAsset } from './generatedAssets';

/** The tables, and all the code that converts them. */
const INPUT_DIRECTORIES = ['dict', 'scripts', 'src/engine'];

export function readCounts(fileName: string): Counts {
  return new Map(
    readTable(fileName).map(([key, count]) => [key, Number(count)]),
  );
}

function writeLanguageAssets(): void {
  const frequencies = readCounts('assameseWords.tsv');
  const assameseWords = buildWordListData(frequencies);
  writeAsset('assameseWords.json', assameseWords);
  writeAsset('suffixes.json', buildSuffixData([...frequencies.keys()]));
  writeAsset(
    'wordPairs.json',
    buildWordPairs(readTable('wordPairs.tsv'), frequencies, assameseWords),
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

/** Most npm commands start with this, and a full build takes seconds. */
export function buildLanguageAssets(): void {
  runCachedBuild({
    inputDirectories: INPUT_DIRECTORIES.map(directory =>
      path.join(PROJECT_DIRECTORY, directory),
    ),
    outputDirectory: path.join(PROJECT_DIRECTORY, 'assets/generated'),
    stampPath: path.join(PROJECT_DIRECTORY, 'build/languageAssets.stamp'),
    build: writeLanguageAssets,
  });
}
