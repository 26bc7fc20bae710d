import { parseBackup } from '../../src/backup/parseBackup';
import { createBackupText } from '../../test/sampleWords';
import version1 from '../fixtures/backup/version1.json';

const CLEAN_TEXT = JSON.stringify(version1);
const { exportedAt, words, hidden } = version1;

function parseWord(fields) {
  const text = createBackupText({ words: [{ word: 'অসম', ...fields }] });
  return parseBackup(text).backup.words[0];
}

test('a version 1 backup is read whole', () => {
  expect(parseBackup(CLEAN_TEXT).backup).toEqual({
    exportedAt,
    words,
    hidden,
    skippedCount: 0,
  });
});

test.each([
  ['a byte-order mark', `\uFEFF${CLEAN_TEXT}`],
  [
    'indentation and CRLF',
    JSON.stringify(version1, null, '\t').replaceAll('\n', '\r\n'),
  ],
  ['reordered keys', JSON.stringify({ hidden, words, ...version1 })],
  ['numbers as text', CLEAN_TEXT.replace(/":(\d+)/g, '":"$1"')],
  ['extra keys', CLEAN_TEXT.replaceAll('{', '{"id":9e99,')],
])('a file with %s reads as the clean file', (_, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(CLEAN_TEXT));
});

test('both Unicode forms of a word read the same', () => {
  expect(parseWord({ word: 'সম\u09DF' }).word).toBe('সম\u09AF\u09BC');
});

test('a file needs only its format, version and words', () => {
  const text =
    '{"format":"as-kbd-words","version":1,"words":[{"word":"Kopou"}]}';
  expect(parseBackup(text).backup).toMatchObject({
    exportedAt: null,
    hidden: [],
    words: [
      {
        word: 'Kopou',
        script: 'en',
        latin: null,
        useCount: 0,
        lastUsedAt: null,
      },
    ],
  });
});

test.each([
  ['useCount', '12', 12],
  ['useCount', 2.7, 2],
  ['useCount', -4, 0],
  ['useCount', 'many', 0],
  ['useCount', true, 0],
  ['useCount', 1e30, 2147483647],
  ['createdAt', 'yesterday', exportedAt],
  ['createdAt', '2026-02-30T00:00:00Z', exportedAt],
  ['createdAt', '2026-03-01', '2026-03-01T00:00:00.000Z'],
  ['lastUsedAt', '2026-03-01T05:30:00+05:30', '2026-03-01T00:00:00.000Z'],
  ['lastUsedAt', '2026/03/01 05:30:00+0530', '2026-03-01T00:00:00.000Z'],
  ['lastUsedAt', '01/02/2026', null],
  ['latin', 'two words', null],
  ['script', 'Assamese', 'as'],
])('%s %p is repaired to %p', (field, value, expectedValue) => {
  expect(parseWord({ [field]: value })[field]).toBe(expectedValue);
});

test('a hidden entry in its stored form is read as its word', () => {
  const text = createBackupText({
    hidden: [{ word: 'অসম', hiddenAt: exportedAt }],
  });
  expect(parseBackup(text).backup.hidden).toEqual(['অসম']);
});

test.each([
  ['a space', 'two words'],
  ['a lone surrogate', '\uD83D'],
  ['121 characters', 'a'.repeat(121)],
])('a hidden entry with %s is skipped', (_, entry) => {
  const text = createBackupText({ hidden: [entry] });
  expect(parseBackup(text).backup).toMatchObject({
    hidden: [],
    skippedCount: 1,
  });
});

test('invalid entries are skipped and counted', () => {
  const text = createBackupText({
    words: [
      { word: 'অসম' },
      { word: 'two words' },
      { word: 'অসম', script: 'en' },
      {},
      null,
    ],
    hidden: [' ', 7],
  });
  expect(parseBackup(text).backup).toMatchObject({
    words: [{ word: 'অসম' }],
    hidden: [],
    skippedCount: 6,
  });
});

test.each([
  ['empty text', 'brokenJson', ''],
  ['truncated JSON', 'brokenJson', CLEAN_TEXT.slice(0, -20)],
  ['other JSON', 'wrongFormat', '{"name":"kopou"}'],
  ['JSON null', 'wrongFormat', 'null'],
  ['version 2', 'wrongVersion', createBackupText({ version: 2 })],
  [
    'a missing word list',
    'invalidLists',
    createBackupText({ words: undefined }),
  ],
  [
    'a hidden list that is text',
    'invalidLists',
    createBackupText({ hidden: 'অসম' }),
  ],
])('%s is rejected as %s', (_, expectedStatus, text) => {
  expect(parseBackup(text)).toEqual({ status: expectedStatus });
});
