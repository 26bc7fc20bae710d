import type { UserWord } from '../src/words/types';

const CONSONANTS = 'কখগঘচছজঝটঠ';

export function createUserWord(fields: Partial<UserWord> = {}): UserWord {
  return {
    id: 1,
    word: 'ৰঙালী',
    latin: null,
    script: 'as',
    useCount: 0,
    createdAt: '2026-12-01T00:00:00.000Z',
    lastUsedAt: null,
    ...fields,
  };
}

/** Returns distinct valid words that spell their index with one consonant a digit. */
export function createUserWords(count: number, wordLength = 4): UserWord[] {
  return Array.from({ length: count }, (_, index) =>
    createUserWord({
      id: index + 1,
      word: String(index)
        .padStart(wordLength, '0')
        .replace(/\d/g, digit => CONSONANTS[Number(digit)]),
    }),
  );
}

export function createBackupText(fields: Record<string, unknown>): string {
  return JSON.stringify({
    format: 'as-kbd-words',
    version: 1,
    exportedAt: '2027-01-02T11:00:00.000Z',
    words: [],
    hidden: [],
    ...fields,
  });
}
