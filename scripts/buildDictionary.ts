/** Rebuilds the measured tables in dict/. See docs/dictionary.md. */
import { readAssameseSources } from './dictionary/assameseSources';
import { buildAssameseTables } from './dictionary/assameseTables';
import { countConjuncts, rankConjuncts } from './dictionary/conjuncts';
import { sortCounts } from './dictionary/counts';
import { readEnglishSources } from './dictionary/englishSources';
import { buildEnglishWords } from './dictionary/englishWords';
import { readWordSet, writeTable } from './dictionary/tables';

const { words, pairs } = buildAssameseTables(
  readAssameseSources(process.argv.slice(2)),
);
const rowsByFileName = {
  'assameseWords.tsv': sortCounts(words),
  'wordPairs.tsv': sortCounts(pairs),
  'englishWords.tsv': sortCounts(buildEnglishWords(readEnglishSources())),
  'conjuncts.tsv': rankConjuncts(
    countConjuncts(words),
    readWordSet('sources/validConjuncts.txt'),
  ),
};

for (const [fileName, rows] of Object.entries(rowsByFileName)) {
  writeTable(fileName, rows);
  console.log(`dict/${fileName}: ${rows.length} rows`);
}
