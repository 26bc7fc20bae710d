import { buildSpellingModelData } from '../../../scripts/language/spellingModelData';
import { alignPairs } from '../../../scripts/spelling/alignment';
import { convertToEverydaySpellings } from '../../../scripts/spelling/everydaySpelling';
import { countNgrams } from '../../../scripts/spelling/ngramCounts';
import { SpellingModel } from '../../../src/engine/suggestions/SpellingModel';

const PAIRS = Object.entries({
  mon: 'মন',
  nam: 'নাম',
  mona: 'মনা',
  man: 'মান',
  nom: 'নম',
  ma: 'মা',
}).map(([latin, word]) => ({ latin, word }));

test('alignment gives the inherent vowel no output', () => {
  expect(alignPairs(PAIRS)[0]).toEqual([
    { latin: 'm', output: 'ম' },
    { latin: 'o', output: '' },
    { latin: 'n', output: 'ন' },
  ]);
});

test('alignment omits a word that is too long for its spelling', () => {
  expect(alignPairs([...PAIRS, { latin: 'm', word: 'মানমন' }])).toHaveLength(
    PAIRS.length,
  );
});

test('the probabilities after every n-gram sum to one', () => {
  const data = buildSpellingModelData(countNgrams(alignPairs(PAIRS)));
  const model = new SpellingModel(data);
  data.backoffNodes.forEach((_backoffNode, state) => {
    const probabilities = data.symbols.map((_, symbol) =>
      Math.exp(-model.getCost(state, symbol) / 100),
    );
    expect(
      probabilities.reduce((sum, probability) => sum + probability),
    ).toBeCloseTo(1, 1);
  });
});

test('one word gets several everyday spellings', () => {
  expect(convertToEverydaySpellings(['mor', 'mor'])).toEqual(['mur', 'mor']);
});
