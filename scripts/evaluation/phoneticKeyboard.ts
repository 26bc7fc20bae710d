import { InMemoryEditor } from '../../src/engine/session/InMemoryEditor';
import { KeyboardSession } from '../../src/engine/session/KeyboardSession';
import { DictionarySuggester } from '../../src/engine/suggestions/DictionarySuggester';
import { loadLanguageData } from '../../src/engine/suggestions/LanguageData';
import { loadTransliterator } from '../../src/engine/transliteration/Transliterator';
import { DEFAULT_SETTINGS } from '../../src/settings/settings';
import { generatedAssetReader } from '../assets/generatedAssets';

export interface TypingResult {
  preview: string;
  /** The strip in order. */
  suggestions: string[];
}

export type TypeLatin = (latin: string, previousWord?: string) => TypingResult;

/** Each call types into a new field on Phonetic, in As mode, with an empty store. */
export async function loadPhoneticKeyboard(): Promise<TypeLatin> {
  const transliterator = await loadTransliterator(generatedAssetReader);
  const language = await loadLanguageData(generatedAssetReader);
  const suggester = new DictionarySuggester(language, [], []);
  return (latin, previousWord) => {
    const initialText = previousWord ? `${previousWord} ` : '';
    const editor = new InMemoryEditor(initialText);
    const session = new KeyboardSession({
      layout: 'phonetic',
      settings: DEFAULT_SETTINGS,
      transliterator,
      editor,
      suggester,
    });
    for (const key of latin) {
      session.pressKey(key);
    }
    return {
      preview: editor.getTextBeforeCursor().slice(initialText.length),
      suggestions: session.suggestions.map(({ text }) => text),
    };
  };
}
