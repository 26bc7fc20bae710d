import {
  importBackup,
  previewImport,
  undoImport,
} from '../../src/backup/importBackup';
import { parseBackup } from '../../src/backup/parseBackup';
import { getWordRepositories } from '../../src/words/repositories';
import { FakeSharedStore } from '../../test/FakeSharedStore';
import {
  createBackupText,
  createUserWord,
  createUserWords,
} from '../../test/sampleWords';
import version1 from '../fixtures/store/version1.json';

const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2026-06-01T00:00:00.000Z';
const STORED_LISTS = { words: version1.words, hidden: version1.hidden };

let store;
let repositories;

function openStore({ words = [], hidden = [] }) {
  store = new FakeSharedStore();
  store.setString('words', JSON.stringify(words));
  store.setString('hidden', JSON.stringify(hidden));
  repositories = getWordRepositories(store);
}

function readLists() {
  return {
    words: JSON.parse(store.getString('words')),
    hidden: JSON.parse(store.getString('hidden')),
  };
}

function createBackup(fields) {
  return parseBackup(createBackupText(fields)).backup;
}

const OTHER_BACKUP = createBackup({
  words: [{ word: 'বিহু' }],
  hidden: ['hello'],
});

test('the preview counts new, duplicate, hidden and skipped entries', () => {
  openStore(STORED_LISTS);
  const backup = createBackup({
    words: ['বিহু', 'বিহু', 'PRANJAL', 'a b'].map(word => ({ word })),
    hidden: ['hello', 'Hello', 'bye', 'ok'],
  });
  expect(previewImport(repositories, backup)).toMatchObject({
    newCount: { merge: 1, replace: 2 },
    duplicateCount: 2,
    hiddenCount: 3,
    skippedCount: 1,
  });
});

test('the preview counts the words over the limit for each mode', () => {
  openStore(STORED_LISTS);
  const backup = createBackup({ words: createUserWords(5002) });
  expect(previewImport(repositories, backup).overLimitCount).toEqual({
    merge: 5,
    replace: 2,
  });
});

describe('merge', () => {
  const preferred = createUserWord({
    useCount: 9,
    createdAt: EARLIER,
    lastUsedAt: LATER,
    latin: 'rongali',
  });
  const superseded = createUserWord({
    useCount: 2,
    createdAt: LATER,
    lastUsedAt: EARLIER,
  });

  test.each([
    ['the store', [preferred], [superseded]],
    ['the file', [superseded], [preferred]],
    ['a second entry of the file', [], [superseded, preferred]],
  ])(
    'keeps the higher count, earlier creation and later use from %s',
    (_, storedWords, fileWords) => {
      openStore({ words: storedWords });
      importBackup(repositories, createBackup({ words: fileWords }), 'merge');
      expect(readLists().words).toEqual([preferred]);
    },
  );

  test('keeps existing words and adds the most used new word at the limit', () => {
    const storedWords = createUserWords(4999);
    openStore({ words: storedWords });
    const words = [
      { word: 'rare', useCount: 1 },
      { word: 'frequent', useCount: 50 },
    ];
    importBackup(repositories, createBackup({ words }), 'merge');
    expect(readLists().words.map(({ word }) => word)).toEqual([
      ...storedWords.map(({ word }) => word),
      'frequent',
    ]);
  });

  test('adds hidden words to the existing ones', () => {
    openStore(STORED_LISTS);
    importBackup(repositories, OTHER_BACKUP, 'merge');
    expect(readLists().hidden).toMatchObject([
      ...version1.hidden,
      { word: 'hello' },
    ]);
  });

  test('leaves no saved word hidden', () => {
    openStore(STORED_LISTS);
    const backup = createBackup({
      words: [{ word: version1.hidden[0].word }],
      hidden: ['ৰঙালী'],
    });
    importBackup(repositories, backup, 'merge');
    expect(readLists().hidden).toEqual([version1.hidden[1]]);
  });
});

describe('replace', () => {
  beforeEach(() => openStore(STORED_LISTS));

  test('removes the existing words and hidden words', () => {
    importBackup(repositories, OTHER_BACKUP, 'replace');
    expect(readLists()).toMatchObject({
      words: [{ word: 'বিহু' }],
      hidden: [{ word: 'hello' }],
    });
  });

  test('is undone to the whole previous records', () => {
    const previous = importBackup(repositories, OTHER_BACKUP, 'replace');
    undoImport(repositories, OTHER_BACKUP, previous);
    expect(readLists()).toEqual(STORED_LISTS);
  });

  test('is undone without losing later saved and hidden words', () => {
    const previous = importBackup(repositories, OTHER_BACKUP, 'replace');
    repositories.userWords.addWord({ word: 'অসম', script: 'as', latin: null });
    repositories.hiddenWords.hideWord('bye');
    undoImport(repositories, OTHER_BACKUP, previous);
    expect(readLists()).toMatchObject({
      words: [...version1.words, { word: 'অসম' }],
      hidden: [...version1.hidden, { word: 'bye' }],
    });
  });

  test('is undone without losing a later edit of an imported word', () => {
    const previous = importBackup(repositories, OTHER_BACKUP, 'replace');
    const draft = { word: 'বিহু', script: 'as', latin: 'bihuu' };
    repositories.userWords.editWord('বিহু', draft);
    undoImport(repositories, OTHER_BACKUP, previous);
    expect(readLists().words).toMatchObject([...version1.words, draft]);
  });

  test('is undone without hiding a word that was saved later', () => {
    const previous = importBackup(repositories, OTHER_BACKUP, 'replace');
    const { word } = version1.hidden[0];
    repositories.userWords.addWord({ word, script: 'as', latin: null });
    undoImport(repositories, OTHER_BACKUP, previous);
    expect(readLists().hidden).toEqual([version1.hidden[1]]);
  });

  test('is undone with a count of the later words that do not fit', () => {
    openStore({ words: createUserWords(5000) });
    const previous = importBackup(repositories, OTHER_BACKUP, 'replace');
    repositories.userWords.addWord({ word: 'অসম', script: 'as', latin: null });
    expect(undoImport(repositories, OTHER_BACKUP, previous)).toBe(1);
  });

  test('leaves the old words when the process dies after the first write', () => {
    store.subscribe(() => (store.failsWrites = true));
    expect(() => importBackup(repositories, OTHER_BACKUP, 'replace')).toThrow();
    expect(readLists().words).toEqual(version1.words);
  });

  test.each(['words', 'hidden'])(
    'leaves the old data when the write of "%s" fails',
    failingKey => {
      jest.spyOn(store, 'setString').mockImplementation((key, value) => {
        if (key === failingKey) {
          throw new Error('Write failed');
        }
        store.values.set(key, value);
      });
      expect(() => importBackup(repositories, OTHER_BACKUP, 'replace')).toThrow(
        'Write failed',
      );
      expect(readLists()).toEqual(STORED_LISTS);
    },
  );
});
