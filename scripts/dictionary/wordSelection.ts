import type { AssameseSources } from './assameseSources';
import { LEIPZIG_WEIGHT } from './corpus';
import { addCount, getCount, type Counts } from './counts';
import { findCommonerVariants } from './misspellings';
import { listStems } from './suffixes';
import { isWholeWord } from './wordFilters';

const MAX_TYPO_FREQUENCY = 2 * LEIPZIG_WEIGHT;
const MIN_TYPO_VARIANT_RATIO = 10;
/** Both are suffixes, so neither spelling is a typo for the other. */
const CONFUSABLE_SUFFIX = /[টত]ো$/;

/** Finds rare words that are confusable with a far more frequent word. */
function findProbableTypos(frequencies: Counts): string[] {
  return [...findCommonerVariants(frequencies)]
    .filter(([word, variant]) => {
      const frequency = getCount(frequencies, word);
      return (
        frequency <= MAX_TYPO_FREQUENCY &&
        getCount(frequencies, variant) >= frequency * MIN_TYPO_VARIANT_RATIO &&
        word.replace(CONFUSABLE_SUFFIX, '') !==
          variant.replace(CONFUSABLE_SUFFIX, '')
      );
    })
    .map(([word]) => word);
}

/** Finds words seen once that no list contains and that share no stem. */
function findUnconfirmedWords(
  frequencies: Counts,
  tesseractWords: Set<string>,
): string[] {
  const words = [...frequencies.keys()];
  const formCounts: Counts = new Map();
  words.flatMap(listStems).forEach(stem => addCount(formCounts, stem, 1));
  return words.filter(
    word =>
      getCount(frequencies, word) <= LEIPZIG_WEIGHT &&
      !tesseractWords.has(word) &&
      listStems(word).every(stem => getCount(formCounts, stem) === 1),
  );
}

export function selectWords(
  frequencies: Counts,
  sources: AssameseSources,
): string[] {
  const words = new Map(
    [...frequencies].filter(
      ([token]) =>
        isWholeWord(token, frequencies) && !sources.excludedWords.has(token),
    ),
  );
  findProbableTypos(words)
    .filter(word => !sources.validWords.has(word))
    .forEach(word => words.delete(word));
  findUnconfirmedWords(words, sources.tesseractWords).forEach(word =>
    words.delete(word),
  );
  return [
    ...new Set([
      ...words.keys(),
      ...sources.vocabulary.keys(),
      ...sources.corrections.values(),
    ]),
  ];
}
