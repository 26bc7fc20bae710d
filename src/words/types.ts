import type { Script } from '../engine/types';

/** Timestamps are ISO 8601 in UTC with milliseconds, so they sort as strings. */
export interface UserWord {
  id: number;
  word: string;
  latin: string | null;
  script: Script;
  useCount: number;
  createdAt: string;
  lastUsedAt: string | null;
}

export interface HiddenWord {
  word: string;
  hiddenAt: string;
}

/** The fields of a user word that the user enters. */
export type WordDraft = Pick<UserWord, 'word' | 'script' | 'latin'>;

/** A user word outside the store, which alone assigns ids. */
export type WordRecord = Omit<UserWord, 'id'>;

export interface WordLists {
  words: readonly UserWord[];
  hidden: readonly HiddenWord[];
}
