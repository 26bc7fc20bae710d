import { buildEnglishWords } from '../../../scripts/dictionary/englishWords';

const createMap = entries => new Map(Object.entries(entries));
const SHARED_LEVELS = { what: 10, won: 10, darn: 35, darned: 35 };

function buildWords(subtitleCounts, sources = {}) {
  return Object.fromEntries(
    buildEnglishWords({
      subtitleCounts: createMap(subtitleCounts),
      britishLevels: createMap({ ...SHARED_LEVELS, colour: 10 }),
      americanLevels: createMap({ ...SHARED_LEVELS, color: 10 }),
      contractions: new Map(),
      vocabulary: new Map(),
      profanity: new Set(),
      excludedWords: new Set(),
      ...sources,
    }),
  );
}

test('keeps the capital of a proper noun only', () => {
  expect(buildWords({ What: 900, London: 900 })).toEqual({
    what: 900,
    London: 900,
  });
});

test('drops a lower-case token that SCOWL does not list', () => {
  expect(buildWords({ didn: 900 })).toEqual({});
});

test('adds the count of an American spelling to the British one', () => {
  expect(buildWords({ color: 20, colour: 5 })).toEqual({ colour: 25 });
});

test('subtracts the count of a contraction from its first part', () => {
  const contractions = createMap({ "won't": 80 });
  expect(buildWords({ won: 100 }, { contractions })).toEqual({
    won: 20,
    "won't": 80,
  });
});

test('drops profanity with its inflections', () => {
  const profanity = new Set(['darn']);
  expect(buildWords({ darn: 50, darned: 50 }, { profanity })).toEqual({});
});

test('takes letter case from the vocabulary', () => {
  const vocabulary = createMap({ TV: 20 });
  expect(buildWords({ Tv: 900 }, { vocabulary })).toEqual({ TV: 900 });
});
