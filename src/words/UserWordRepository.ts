import { z } from 'zod';
import { getMatchKey } from '../engine/text/normalization';
import type { SharedStore } from '../native/services';
import type { HiddenWordRepository } from './HiddenWordRepository';
import { StoredList, type ListSnapshot } from './StoredList';
import type { UserWord, WordDraft } from './types';
import {
  normalizeWord,
  validateLatin,
  validateWord,
  type LatinError,
  type WordError,
} from './validation';

const USER_WORDS_KEY = 'words';
export const MAX_USER_WORD_COUNT = 5000;
/** The keyboard reads the count as a 32-bit integer. */
export const MAX_USE_COUNT = 2 ** 31 - 1;

type InsertionError = 'duplicate' | 'listFull';
export type WordChangeError = WordError | LatinError | InsertionError;

const userWordsSchema = z.array(
  z.object({
    id: z.int32().nonnegative(),
    word: z.string(),
    latin: z.string().nullable(),
    script: z.enum(['as', 'en']),
    useCount: z.int32().nonnegative(),
    createdAt: z.string(),
    lastUsedAt: z.string().nullable(),
  }),
);

/**
 * A method that writes throws when the store fails. A method that can refuse a
 * change returns the reason, or null on success.
 */
export class UserWordRepository {
  readonly list: StoredList<UserWord>;

  constructor(
    store: SharedStore,
    private readonly hiddenWords: HiddenWordRepository,
  ) {
    this.list = new StoredList(store, USER_WORDS_KEY, userWordsSchema);
  }

  readWords(): ListSnapshot<UserWord> {
    return this.list.readItems();
  }

  /** Adding a hidden word also unhides it. */
  addWord(draft: WordDraft): WordChangeError | null {
    return this.saveDraft(draft, null);
  }

  /** Keeps the count and dates. Adds `draft` if `originalWord` no longer exists. */
  editWord(originalWord: string, draft: WordDraft): WordChangeError | null {
    return this.saveDraft(draft, originalWord);
  }

  /** Returns the deleted record for `restoreWord`. */
  deleteWord(word: string): UserWord | undefined {
    let deletedWord: UserWord | undefined;
    this.list.updateItems(words => {
      deletedWord = findWord(words, word);
      return words.filter(entry => entry !== deletedWord);
    });
    return deletedWord;
  }

  /** Undoes `deleteWord`. The id changes only if a newer word has taken it. */
  restoreWord(deletedWord: UserWord): InsertionError | null {
    let error: InsertionError | null = null;
    this.list.updateItems(words => {
      error = findInsertionError(words, deletedWord.word);
      const isIdTaken = words.some(entry => entry.id === deletedWord.id);
      const id = isIdTaken ? getNextId(words) : deletedWord.id;
      return error ? words : [...words, { ...deletedWord, id }];
    });
    return error;
  }

  /** Does nothing when `word` is not a user word. */
  recordUse(word: string): void {
    this.list.updateItems(words => {
      const usedWord = findWord(words, word);
      return words.map(entry =>
        entry === usedWord ? incrementUseCount(entry) : entry,
      );
    });
  }

  private saveDraft(
    draft: WordDraft,
    originalWord: string | null,
  ): WordChangeError | null {
    let error: WordChangeError | null =
      validateWord(draft.word, draft.script) ??
      validateLatin(draft.latin ?? '');
    if (error) {
      return error;
    }
    const fields = normalizeDraft(draft);
    this.list.updateItems(words => {
      const original =
        originalWord === null ? undefined : findWord(words, originalWord);
      const otherWords = words.filter(entry => entry !== original);
      const savedWord = original
        ? { ...original, ...fields }
        : createWord(getNextId(words), fields);
      error = findInsertionError(otherWords, fields.word);
      return error ? words : [...otherWords, savedWord];
    });
    if (!error) {
      this.hiddenWords.unhideWord(fields.word);
    }
    return error;
  }
}

export function getNextId(words: readonly UserWord[]): number {
  return words.reduce((maxId, { id }) => Math.max(maxId, id), 0) + 1;
}

function normalizeDraft({ word, latin, script }: WordDraft): WordDraft {
  return {
    word: normalizeWord(word),
    latin: normalizeWord(latin ?? '') || null,
    script,
  };
}

function createWord(id: number, fields: WordDraft): UserWord {
  const createdAt = new Date().toISOString();
  return { id, ...fields, useCount: 0, createdAt, lastUsedAt: null };
}

function incrementUseCount(word: UserWord): UserWord {
  return {
    ...word,
    useCount: Math.min(word.useCount + 1, MAX_USE_COUNT),
    lastUsedAt: new Date().toISOString(),
  };
}

function findWord(
  words: readonly UserWord[],
  word: string,
): UserWord | undefined {
  const matchKey = getMatchKey(word);
  return words.find(entry => getMatchKey(entry.word) === matchKey);
}

function findInsertionError(
  words: readonly UserWord[],
  word: string,
): InsertionError | null {
  if (findWord(words, word)) {
    return 'duplicate';
  }
  return words.length >= MAX_USER_WORD_COUNT ? 'listFull' : null;
}
