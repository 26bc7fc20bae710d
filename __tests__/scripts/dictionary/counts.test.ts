import {
  countPairs,
  countWords,
  sortCounts,
} from '../../../scripts/dictionary/counts';

const phrases = [
  ['a', 'b', 'a'],
  ['a', 'b'],
];

test('countWords counts each occurrence', () => {
  expect(Object.fromEntries(countWords(phrases))).toEqual({ a: 3, b: 2 });
});

test('countPairs counts adjacent words within a phrase', () => {
  expect(Object.fromEntries(countPairs(phrases))).toEqual({
    'a\tb': 2,
    'b\ta': 1,
  });
});

test('sortCounts orders by descending count, then by key', () => {
  const counts = new Map(Object.entries({ b: 1, c: 2, a: 1 }));
  expect(sortCounts(counts).map(([key]) => key)).toEqual(['c', 'a', 'b']);
});
