import rules from '../../../keyboards/phoneticRules.json';
import { readTable } from '../../../scripts/dictionary/tables';
import { SchemeSpeller } from '../../../src/engine/transliteration/SchemeSpeller';
import { Transliterator } from '../../../src/engine/transliteration/Transliterator';

const transliterator = new Transliterator(rules);
const speller = new SchemeSpeller(transliterator);

test.each([
  ['নমস্কাৰ', 'namaskaar'],
  ['মই', 'mai'],
  ['অসমীয়া', 'asamiiyaa'],
  ['গুৱাহাটী', 'guwaahaaTii'],
  ['তেওঁ', 'teo^'],
  ["হ'ব", "ha'b"],
  ['ধন্যবাদ', 'dhanyabaad'],
  ['স্বাস্থ্য', 'swaasthy'],
  ['সূৰ্য', 'suurz'],
  ['পৰ্যটন', 'parzaTan'],
  ['পৰ্বত', 'parbat'],
  ['সংস্কৃতি', 'sangskrriti'],
  ['উৎসৱ', 'ut~saw'],
  ['বিজ্ঞান', 'biGaan'],
  ['অঞ্চল', 'ancal'],
  ['পঢ়া', 'paRhaa'],
  ['কোৰআন', 'kor_aan'],
  ['খুউব', 'khu_ub'],
  ['উদ্\u200Cযাপন', 'ud`zaapan'],
])('spells %s as %s', (word, expectedSpelling) => {
  expect(speller.spellWord(word)).toBe(expectedSpelling);
});

test('copies a character that the scheme cannot produce', () => {
  expect(speller.spellWord('৺ৰাম')).toBe('৺raam');
});

test('the 20,000 most frequent words round-trip for at least 99.9% by frequency', () => {
  const rows = readTable('assameseWords.tsv').slice(0, 20000);
  const sumFrequencies = selectedRows =>
    selectedRows.reduce((sum, [, frequency]) => sum + Number(frequency), 0);

  const matchingRows = rows.filter(
    ([word]) => transliterator.transliterate(speller.spellWord(word)) === word,
  );

  expect(
    sumFrequencies(matchingRows) / sumFrequencies(rows),
  ).toBeGreaterThanOrEqual(0.999);
});
