import rules from '../../keyboards/phoneticRules.json';
import { readTable } from '../../scripts/dictionary/tables';
import { resolvePage } from '../../scripts/keyboards/resolvePage';
import { SchemeSpeller } from '../../src/engine/transliteration/SchemeSpeller';
import { Transliterator } from '../../src/engine/transliteration/Transliterator';
import { LAYOUT_IDS } from '../../src/engine/types';
import { PAGE_IDS } from '../../src/keyboard/types';

const readWords = fileName => readTable(fileName).map(([word]) => word);
const assameseWords = readWords('assameseWords.tsv');
const englishWords = readWords('englishWords.tsv');

/** Returns the inputs that contain a character with no key. */
function findUntypable(inputs, layout, mode) {
  const keyTexts = new Set(
    PAGE_IDS.flatMap(page =>
      resolvePage({
        layout,
        mode,
        page,
        variant: 'text',
        digitScript: 'as',
        isTablet: false,
      }),
    )
      .flatMap(row => row.keys)
      .map(key => key.text),
  );
  return inputs.filter(input =>
    [...input].some(character => !keyTexts.has(character)),
  );
}

test.each(LAYOUT_IDS)('every English word can be typed on %s', layout => {
  expect(findUntypable(englishWords, layout, 'en')).toEqual([]);
});

test.each(['simple', 'old'])(
  'every Assamese word can be typed on %s',
  layout => {
    expect(findUntypable(assameseWords, layout, 'as')).toEqual([]);
  },
);

test('every Assamese word can be typed on phonetic', () => {
  const transliterator = new Transliterator(rules);
  const speller = new SchemeSpeller(transliterator);
  const spellings = assameseWords.map(word => speller.spellWord(word));

  expect(findUntypable(spellings, 'phonetic', 'as')).toEqual([]);
  expect(
    assameseWords.filter(
      (word, index) => transliterator.transliterate(spellings[index]) !== word,
    ),
  ).toEqual([]);
});
