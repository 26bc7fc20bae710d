import { expandNouns } from '../../../scripts/dictionary/declension';

test('declines an inanimate noun with and without its classifier', () => {
  expect(expandNouns([['inanimate', '- টো', 'ঘৰ']]).join(' ')).toBe(
    'ঘৰ ঘৰৰ ঘৰলৈ ঘৰত ঘৰেৰে ঘৰো ঘৰটো ঘৰটোৰ ঘৰটোলৈ ঘৰটোত ঘৰটোৰে ঘৰটোও',
  );
});

test.each([
  ['মানুহ', 'মানুহে'],
  ['দেউতা', 'দেউতাই'],
  ['খুৰী', 'খুৰীয়ে'],
  ['গৰু', 'গৰুৱে'],
])('the ergative of %s is %s', (noun, expected) => {
  expect(expandNouns([['animate', '-', noun]])).toContain(expected);
});

test('a final conjunct takes only the invariable endings', () => {
  expect(expandNouns([['inanimate', '-', 'যত্ন']])).toEqual([
    'যত্ন',
    'যত্নৰ',
    'যত্নলৈ',
    'যত্নত',
  ]);
});

test('rejects a row without classifiers', () => {
  expect(() => expandNouns([['animate', 'গৰু']])).toThrow(
    'classifiers and nouns',
  );
});
