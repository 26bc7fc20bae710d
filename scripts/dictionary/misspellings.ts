import { getCount, type Counts } from './counts';
import { splitSuffixes } from './suffixes';

/** Maps each group of letters that writers confuse to one of its members. */
const CONFUSIONS: [RegExp, string][] = [
  [/\u0981|'|\u200C/g, ''],
  [/ী/g, 'ি'],
  [/ূ/g, 'ু'],
  [/ঈ/g, 'ই'],
  [/ঊ/g, 'উ'],
  [/ণ/g, 'ন'],
  [/[শষ]/g, 'স'],
  [/ছ/g, 'চ'],
  [/(?<!\u09CD)য(?!\u09BC)/g, 'জ'],
  [/[ডঢ]\u09BC/g, 'ৰ'],
  [/ৎ/g, 'ত\u09CD'],
  [/ট/g, 'ত'],
  [/ঠ/g, 'থ'],
  [/ত\u09CD(?![তবযৰ])/g, 'ত'],
  [/ৱ/g, 'ব'],
];

/** A shorter stem also starts unrelated words, as নিল starts নিলে. */
const MIN_UNAMBIGUOUS_STEM_LENGTH = 5;

function getConfusionKey(word: string): string {
  return CONFUSIONS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    word,
  );
}

/**
 * Maps a word to the most frequent word that differs from it only in
 * confusable letters. Such a pair is a candidate: both words may be valid.
 */
export function findCommonerVariants(counts: Counts): Map<string, string> {
  const wordsByKey = new Map<string, string[]>();
  for (const word of counts.keys()) {
    const key = getConfusionKey(word);
    wordsByKey.set(key, [...(wordsByKey.get(key) ?? []), word]);
  }
  const variants = new Map<string, string>();
  for (const words of wordsByKey.values()) {
    const commonest = words.reduce((left, right) =>
      getCount(counts, right) > getCount(counts, left) ? right : left,
    );
    words
      .filter(word => getCount(counts, word) < getCount(counts, commonest))
      .forEach(word => variants.set(word, commonest));
  }
  return variants;
}

/** Corrects a labelled misspelling or an inflected form of one. */
export function correctWord(
  word: string,
  corrections: Map<string, string>,
  counts: Counts,
): string {
  const correction = corrections.get(word);
  if (correction) {
    return correction;
  }
  for (const { stem, suffix } of splitSuffixes(word)) {
    const correctStem = corrections.get(stem);
    if (
      correctStem &&
      (stem.length >= MIN_UNAMBIGUOUS_STEM_LENGTH ||
        counts.has(correctStem + suffix))
    ) {
      return correctStem + suffix;
    }
  }
  return word;
}
