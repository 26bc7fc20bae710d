import { useMemo } from 'react';
import { useToast } from '../../context/ToastContext';
import { useStrings } from '../../hooks/useStrings';
import { useWordRepositories } from '../../hooks/useWordRepositories';
import { commonStrings } from '../../localization/strings/common';
import { wordsStrings } from '../../localization/strings/words';
import type { UserWord } from '../../words/types';

interface WordActions {
  deleteWord(word: string): void;
  unhideWord(word: string): void;
}

/** Each action shows a toast with Undo, or reports the failed write. */
export function useWordActions(): WordActions {
  const strings = useStrings(wordsStrings);
  const { saveFailed } = useStrings(commonStrings);
  const { userWords, hiddenWords } = useWordRepositories();
  const { showToast } = useToast();

  return useMemo(() => {
    function runWrite(write: () => void): void {
      try {
        write();
      } catch {
        showToast({ message: saveFailed });
      }
    }

    function offerUndo(message: string, undoWrite: () => void): void {
      const onPress = (): void => runWrite(undoWrite);
      showToast({ message, action: { label: strings.undo, onPress } });
    }

    function restoreWord(deletedWord: UserWord): void {
      if (userWords.restoreWord(deletedWord) === 'listFull') {
        showToast({ message: strings.listFull });
      }
    }

    return {
      deleteWord: word =>
        runWrite(() => {
          const deletedWord = userWords.deleteWord(word);
          if (deletedWord) {
            offerUndo(strings.formatDeleted(word), () =>
              restoreWord(deletedWord),
            );
          }
        }),
      unhideWord: word =>
        runWrite(() => {
          hiddenWords.unhideWord(word);
          offerUndo(strings.formatRestored(word), () =>
            hiddenWords.hideWord(word),
          );
        }),
    };
  }, [strings, saveFailed, userWords, hiddenWords, showToast]);
}
