import { useMemo, useRef } from 'react';
import { useToast, type Toast } from '../../context/ToastContext';
import { useStrings } from '../../hooks/useStrings';
import { useWordRepositories } from '../../hooks/useWordRepositories';
import { commonStrings } from '../../localization/strings/common';
import { wordsStrings } from '../../localization/strings/words';
import type { UserWord } from '../../words/types';

interface WordActions {
  deleteWord(word: string): void;
  unhideWord(word: string): void;
}

interface Deletion {
  toast: Toast;
  words: UserWord[];
}

/** Each action shows a toast with Undo, or reports the failed write. */
export function useWordActions(): WordActions {
  const strings = useStrings(wordsStrings);
  const { saveFailed, tryAgain } = useStrings(commonStrings);
  const { userWords, hiddenWords } = useWordRepositories();
  const toasts = useToast();
  const lastDeletion = useRef<Deletion | null>(null);

  return useMemo(() => {
    function offerWrite(
      message: string,
      label: string,
      write: () => void,
    ): Toast {
      const toast = {
        message,
        action: { label, onPress: () => runWrite(write) },
      };
      toasts.showToast(toast);
      return toast;
    }

    /** A failed Undo holds the only copy of its words, so it can be retried. */
    function runWrite(write: () => void): void {
      try {
        write();
      } catch {
        offerWrite(saveFailed, tryAgain, write);
      }
    }

    function restoreWords(words: UserWord[]): void {
      const errors = words.map(word => userWords.restoreWord(word));
      if (errors.includes('listFull')) {
        toasts.showToast({ message: strings.listFull });
      }
    }

    /** Deletions share one Undo for as long as its toast stays visible. */
    function deleteWord(word: string): void {
      const deletedWord = userWords.deleteWord(word);
      if (!deletedWord) {
        return;
      }
      const previous = lastDeletion.current;
      const words =
        previous && toasts.isToastVisible(previous.toast)
          ? [...previous.words, deletedWord]
          : [deletedWord];
      const message =
        words.length === 1
          ? strings.formatDeleted(word)
          : strings.formatDeletedCount(words.length);
      const toast = offerWrite(message, strings.undo, () =>
        restoreWords(words),
      );
      lastDeletion.current = { toast, words };
    }

    function unhideWord(word: string): void {
      hiddenWords.unhideWord(word);
      offerWrite(strings.formatRestored(word), strings.undo, () =>
        hiddenWords.hideWord(word),
      );
    }

    return {
      deleteWord: word => runWrite(() => deleteWord(word)),
      unhideWord: word => runWrite(() => unhideWord(word)),
    };
  }, [strings, saveFailed, tryAgain, userWords, hiddenWords, toasts]);
}
