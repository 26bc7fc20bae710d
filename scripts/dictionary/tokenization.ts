import { normalizeText } from '../../src/engine/text/normalization';
import type { Phrase } from './counts';

/** The encoding of ৎ before Unicode 4.1. */
const LEGACY_KHANDA_TA = /ত\u09CD\u200D/g;
/** A joiner matters only as a ZWNJ that keeps two consonants apart. */
const REDUNDANT_JOINER = /\u200D|(?<!\u09CD)\u200C|\u200C(?![ক-হৰৱ])/g;
/** A final apostrophe is part of the word only after অ, as in ভিডিঅ'. */
const QUOTE_MARK = /(?<![\p{L}\p{M}])'|(?<!অ)'(?![\p{L}\p{M}])/gu;
const PUNCTUATION = /[^\p{L}\p{M}\p{Nd}\u200C' ]+/u;

/**
 * Numbers and Latin words stay as tokens, so that the suffix of ১৯৪৭ত is not a
 * word and the words on either side are not a pair.
 */
export function splitPhrases(text: string): Phrase[] {
  const cleanText = text
    .replace(LEGACY_KHANDA_TA, 'ৎ')
    .replace(REDUNDANT_JOINER, '')
    // These sequences render like the single character.
    .replace(/অ\u09BE/g, 'আ')
    .replace(/\u09BE\u09C7/g, '\u09CB');
  return normalizeText(cleanText)
    .replace(QUOTE_MARK, '"')
    .split(PUNCTUATION)
    .map(phrase => phrase.split(' ').filter(token => token !== ''))
    .filter(phrase => phrase.length > 0);
}
