import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { ListSnapshot } from '../words/StoredList';

/**
 * Returns the words of `repository`, current while the screen is focused. A
 * screen in the background does not parse the list after each keyboard write.
 */
export function useWordList<T>(repository: {
  readWords(): ListSnapshot<T>;
}): ListSnapshot<T> {
  const { store, system } = useServices();
  const [snapshot, setSnapshot] = useState(() => repository.readWords());
  useFocusEffect(
    useCallback(() => {
      const reloadWords = (): void => setSnapshot(repository.readWords());
      const unsubscribeFromStore = store.subscribe(reloadWords);
      const unsubscribeFromFocus = system.subscribeToFocus(reloadWords);
      reloadWords();
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    }, [repository, store, system]),
  );
  return snapshot;
}
