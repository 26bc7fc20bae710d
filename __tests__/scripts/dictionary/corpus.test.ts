import {
  maskWords,
  selectSimilarPhrases,
} from '../../../scripts/dictionary/corpus';

test('selects only the phrases whose words are typical of the reference', () => {
  const phrases = [['মই', 'যাম'], ...Array(100).fill(['অসম', 'ৰাজ্য'])];
  const referencePhrases = Array(5).fill(['মই', 'যাম']);
  expect(selectSimilarPhrases(phrases, referencePhrases)).toEqual([
    ['মই', 'যাম'],
  ]);
});

test('masks a word and its inflected forms', () => {
  expect(maskWords([['তেজা', 'তেজাক', 'তেজপুৰ']], new Set(['তেজা']))).toEqual([
    ['_', '_', 'তেজপুৰ'],
  ]);
});
