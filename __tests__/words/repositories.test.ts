import { detectScript } from '../../src/engine/text/normalization';
import { MAX_USE_COUNT } from '../../src/words/UserWordRepository';
import { getWordRepositories } from '../../src/words/repositories';
import { FakeSharedStore } from '../../test/FakeSharedStore';
import { createUserWord, createUserWords } from '../../test/sampleWords';

const NOW = '2027-01-01T00:00:00.123Z';
const USED_WORD = createUserWord({ id: 7, latin: 'rongali', useCount: 3 });

jest.useFakeTimers({ now: new Date(NOW) });

function openRepositories(words = []) {
  const store = new FakeSharedStore();
  store.setString('words', JSON.stringify(words));
  return getWordRepositories(store);
}

function createDraft(word, latin = null) {
  return { word, latin, script: detectScript(word) };
}

test('an added word is stored in normal form', () => {
  const { userWords } = openRepositories();
  userWords.addWord(createDraft(' \u09B0ঙালী ', 'rongali '));
  expect(userWords.readWords().items).toEqual([
    createUserWord({ word: 'ৰঙালী', latin: 'rongali', createdAt: NOW }),
  ]);
});

test('a new id follows the highest id', () => {
  const { userWords } = openRepositories([USED_WORD]);
  userWords.addWord(createDraft('অসম'));
  expect(userWords.readWords().items).toMatchObject([{ id: 7 }, { id: 8 }]);
});

test.each([
  ['letter case', 'Pranjal', 'PRANJAL'],
  ['Unicode form', 'সম\u09DF', 'সম\u09AF\u09BC'],
])('a duplicate in another %s is refused', (_, first, second) => {
  const { userWords } = openRepositories();
  userWords.addWord(createDraft(first));
  expect(userWords.addWord(createDraft(second))).toBe('duplicate');
});

test('the list accepts word 5,000 and refuses the next', () => {
  const { userWords } = openRepositories(createUserWords(4999));
  expect(userWords.addWord(createDraft('অসম'))).toBeNull();
  expect(userWords.addWord(createDraft('বিহু'))).toBe('listFull');
});

test('an edit keeps the id, count and dates', () => {
  const { userWords } = openRepositories([USED_WORD]);
  userWords.editWord('ৰঙালী', createDraft('ৰঙীন', 'rongin'));
  expect(userWords.readWords().items).toEqual([
    { ...USED_WORD, word: 'ৰঙীন', latin: 'rongin' },
  ]);
});

test('an edit cannot duplicate another word', () => {
  const [first, second] = createUserWords(2);
  const { userWords } = openRepositories([first, second]);
  expect(userWords.editWord(first.word, createDraft(second.word))).toBe(
    'duplicate',
  );
});

test('a full list allows an edit', () => {
  const words = createUserWords(5000);
  const { userWords } = openRepositories(words);
  expect(userWords.editWord(words[0].word, createDraft('অসম'))).toBeNull();
});

test('an edit of a word that the keyboard deleted adds it again', () => {
  const { userWords } = openRepositories();
  userWords.editWord('ৰঙালী', createDraft('ৰঙীন'));
  expect(userWords.readWords().items).toMatchObject([{ word: 'ৰঙীন' }]);
});

test('a restored word gets a new id when another word took its id', () => {
  const { userWords } = openRepositories([createUserWord()]);
  const deletedWord = userWords.deleteWord('ৰঙালী');
  userWords.addWord(createDraft('অসম'));
  userWords.restoreWord(deletedWord);
  expect(userWords.readWords().items).toMatchObject([
    { id: 1, word: 'অসম' },
    { id: 2, word: 'ৰঙালী' },
  ]);
});

test('a use increments the count and sets the time', () => {
  const { userWords } = openRepositories([USED_WORD]);
  userWords.recordUse('ৰঙালী');
  expect(userWords.readWords().items).toEqual([
    { ...USED_WORD, useCount: 4, lastUsedAt: NOW },
  ]);
});

test('the maximum use count does not overflow', () => {
  const { userWords } = openRepositories([
    createUserWord({ useCount: MAX_USE_COUNT }),
  ]);
  userWords.recordUse('ৰঙালী');
  expect(userWords.readWords().items[0].useCount).toBe(MAX_USE_COUNT);
});

test('a word that is hidden twice has one entry', () => {
  const { hiddenWords } = openRepositories();
  hiddenWords.hideWord('hello');
  hiddenWords.hideWord('Hello');
  expect(hiddenWords.readWords().items).toEqual([
    { word: 'hello', hiddenAt: NOW },
  ]);
});

test('adding a hidden word unhides it', () => {
  const { userWords, hiddenWords } = openRepositories();
  hiddenWords.hideWord('অসম');
  userWords.addWord(createDraft('অসম'));
  expect(hiddenWords.readWords().items).toEqual([]);
});
