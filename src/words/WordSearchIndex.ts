import { getMatchKey } from '../engine/text/normalization';
import type { Transliterator } from '../engine/transliteration/Transliterator';

export interface SearchableWord {
  word: string;
  latin?: string | null;
}

/** Finds words by a part of their text, saved Latin spelling or scheme spelling. */
export class WordSearchIndex<T extends SearchableWord> {
  private readonly searchTexts: string[];

  constructor(private readonly words: readonly T[]) {
    this.searchTexts = words.map(({ word, latin }) =>
      getMatchKey(`${word}\n${latin ?? ''}`),
    );
  }

  /** Keeps the order of the words. Scheme spellings need `transliterator`. */
  findWords(query: string, transliterator?: Transliterator): readonly T[] {
    const text = query.trim();
    if (text === '') {
      return this.words;
    }
    // Converting the one query costs far less than spelling every word in Latin.
    const outputs = transliterator
      ? getSchemeOutputs(text, transliterator)
      : [];
    const terms = [...new Set([text, ...outputs].map(getMatchKey))].filter(
      term => term !== '',
    );
    return this.words.filter((_, index) =>
      terms.some(term => this.searchTexts[index].includes(term)),
    );
  }
}

/**
 * The last letters of `latin` may be an unfinished rule, or change before a
 * vowel: "ran" and "rang" both lead to ৰঙ. Returns the output of each reading.
 */
function getSchemeOutputs(
  latin: string,
  transliterator: Transliterator,
): string[] {
  const spellings = [latin];
  for (const rule of transliterator.rules) {
    for (let length = 1; length <= rule.latin.length; length++) {
      if (latin.endsWith(rule.latin.slice(0, length))) {
        const completedSpelling = latin + rule.latin.slice(length);
        spellings.push(completedSpelling);
        if (rule.beforeVowelOutput) {
          spellings.push(`${completedSpelling}a`);
        }
      }
    }
  }
  return spellings.map(spelling => transliterator.transliterate(spelling));
}
