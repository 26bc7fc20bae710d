import { z } from 'zod';
import { getMatchKey } from '../engine/text/normalization';
import type { SharedStore } from '../native/services';
import { StoredList, type ListSnapshot } from './StoredList';
import type { HiddenWord } from './types';
import { normalizeWord } from './validation';

const HIDDEN_WORDS_KEY = 'hidden';

const hiddenWordsSchema = z.array(
  z.object({ word: z.string(), hiddenAt: z.string() }),
);

/** A method that writes throws when the store fails. */
export class HiddenWordRepository {
  readonly list: StoredList<HiddenWord>;

  constructor(store: SharedStore) {
    this.list = new StoredList(store, HIDDEN_WORDS_KEY, hiddenWordsSchema);
  }

  readWords(): ListSnapshot<HiddenWord> {
    return this.list.readItems();
  }

  hideWord(word: string): void {
    const matchKey = getMatchKey(word);
    const hiddenAt = new Date().toISOString();
    this.list.updateItems(words =>
      words.some(entry => getMatchKey(entry.word) === matchKey)
        ? words
        : [...words, { word: normalizeWord(word), hiddenAt }],
    );
  }

  unhideWord(word: string): void {
    const matchKey = getMatchKey(word);
    this.list.updateItems(words =>
      words.filter(entry => getMatchKey(entry.word) !== matchKey),
    );
  }
}
