import type { WordRepositories } from '../words/repositories';
import type { HiddenWord, UserWord, WordLists } from '../words/types';
import {
  excludeWords,
  mergeHiddenWords,
  mergeWords,
  selectChangedWords,
  type MergeResult,
} from './merge';
import type { Backup } from './parseBackup';

export type ImportMode = 'merge' | 'replace';

export interface ImportPreview {
  /** The number of words that each mode adds. */
  newCount: Record<ImportMode, number>;
  overLimitCount: Record<ImportMode, number>;
  duplicateCount: number;
  hiddenCount: number;
  skippedCount: number;
  hasUsableEntries: boolean;
  /** The entries that Replace removes. */
  existingWordCount: number;
  existingHiddenCount: number;
}

export function previewImport(
  { userWords, hiddenWords }: WordRepositories,
  backup: Backup,
): ImportPreview {
  const existingWords = userWords.readWords().items;
  const merged = mergeWords(existingWords, backup.words);
  const replaced = mergeWords([], backup.words);
  return {
    newCount: { merge: merged.newCount, replace: replaced.newCount },
    overLimitCount: {
      merge: merged.overLimitCount,
      replace: replaced.overLimitCount,
    },
    duplicateCount: merged.duplicateCount,
    hiddenCount: mergeHiddenWords([], createHiddenEntries(backup)).length,
    skippedCount: backup.skippedCount,
    hasUsableEntries: backup.words.length + backup.hidden.length > 0,
    existingWordCount: existingWords.length,
    existingHiddenCount: hiddenWords.readWords().items.length,
  };
}

/** Returns the previous lists for `undoImport`. Throws when the store fails. */
export function importBackup(
  repositories: WordRepositories,
  backup: Backup,
  mode: ImportMode,
): WordLists {
  const isMerge = mode === 'merge';
  const keptWords = isMerge ? repositories.userWords.readWords().items : [];
  return updateLists(
    repositories,
    words => mergeWords(isMerge ? words : [], backup.words).words,
    // A saved word that is also hidden would never be suggested.
    hidden =>
      excludeWords(
        mergeHiddenWords(isMerge ? hidden : [], createHiddenEntries(backup)),
        [...keptWords, ...backup.words],
      ),
  );
}

/**
 * Reverts a Replace to `previous`, and keeps the words saved, edited, used or
 * hidden since. Returns how many of those words did not fit in the list.
 */
export function undoImport(
  repositories: WordRepositories,
  backup: Backup,
  previous: WordLists,
): number {
  const importedWords = mergeWords([], backup.words).words;
  const restoreWords = (words: readonly UserWord[]): MergeResult =>
    mergeWords(previous.words, selectChangedWords(words, importedWords));
  const restored = restoreWords(repositories.userWords.readWords().items);
  updateLists(
    repositories,
    words => restoreWords(words).words,
    hidden => {
      const laterEntries = excludeWords(hidden, createHiddenEntries(backup));
      const entries = mergeHiddenWords(previous.hidden, laterEntries);
      return excludeWords(entries, restored.words);
    },
  );
  return restored.overLimitCount;
}

/**
 * The store has no transaction over two keys. The user words are written last,
 * so a failure leaves them untouched and only the hidden words need a rollback.
 */
function updateLists(
  { userWords, hiddenWords }: WordRepositories,
  transformWords: (words: readonly UserWord[]) => UserWord[],
  transformHidden: (hidden: readonly HiddenWord[]) => HiddenWord[],
): WordLists {
  const hidden = hiddenWords.list.updateItems(transformHidden);
  try {
    return { words: userWords.list.updateItems(transformWords), hidden };
  } catch (error) {
    hiddenWords.list.updateItems(() => hidden);
    throw error;
  }
}

function createHiddenEntries(backup: Backup): HiddenWord[] {
  const hiddenAt = new Date().toISOString();
  return backup.hidden.map(word => ({ word, hiddenAt }));
}
