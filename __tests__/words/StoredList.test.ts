import fc from 'fast-check';
import { SettingsRepository } from '../../src/settings/SettingsRepository';
import { UserWordRepository } from '../../src/words/UserWordRepository';
import { getWordRepositories } from '../../src/words/repositories';
import { FakeSharedStore } from '../../test/FakeSharedStore';
import { createUserWords } from '../../test/sampleWords';
import corruption from '../fixtures/store/corruption.json';
import version1 from '../fixtures/store/version1.json';

const DRAFT = { word: 'অসম', script: 'as', latin: null };

function openStore(rawValues = {}) {
  const store = new FakeSharedStore();
  Object.entries(rawValues).forEach(([key, value]) =>
    store.setString(key, value),
  );
  return { store, ...getWordRepositories(store) };
}

test('a version 1 store is read whole', () => {
  const { store, userWords, hiddenWords } = openStore({
    words: JSON.stringify(version1.words),
    hidden: JSON.stringify(version1.hidden),
    settings: JSON.stringify(version1.settings),
  });
  expect({
    words: userWords.readWords().items,
    hidden: hiddenWords.readWords().items,
    settings: new SettingsRepository(store).readSettings(),
  }).toMatchObject(version1);
});

test.each(corruption.readableValues)(
  'a value with $name is readable',
  ({ rawValue }) => {
    const { userWords } = openStore({ words: rawValue });
    expect(userWords.readWords().items).toMatchObject([
      { word: 'Kopou', useCount: 2 },
    ]);
  },
);

test.each(corruption.corruptValues)(
  'a value with $name is corrupt',
  ({ rawValue }) => {
    const { userWords } = openStore({ words: rawValue });
    expect(userWords.readWords()).toEqual({ items: [], isUnreadable: true });
  },
);

test('a read, a use and a deletion leave a corrupt value untouched', () => {
  const { store, userWords } = openStore({ words: '[{' });
  userWords.readWords();
  userWords.recordUse('অসম');
  userWords.deleteWord('অসম');
  expect([...store.values]).toEqual([['words', '[{']]);
});

test('a save moves a corrupt value to the recovery key', () => {
  const { store, userWords } = openStore({ words: '[{' });
  userWords.addWord(DRAFT);
  expect(store.getString('words.recovery.1')).toBe('[{');
  expect(JSON.parse(store.getString('words'))).toMatchObject([DRAFT]);
});

test('a second corruption keeps the first recovery copy', () => {
  const { store, hiddenWords } = openStore({ hidden: 'first' });
  hiddenWords.hideWord('অসম');
  store.setString('hidden', 'second');
  hiddenWords.hideWord('অসম');
  expect(store.getString('hidden.recovery.1')).toBe('first');
  expect(store.getString('hidden.recovery.2')).toBe('second');
});

test('a failed read is unreadable and prevents a write', () => {
  const { store, userWords } = openStore();
  jest.spyOn(store, 'getString').mockImplementation(() => {
    throw new Error('Read failed');
  });
  expect(userWords.readWords().isUnreadable).toBe(true);
  expect(() => userWords.addWord(DRAFT)).toThrow('Read failed');
  expect(store.values.size).toBe(0);
});

test('a failed write does not appear in the next read', () => {
  const { store, userWords } = openStore();
  store.failsWrites = true;
  expect(() => userWords.addWord(DRAFT)).toThrow();
  expect(userWords.readWords().items).toEqual([]);
});

test('a write that always conflicts throws', () => {
  const { store, userWords } = openStore();
  jest.spyOn(store, 'compareAndSet').mockReturnValue(false);
  expect(() => userWords.addWord(DRAFT)).toThrow('compareAndSet failed');
});

test('keyboard writes between a read and a write of the app lose no update', () => {
  const addedWords = createUserWords(10);
  fc.assert(
    fc.property(
      fc.array(fc.boolean(), { maxLength: 30, size: 'max' }),
      conflicts => {
        const { store, userWords: keyboardWords, hiddenWords } = openStore();
        keyboardWords.addWord(DRAFT);
        const pendingConflicts = [...conflicts];
        let useCount = 0;
        const conflictingStore = {
          getString: key => store.getString(key),
          compareAndSet(...parameters) {
            if (pendingConflicts.shift()) {
              keyboardWords.recordUse(DRAFT.word);
              useCount++;
            }
            return store.compareAndSet(...parameters);
          },
        };
        const appWords = new UserWordRepository(conflictingStore, hiddenWords);

        addedWords.forEach(word => appWords.addWord(word));

        expect(JSON.parse(store.getString('words'))).toMatchObject([
          { word: DRAFT.word, useCount },
          ...addedWords.map(({ word }) => ({ word })),
        ]);
      },
    ),
    { seed: 1 },
  );
});
