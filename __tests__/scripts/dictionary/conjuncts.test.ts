import {
  countConjuncts,
  rankConjuncts,
} from '../../../scripts/dictionary/conjuncts';

const createCounts = counts => new Map(Object.entries(counts));

test('counts both conjuncts of a three-consonant cluster by word frequency', () => {
  expect(countConjuncts(createCounts({ মন্ত্ৰ: 3, মাত্ৰ: 4 }))).toEqual(
    createCounts({ ন্ত: 3, ত্ৰ: 7 }),
  );
});

test('does not count consonants that a ZWNJ keeps apart', () => {
  expect(countConjuncts(createCounts({ 'উদ্\u200Cযাপন': 1 })).size).toBe(0);
});

test('ranks the valid conjuncts of each base by count', () => {
  const counts = createCounts({ ত্ৰ: 9, ক্চ: 8, ক্ত: 2, ক্ষ: 5 });
  expect(rankConjuncts(counts, new Set(['ক্ত', 'ক্ষ', 'ত্ৰ']))).toEqual([
    ['ক', 'ক্ষ', 1],
    ['ক', 'ক্ত', 2],
    ['ত', 'ত্ৰ', 1],
  ]);
});
