import {
  measureAccuracy,
  measureTapRatio,
} from '../../scripts/evaluation/measures';

const speller = { spellWord: word => ({ টকা: 'Takaa', নাই: 'naai' }[word]) };

function createKeyboard(getSuggestions) {
  return (latin, previousWord) => ({
    preview: '',
    suggestions: getSuggestions(latin, previousWord),
  });
}

test('accuracy separates the first slot from the strip', () => {
  const pairs = ['টকা', 'নাই', 'মই', 'ঘৰ'].map(word => ({ latin: 'x', word }));
  const accuracy = measureAccuracy(
    pairs,
    createKeyboard(() => ['টকা', 'নাই']),
  );
  expect(accuracy).toEqual({
    previewPercent: 0,
    firstPercent: 25,
    inStripPercent: 50,
  });
});

test('an empty strip saves no tap', () => {
  expect(
    measureTapRatio(
      [['টকা', 'নাই']],
      speller,
      createKeyboard(() => []),
    ),
  ).toBe(1);
});

test('shift, the final space and the choice each cost a tap', () => {
  const typeLatin = createKeyboard(latin => (latin === 'Ta' ? ['টকা'] : []));
  expect(measureTapRatio([['টকা']], speller, typeLatin)).toBe(7 / 4);
});

test('a predicted next word costs one tap', () => {
  const typeLatin = createKeyboard((_, previousWord) =>
    previousWord === 'টকা' ? ['নাই'] : [],
  );
  expect(measureTapRatio([['টকা', 'নাই']], speller, typeLatin)).toBe(12 / 8);
});
