import { HASANTA, ZWNJ } from '../text/characters';
import type { Transliterator } from './Transliterator';

/** Text that can stand between two rules, in order of preference. */
const SEPARATORS = ['a', '', '_', '~', '_~'];
/** Silences the inherent vowel, so no `a` is typed before it. */
const VISIBLE_HASANTA = HASANTA + ZWNJ;
const MAX_FRAGMENT_LENGTH = 4;

/**
 * A joined ব is `w` or `b`, and a joined য is `y` or `z`. The second letter is
 * the one that is pronounced in ব্ব, ম্ব, ৰ্ব and ৰ্য.
 */
function matchPronunciation(spelling: string): string {
  return spelling.replace(/([bmr])w/g, '$1b').replace(/ry/g, 'rz');
}

/** Converts an Assamese word to the Latin text that transliterates to it. */
export class SchemeSpeller {
  private readonly spellingsByFragment = new Map<string, string[]>();

  constructor(private readonly transliterator: Transliterator) {
    const { rules } = transliterator;
    for (const { latin, joinedOutput } of rules) {
      if (joinedOutput) {
        this.addSpelling(HASANTA + joinedOutput, latin);
      }
    }
    for (const { latin, output, kind, signOutput } of rules) {
      this.addSpelling(output, latin);
      if (kind === 'consonant') {
        this.addSpelling(HASANTA + output, latin);
      }
      if (signOutput) {
        this.addSpelling(signOutput, latin);
      }
    }
  }

  /** A character that the scheme cannot produce is copied unchanged. */
  spellWord(word: string): string {
    let spelling = '';
    let offset = 0;
    while (offset < word.length) {
      const fragment = this.findLongestFragment(word, offset);
      offset += fragment.length;
      spelling = this.extendSpelling(spelling, fragment, word.slice(0, offset));
    }
    return matchPronunciation(spelling);
  }

  private addSpelling(fragment: string, latin: string): void {
    const spellings = this.spellingsByFragment.get(fragment) ?? [];
    this.spellingsByFragment.set(fragment, [...spellings, latin]);
  }

  private findLongestFragment(word: string, offset: number): string {
    for (let length = MAX_FRAGMENT_LENGTH; length > 1; length--) {
      const fragment = word.slice(offset, offset + length);
      if (this.spellingsByFragment.has(fragment)) {
        return fragment;
      }
    }
    return word[offset];
  }

  private extendSpelling(
    spelling: string,
    fragment: string,
    expectedOutput: string,
  ): string {
    const fragmentSpellings = this.spellingsByFragment.get(fragment) ?? [
      fragment,
    ];
    const separators = fragment === VISIBLE_HASANTA ? [''] : SEPARATORS;
    return (
      fragmentSpellings
        .flatMap(latin =>
          separators.map(separator => spelling + separator + latin),
        )
        .find(
          candidate =>
            this.transliterator.transliterate(candidate) === expectedOutput,
        ) ?? spelling + fragment
    );
  }
}
