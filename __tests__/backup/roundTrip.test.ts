import fc from 'fast-check';
import {
  exceedsSizeLimit,
  getBackupFileName,
  serializeBackup,
} from '../../src/backup/backupFile';
import { importBackup } from '../../src/backup/importBackup';
import { parseBackup } from '../../src/backup/parseBackup';
import { detectScript, getMatchKey } from '../../src/engine/text/normalization';
import { HiddenWordRepository } from '../../src/words/HiddenWordRepository';
import {
  MAX_USE_COUNT,
  UserWordRepository,
} from '../../src/words/UserWordRepository';
import { getWordRepositories } from '../../src/words/repositories';
import { validateWord } from '../../src/words/validation';
import { FakeSharedStore } from '../../test/FakeSharedStore';
import { createBackupText, createUserWords } from '../../test/sampleWords';
import backupVersion1 from '../fixtures/backup/version1.json';
import storeVersion1 from '../fixtures/store/version1.json';

const EXPORT_DATE = new Date(backupVersion1.exportedAt);

fc.configureGlobal({ seed: 1 });

/** Few syllables, so that generated lists often share words. */
const wordArbitrary = fc.oneof(
  fc.string({
    unit: fc.constantFrom('অ', 'ৰা', 'ক্ষী', "হ'ব", 'য\u09BC', 'ন্\u200Cল'),
    minLength: 1,
    maxLength: 3,
  }),
  fc.stringMatching(/^[abAB]{1,3}$/),
);
const timestampArbitrary = fc
  .date({
    min: new Date('2020-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());
const recordArbitrary = fc
  .record({
    word: wordArbitrary,
    latin: fc.option(fc.stringMatching(/^[A-Za-z'^~`<_]{1,80}$/)),
    useCount: fc.nat(MAX_USE_COUNT),
    createdAt: timestampArbitrary,
    lastUsedAt: fc.option(timestampArbitrary),
  })
  .map(record => ({ ...record, script: detectScript(record.word) }));
const backupTextArbitrary = fc
  .record({ words: fc.array(recordArbitrary), hidden: fc.array(wordArbitrary) })
  .map(createBackupText);

/** Uses new repositories, so the stored JSON is parsed and validated. */
function readLists(store) {
  const hiddenWords = new HiddenWordRepository(store);
  const userWords = new UserWordRepository(store, hiddenWords);
  return {
    words: userWords.readWords().items,
    hidden: hiddenWords.readWords().items,
  };
}

function importText(store, text, mode = 'merge') {
  importBackup(getWordRepositories(store), parseBackup(text).backup, mode);
  return readLists(store);
}

test('the version 1 store exports the version 1 backup', () => {
  expect(JSON.parse(serializeBackup(storeVersion1, EXPORT_DATE))).toEqual(
    backupVersion1,
  );
});

test('the file name has the local date', () => {
  expect(getBackupFileName(new Date(2027, 0, 9, 0, 5))).toBe(
    'kopou-words-2027-01-09.json',
  );
});

test('a joiner survives save, export and import', () => {
  const store = new FakeSharedStore();
  const word = 'ডাউন্\u200Cলোড';
  getWordRepositories(store).userWords.addWord({
    word,
    script: 'as',
    latin: null,
  });
  const text = serializeBackup(readLists(store), EXPORT_DATE);
  expect(importText(new FakeSharedStore(), text).words).toMatchObject([
    { word },
  ]);
});

test('5,000 words and 3,000 hidden words of maximum length export and import', () => {
  const timestamp = EXPORT_DATE.toISOString();
  const entries = createUserWords(8000, 40);
  const words = entries.slice(0, 5000).map(entry => ({
    ...entry,
    latin: 'a'.repeat(80),
    useCount: MAX_USE_COUNT,
    lastUsedAt: timestamp,
  }));
  const hidden = entries
    .slice(5000)
    .map(({ word }) => ({ word, hiddenAt: timestamp }));

  const text = serializeBackup({ words, hidden }, EXPORT_DATE);
  const imported = importText(new FakeSharedStore(), text);

  expect(exceedsSizeLimit(text)).toBe(false);
  expect(imported.words).toEqual(words);
  expect(imported.hidden).toHaveLength(3000);
});

test('export then import is lossless', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(recordArbitrary, {
        selector: ({ word }) => getMatchKey(word),
      }),
      fc.nat(10),
      fc.constantFrom('merge', 'replace'),
      (records, wordCount, mode) => {
        const words = records
          .slice(0, wordCount)
          .map((record, index) => ({ ...record, id: index + 1 }));
        const hidden = records.slice(wordCount).map(({ word }) => ({ word }));
        const text = serializeBackup({ words, hidden }, EXPORT_DATE);
        expect(importText(new FakeSharedStore(), text, mode)).toMatchObject({
          words,
          hidden,
        });
      },
    ),
  );
});

test('a second merge of a file changes nothing', () => {
  fc.assert(
    fc.property(
      backupTextArbitrary,
      backupTextArbitrary,
      (existingText, text) => {
        const store = new FakeSharedStore();
        importText(store, existingText);
        const listsAfterFirstMerge = importText(store, text);
        expect(importText(store, text)).toEqual(listsAfterFirstMerge);
      },
    ),
  );
});

test('arbitrary text and JSON are rejected without an exception', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), text => {
      expect(['brokenJson', 'wrongFormat']).toContain(parseBackup(text).status);
    }),
  );
});

test('a merge of arbitrary entries keeps the existing words and stores only valid ones', () => {
  const valueArbitrary = fc.jsonValue({ maxDepth: 1 });
  const entryArbitrary = fc.record(
    {
      word: fc.oneof(wordArbitrary, valueArbitrary),
      latin: valueArbitrary,
      script: valueArbitrary,
      useCount: valueArbitrary,
      createdAt: valueArbitrary,
      lastUsedAt: valueArbitrary,
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(
      fc.array(fc.oneof(entryArbitrary, valueArbitrary)),
      fc.array(valueArbitrary),
      (words, hidden) => {
        const store = new FakeSharedStore();
        store.setString('words', JSON.stringify(storeVersion1.words));
        const merged = importText(
          store,
          createBackupText({ words, hidden }),
        ).words;
        expect(merged.slice(0, 3)).toEqual(storeVersion1.words);
        expect(
          merged.filter(({ word, script }) => validateWord(word, script)),
        ).toEqual([]);
      },
    ),
  );
});
