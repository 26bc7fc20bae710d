import type { HoldAction } from '../../engine/session/holdActions';
import { DictionarySuggester } from '../../engine/suggestions/DictionarySuggester';
import type { LanguageData } from '../../engine/suggestions/LanguageData';
import type { Suggester } from '../../engine/suggestions/types';
import type { KeyboardStrings } from '../../keyboard/keyboardAssets';
import type { WordRepositories } from '../../words/repositories';
import type { WordChangeError } from '../../words/UserWordRepository';

export type NoticeId = keyof KeyboardStrings['notices'];

export function isErrorNotice(notice: NoticeId): boolean {
  return notice === 'duplicate' || notice === 'full' || notice === 'failed';
}

export function createSuggester(
  languageData: LanguageData,
  { userWords, hiddenWords }: WordRepositories,
): Suggester {
  return new DictionarySuggester(
    languageData,
    userWords.readWords().items,
    hiddenWords.readWords().items.map(({ word }) => word),
  );
}

function getSaveNotice(error: WordChangeError | null): NoticeId {
  switch (error) {
    case null:
      return 'saved';
    case 'duplicate':
      return 'duplicate';
    case 'listFull':
      return 'full';
    default:
      return 'failed';
  }
}

export function applyHoldAction(
  { userWords, hiddenWords }: WordRepositories,
  { kind, word, latin, script }: HoldAction,
): NoticeId {
  try {
    switch (kind) {
      case 'save':
        return getSaveNotice(userWords.addWord({ word, latin, script }));
      case 'hide':
        hiddenWords.hideWord(word);
        return 'hidden';
      case 'delete':
        userWords.deleteWord(word);
        return 'deleted';
    }
  } catch {
    return 'failed';
  }
}

/** Returns a notice only when the count could not be stored. */
export function recordWordUse(
  { userWords }: WordRepositories,
  word: string,
): NoticeId | null {
  try {
    userWords.recordUse(word);
    return null;
  } catch {
    return 'failed';
  }
}
