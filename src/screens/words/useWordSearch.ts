import { useDeferredValue, useMemo } from 'react';
import { loadTransliterator } from '../../engine/transliteration/Transliterator';
import { useAsset } from '../../hooks/useAsset';
import {
  WordSearchIndex,
  type SearchableWord,
} from '../../words/WordSearchIndex';

/** The matches render after the search field, so mounting rows never delays typing. */
export function useWordSearch<T extends SearchableWord>(
  words: readonly T[],
  query: string,
): readonly T[] {
  const transliterator = useAsset(loadTransliterator).value;
  const index = useMemo(() => new WordSearchIndex(words), [words]);
  const deferredQuery = useDeferredValue(query);
  return useMemo(
    () => index.findWords(deferredQuery, transliterator),
    [index, deferredQuery, transliterator],
  );
}
