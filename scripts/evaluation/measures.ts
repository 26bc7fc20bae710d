import { getMatchKey } from '../../src/engine/text/normalization';
import type { SchemeSpeller } from '../../src/engine/transliteration/SchemeSpeller';
import type { Phrase } from '../dictionary/counts';
import type { SpellingPair } from '../spelling/alignment';
import type { TypeLatin } from './phoneticKeyboard';

export interface Accuracy {
  /** The share that the rules alone get right. */
  previewPercent: number;
  firstPercent: number;
  inStripPercent: number;
}

export function measureAccuracy(
  pairs: SpellingPair[],
  typeLatin: TypeLatin,
): Accuracy {
  const results = pairs.map(({ latin, word }) => {
    const { preview, suggestions } = typeLatin(latin);
    const key = getMatchKey(word);
    return {
      isPreview: getMatchKey(preview) === key,
      slotIndex: suggestions.map(getMatchKey).indexOf(key),
    };
  });
  const getPercent = (matches: unknown[]): number =>
    (100 * matches.length) / pairs.length;
  return {
    previewPercent: getPercent(results.filter(result => result.isPreview)),
    firstPercent: getPercent(results.filter(result => result.slotIndex === 0)),
    inStripPercent: getPercent(results.filter(result => result.slotIndex >= 0)),
  };
}

/** A capital costs one more tap, on shift. */
function countKeyTaps(latin: string): number {
  return latin.length + (latin.match(/[A-Z]/g)?.length ?? 0);
}

/** Returns the shortest prefix of the spelling that shows the word, or all of it. */
function findTypedPrefix(
  { latin, word }: SpellingPair,
  previousWord: string | undefined,
  typeLatin: TypeLatin,
): string {
  for (let length = 0; length < latin.length; length++) {
    const prefix = latin.slice(0, length);
    const { suggestions } = typeLatin(prefix, previousWord);
    if (suggestions.map(getMatchKey).includes(getMatchKey(word))) {
      return prefix;
    }
  }
  return latin;
}

/**
 * Returns taps without the strip divided by taps with it. Each word ends with
 * one tap: on space, or on the suggestion, which adds the space.
 */
export function measureTapRatio(
  phrases: Phrase[],
  speller: SchemeSpeller,
  typeLatin: TypeLatin,
): number {
  let tapCountWithoutStrip = 0;
  let tapCountWithStrip = 0;
  for (const phrase of phrases) {
    phrase.forEach((word, index) => {
      const latin = speller.spellWord(word);
      const typedPrefix = findTypedPrefix(
        { latin, word },
        phrase[index - 1],
        typeLatin,
      );
      tapCountWithoutStrip += countKeyTaps(latin) + 1;
      tapCountWithStrip += countKeyTaps(typedPrefix) + 1;
    });
  }
  return tapCountWithoutStrip / tapCountWithStrip;
}
