/** Prints unlabelled misspelling candidates: word, variant and both counts. */
import { readAssameseSources } from './assameseSources';
import { countWords, getCount, sortCounts } from './counts';
import { findCommonerVariants } from './misspellings';
import { isWholeWord } from './wordFilters';

const MIN_VARIANT_COUNT = 10;

const { corpus, corrections, validWords } = readAssameseSources(
  process.argv.slice(2),
);
const counts = countWords([...corpus.leipzig, ...corpus.commonVoice]);
const variants = findCommonerVariants(counts);
const labelledWords = new Set([...[...corrections].flat(), ...validWords]);

for (const [word, count] of sortCounts(counts)) {
  const variant = variants.get(word);
  if (
    variant &&
    getCount(counts, variant) >= MIN_VARIANT_COUNT &&
    !labelledWords.has(word) &&
    [word, variant].every(token => isWholeWord(token, counts))
  ) {
    console.log([word, variant, count, counts.get(variant)].join('\t'));
  }
}
