import type { HiddenWord, UserWord } from './types';

/** Most used first, then newest first. */
export function sortUserWords(words: readonly UserWord[]): UserWord[] {
  return [...words].sort(
    (first, second) => second.useCount - first.useCount || second.id - first.id,
  );
}

/** Newest first. The store appends each hidden word. */
export function sortHiddenWords(words: readonly HiddenWord[]): HiddenWord[] {
  return [...words].reverse();
}
