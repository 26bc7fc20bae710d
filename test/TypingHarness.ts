import { InMemoryEditor } from '../src/engine/session/InMemoryEditor';
import { KeyboardSession } from '../src/engine/session/KeyboardSession';
import { DictionarySuggester } from '../src/engine/suggestions/DictionarySuggester';
import { loadLanguageData } from '../src/engine/suggestions/LanguageData';
import { detectScript, normalizeText } from '../src/engine/text/normalization';
import { loadTransliterator } from '../src/engine/transliteration/Transliterator';
import { settingsSchema } from '../src/settings/settings';
import { generatedAssetReader } from '../scripts/assets/generatedAssets';
import { createUserWord } from './sampleWords';

export const CURSOR = '|';

/** A command with its optional argument, or else one code point. */
const INPUT_TOKEN = /\{([A-Za-z]+)(?::([^}]+))?\}|[\s\S]/gu;

export async function loadTypingAssets() {
  return {
    transliterator: await loadTransliterator(generatedAssetReader),
    languageData: await loadLanguageData(generatedAssetReader),
  };
}

function parseUserWord(entry, index) {
  const fields = typeof entry === 'string' ? { word: entry } : entry;
  return createUserWord({
    id: index + 1,
    script: detectScript(fields.word),
    ...fields,
    word: normalizeText(fields.word),
  });
}

/** A session and its editor in the initial state of a typing fixture case. */
export class TypingHarness {
  chosenUserWords = [];

  constructor(typingCase, { transliterator, languageData }) {
    const initialText = typingCase.initialText ?? '';
    const parts = initialText.split(CURSOR);
    const selectedLength = parts.slice(1, -1).join('').length;
    this.capitalization = typingCase.capitalization;
    this.editor = new InMemoryEditor(parts.join(''));
    this.editor.setSelection(parts[0].length, parts[0].length + selectedLength);
    this.session = new KeyboardSession({
      layout: typingCase.layout ?? 'phonetic',
      transliterator,
      editor: this.editor,
      settings: settingsSchema.parse(typingCase.settings ?? {}),
      suggester: new DictionarySuggester(
        languageData,
        (typingCase.userWords ?? []).map(parseUserWord),
        typingCase.hiddenWords ?? [],
      ),
      onUserWordChosen: word => this.chosenUserWords.push(word),
    });
    this.session.startInput(this.capitalization);
  }

  typeInput(input) {
    for (const [key, command, argument] of input.matchAll(INPUT_TOKEN)) {
      if (command) {
        this.runCommand(command, argument);
      } else {
        this.session.pressKey(key);
      }
    }
  }

  getTextWithCursor() {
    const { text, selection } = this.editor.getState();
    const selectedText = text.slice(selection.start, selection.end);
    return (
      this.editor.getTextBeforeCursor() +
      (selectedText ? CURSOR + selectedText + CURSOR : CURSOR) +
      this.editor.getTextAfterCursor()
    );
  }

  getComposingText() {
    const { text, composingRange } = this.editor.getState();
    return composingRange
      ? text.slice(composingRange.start, composingRange.end)
      : '';
  }

  getSuggestionTexts() {
    return this.session.suggestions.map(suggestion => suggestion.text);
  }

  isSuggested(text) {
    return this.getSuggestionTexts().includes(normalizeText(text));
  }

  findSuggestion(text) {
    const suggestion = this.session.suggestions.find(
      shown => shown.text === normalizeText(text),
    );
    if (!suggestion) {
      throw new Error(
        `Suggestion "${text}" is not in the strip [${this.getSuggestionTexts()}]`,
      );
    }
    return suggestion;
  }

  describeHoldActions(text) {
    return this.session
      .getHoldActions(this.findSuggestion(text))
      .map(({ kind, word, latin }) =>
        [kind, word, latin].filter(Boolean).join(' '),
      );
  }

  runCommand(command, argument) {
    const { session } = this;
    switch (command) {
      case 'space':
        return session.pressSpace();
      case 'backspace':
        return session.pressBackspace();
      case 'enter':
        return session.pressEnter();
      case 'mode':
        return session.toggleMode();
      case 'shift':
        return session.pressShift();
      case 'shiftLock':
        return session.lockShift();
      case 'key':
        return session.pressKey(argument);
      case 'literal':
        return session.typeLiteral(argument);
      case 'suggestion':
        return session.chooseSuggestion(this.findSuggestion(argument));
      case 'cursor':
        this.editor.setSelection(Number(argument));
        return session.commitComposition();
      case 'commit':
        return session.commitComposition();
      case 'focusChange':
        return session.startInput(this.capitalization);
      default:
        throw new Error(`Unknown input command "${command}"`);
    }
  }
}
