import { useMemo } from 'react';
import { SchemeSpeller } from '../../engine/transliteration/SchemeSpeller';
import { loadTransliterator } from '../../engine/transliteration/Transliterator';
import { useAsset } from '../../hooks/useAsset';
import {
  normalizeWord,
  validateLatin,
  validateWord,
} from '../../words/validation';

/** Returns null unless `word` is a valid Assamese word that the scheme can spell. */
export function useSchemeSpelling(word: string): string | null {
  const transliterator = useAsset(loadTransliterator).value;
  const speller = useMemo(
    () => transliterator && new SchemeSpeller(transliterator),
    [transliterator],
  );
  return useMemo(() => {
    if (!speller || validateWord(word, 'as') !== null) {
      return null;
    }
    const spelling = speller.spellWord(normalizeWord(word));
    return validateLatin(spelling) === null ? spelling : null;
  }, [speller, word]);
}
