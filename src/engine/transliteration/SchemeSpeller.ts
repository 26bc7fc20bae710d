import { HASANTA } from '../text/characters';
import type { Transliterator } from './Transliterator';

/** Text that can stand between two rules, in order of preference. */
const SEPARATORS = ['a', '', '_', '~', '_~'];
const MAX_FRAGMENT_LENGTH = 4;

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
    // Both letters give a joined ব, which is pronounced b after these consonants.
    return spelling.replace(/([bmr])w/g, '$1b');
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
    return (
      fragmentSpellings
        .flatMap(latin =>
          SEPARATORS.map(separator => spelling + separator + latin),
        )
        .find(
          candidate =>
            this.transliterator.transliterate(candidate) === expectedOutput,
        ) ?? spelling + fragment
    );
  }
}
