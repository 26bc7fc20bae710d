import profanity from 'naughty-words/en.json';
import { readTable } from '../../scripts/dictionary/tables';

const words = readTable('englishWords.tsv').map(([word]) => word);
const wordsByKey = new Map(words.map(word => [word.toLowerCase(), word]));

test('has at least 25,000 words', () => {
  expect(words.length).toBeGreaterThanOrEqual(25000);
});

test('has one row for each lower-case form', () => {
  expect(wordsByKey.size).toBe(words.length);
});

test('has only Latin letters and inner apostrophes', () => {
  expect(words.filter(word => !/^[a-z]+('[a-z]+)?$/i.test(word))).toEqual([]);
});

test('has no single letter except I and a', () => {
  expect(words.filter(word => word.length === 1).sort()).toEqual(['I', 'a']);
});

test.each(["don't", "I'm", "it's", "can't"])(
  'ranks %s in the top 200',
  word => {
    expect(words.slice(0, 200)).toContain(word);
  },
);

test.each(['don', 'll', 've', 're', 'didn', 'isn'])(
  'omits the fragment %s',
  fragment => {
    expect(wordsByKey.has(fragment)).toBe(false);
  },
);

test('omits profanity and its inflections', () => {
  const blockedWords = [...profanity, 'fucked', 'bitches', 'shitting'];
  expect(blockedWords.filter(word => wordsByKey.has(word))).toEqual([]);
});

test.each(['what', 'hello', 'Monday', 'English', 'Guwahati', 'WhatsApp'])(
  'lists %s in its usual letter case',
  word => {
    expect(wordsByKey.get(word.toLowerCase())).toBe(word);
  },
);

test.each([
  ['colour', 'color'],
  ['centre', 'center'],
  ['realise', 'realize'],
  ['travelling', 'traveling'],
])('lists %s in place of %s', (british, american) => {
  expect([british, american].filter(word => wordsByKey.has(word))).toEqual([
    british,
  ]);
});
