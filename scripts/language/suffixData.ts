import {
  buildLexiconData,
  type LexiconData,
} from '../../src/engine/suggestions/Lexicon';
import { getMatchKey } from '../../src/engine/text/normalization';
import { addCount, type Counts } from '../dictionary/counts';
import { convertToCost } from './cost';

/** A shorter word is too often the start of an unrelated one. */
const MIN_STEM_LENGTH = 4;
const MIN_STEM_COUNT = 3;
/** The cost of a form being absent from the dictionary. */
const UNLISTED_FORM_COST = 900;
const STEM_SHARE_EXPONENT = 0.3;

/** Finds the endings by which listed words differ from shorter listed words. */
export function buildSuffixData(words: string[]): LexiconData {
  const keys = new Set(words.map(getMatchKey));
  const stemCounts: Counts = new Map();
  for (const key of keys) {
    for (let length = MIN_STEM_LENGTH; length < key.length; length++) {
      if (keys.has(key.slice(0, length))) {
        addCount(stemCounts, key.slice(length), 1);
      }
    }
  }
  const costsBySuffix = new Map<string, number>();
  for (const [suffix, stemCount] of stemCounts) {
    if (stemCount >= MIN_STEM_COUNT) {
      const rarityCost = convertToCost(
        (stemCount / keys.size) ** STEM_SHARE_EXPONENT,
      );
      costsBySuffix.set(suffix, UNLISTED_FORM_COST + rarityCost);
    }
  }
  return buildLexiconData(costsBySuffix);
}
