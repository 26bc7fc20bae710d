import { useState } from 'react';
import { detectScript } from '../../engine/text/normalization';
import type { Script } from '../../engine/types';
import { useWordRepositories } from '../../hooks/useWordRepositories';
import type { WordChangeError } from '../../words/UserWordRepository';
import type { UserWord } from '../../words/types';
import type { LatinError, WordError } from '../../words/validation';

interface WordFields {
  word: string;
  latin: string;
  /** Null until the user overrides the detected script. */
  scriptOverride: Script | null;
}

interface WordFormErrors {
  word?: WordError | 'duplicate';
  latin?: LatinError;
  form?: 'listFull' | 'writeFailed';
}

interface WordForm {
  word: string;
  latin: string;
  script: Script;
  errors: WordFormErrors;
  hasChanges: boolean;
  updateFields(changes: Partial<WordFields>): void;
  /** Returns false and sets `errors` when the word was not saved. */
  saveWord(): boolean;
}

export function useWordForm(editedWord?: UserWord): WordForm {
  const { userWords } = useWordRepositories();
  const initialFields: WordFields = {
    word: editedWord?.word ?? '',
    latin: editedWord?.latin ?? '',
    scriptOverride: null,
  };
  const [{ word, latin, scriptOverride }, setFields] = useState(initialFields);
  const [errors, setErrors] = useState<WordFormErrors>({});
  const script = scriptOverride ?? (word === '' ? 'as' : detectScript(word));

  function updateFields(changes: Partial<WordFields>): void {
    setFields(fields => ({ ...fields, ...changes }));
    setErrors({});
  }

  function saveWord(): boolean {
    const draft = { word, latin, script };
    try {
      const error = editedWord
        ? userWords.editWord(editedWord.word, draft)
        : userWords.addWord(draft);
      setErrors(error ? assignErrorToField(error) : {});
      return error === null;
    } catch {
      setErrors({ form: 'writeFailed' });
      return false;
    }
  }

  const hasChanges =
    word.trim() !== initialFields.word || latin.trim() !== initialFields.latin;
  return { word, latin, script, errors, hasChanges, updateFields, saveWord };
}

function assignErrorToField(error: WordChangeError): WordFormErrors {
  switch (error) {
    case 'latinTooLong':
    case 'latinInvalidCharacter':
      return { latin: error };
    case 'listFull':
      return { form: error };
    default:
      return { word: error };
  }
}
