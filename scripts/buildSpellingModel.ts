/** Rebuilds dict/spellingModel.tsv. See docs/suggestions.md. */
import { getMatchKey } from '../src/engine/text/normalization';
import { isWellFormedWord } from '../src/engine/text/orthography';
import { SchemeSpeller } from '../src/engine/transliteration/SchemeSpeller';
import { loadTransliterator } from '../src/engine/transliteration/Transliterator';
import { generatedAssetReader } from './assets/generatedAssets';
import { sortCounts } from './dictionary/counts';
import { readTable, writeTable } from './dictionary/tables';
import { runCommand } from './runCommand';
import { alignPairs } from './spelling/alignment';
import { countNgrams } from './spelling/ngramCounts';
import {
  generateSpellingPairs,
  readSpellingPairs,
} from './spelling/trainingPairs';

runCommand(async filePaths => {
  if (filePaths.length === 0) {
    throw new Error('Usage: npm run build:spelling-model -- <pairs.tsv>...');
  }
  const speller = new SchemeSpeller(
    await loadTransliterator(generatedAssetReader),
  );
  const words = readTable('assameseWords.tsv').map(([word]) =>
    getMatchKey(word),
  );
  const pairs = [
    ...filePaths
      .flatMap(readSpellingPairs)
      .filter(({ word }) => isWellFormedWord(word)),
    ...generateSpellingPairs(words, speller),
  ];
  const rows = sortCounts(countNgrams(alignPairs(pairs)));
  writeTable('spellingModel.tsv', rows);
  console.log(`dict/spellingModel.tsv: ${rows.length} rows`);
});
