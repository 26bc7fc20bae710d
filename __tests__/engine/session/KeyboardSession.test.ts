import rules from '../../../keyboards/phoneticRules.json';
import { InMemoryEditor } from '../../../src/engine/session/InMemoryEditor';
import { KeyboardSession } from '../../../src/engine/session/KeyboardSession';
import { Transliterator } from '../../../src/engine/transliteration/Transliterator';
import { DEFAULT_SETTINGS } from '../../../src/settings/settings';

const WORD = { text: 'ভাল', kind: 'builtIn' };

function createSuggester() {
  return { suggestPhonetic: jest.fn(() => [WORD]), predictNextWords: () => [] };
}

function createSession({ initialText = '', suggester = null } = {}) {
  const editor = new InMemoryEditor(initialText);
  const session = new KeyboardSession({
    layout: 'phonetic',
    transliterator: new Transliterator(rules),
    editor,
    settings: DEFAULT_SETTINGS,
    suggester,
  });
  return { editor, session };
}

function pressKeys(session, keys) {
  [...keys].forEach(key => session.pressKey(key));
}

test('transliterates before the dictionary has loaded', () => {
  const { editor, session } = createSession();
  pressKeys(session, 'bhaal');
  session.pressSpace();
  expect(editor.getState().text).toBe('ভাল ');
});

test('adds words to the strip when the dictionary loads during a word', () => {
  const { session } = createSession();
  const literal = { text: 'bha', kind: 'literal' };
  pressKeys(session, 'bha');
  expect(session.suggestions).toEqual([literal]);
  session.setSuggester(createSuggester());
  expect(session.suggestions).toEqual([WORD, literal]);
});

test('empties the strip and keeps the buffer when suggestions are turned off', () => {
  const { session } = createSession({ suggester: createSuggester() });
  pressKeys(session, 'bha');
  expect(session.suggestions).toHaveLength(2);
  session.setSettings({ ...DEFAULT_SETTINGS, suggestions: false });
  expect(session.suggestions).toEqual([]);
  expect(session.composing).toBe('bha');
});

test('asks the suggester once for a key, however often the strip is read', () => {
  const suggester = createSuggester();
  const { session } = createSession({ suggester });
  session.pressKey('b');
  expect(session.suggestions).toContain(WORD);
  session.chooseSuggestion(session.suggestions[0]);
  expect(suggester.suggestPhonetic).toHaveBeenCalledTimes(1);
});

test.each([
  ['মই ', 'মই'],
  ['সম\u09DF ', 'সময\u09BC'],
  ['মই। ', null],
  ['মই\n', null],
  ['hello ', null],
])('after %j, the previous word is %j', (initialText, previousWord) => {
  const suggester = createSuggester();
  const { session } = createSession({ initialText, suggester });
  session.pressKey('b');
  expect(session.suggestions).toContain(WORD);
  expect(suggester.suggestPhonetic).toHaveBeenCalledWith(
    expect.objectContaining({ previousWord }),
  );
});

test('ignores a suggestion that has left the strip', () => {
  const { editor, session } = createSession({ suggester: createSuggester() });
  pressKeys(session, 'bha');
  session.chooseSuggestion(WORD);
  session.chooseSuggestion(WORD);
  expect(editor.getState().text).toBe('ভাল ');
});
