import { isWellFormedWord } from '../../src/engine/text/orthography';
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

/** Misspellings that also occur as the last part of many compounds. */
const MISSPELLED_COMPOUND_PARTS: [RegExp, string][] = [
  [/সমুহ/, 'সমূহ'],
  [/গ্ৰহন(?!ক্ষ)/, 'গ্ৰহণ'],
  [/পুৰ্ণ/, 'পূৰ্ণ'],
  [/মুলক$/, 'মূলক'],
  // The verbs ভাবে and নাভাবে are correct.
  [/(?<=.{3})ভাবে/, 'ভাৱে'],
];

/** A shorter misspelling also starts unrelated words, so its correction must be attested. */
const MIN_UNAMBIGUOUS_STEM_LENGTH = 5;

function applyReplacements(
  word: string,
  replacements: [RegExp, string][],
): string {
  return replacements.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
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
    const key = applyReplacements(word, CONFUSIONS);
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

/** Corrects a labelled misspelling or an inflected form or compound of one. */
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
      isWellFormedWord(correctStem + suffix) &&
      (stem.length >= MIN_UNAMBIGUOUS_STEM_LENGTH ||
        counts.has(correctStem + suffix))
    ) {
      return correctStem + suffix;
    }
  }
  return applyReplacements(word, MISSPELLED_COMPOUND_PARTS);
}
