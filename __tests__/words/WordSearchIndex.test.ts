import rules from '../../keyboards/phoneticRules.json';
import { Transliterator } from '../../src/engine/transliteration/Transliterator';
import { WordSearchIndex } from '../../src/words/WordSearchIndex';

const transliterator = new Transliterator(rules);
const index = new WordSearchIndex([
  { word: 'ৰঙালী', latin: 'rongali' },
  { word: 'Pranjal', latin: null },
  { word: 'সম\u09AF\u09BC', latin: null },
  { word: 'সংস্কৃতি', latin: null },
  { word: 'ধন্যবাদ', latin: null },
  { word: 'গুৱাহাটী', latin: null },
  { word: 'ডাউন্\u200Cলোড', latin: null },
]);

function findWords(query) {
  return index.findWords(query, transliterator).map(({ word }) => word);
}

test.each([
  ['Assamese text', 'ঙাল', ['ৰঙালী']],
  ['the Bengali letter ra', '\u09B0ঙা', ['ৰঙালী']],
  ['a precomposed nukta letter', 'ম\u09DF', ['সম\u09AF\u09BC']],
  ['text without the joiner', 'ডাউন্লোড', ['ডাউন্\u200Cলোড']],
  ['a saved Latin spelling', 'RONGA', ['ৰঙালী']],
  ['English in another letter case', ' pranj ', ['Pranjal']],
  ['a scheme sign that has no output', '_', []],
  ['unrelated text', 'xyz', []],
])('a search by %s gives its matches', (_, query, expectedWords) => {
  expect(findWords(query)).toEqual(expectedWords);
});

test.each([
  ['rangaalii', 'ৰঙালী'],
  ['raNgaalii', 'ৰঙালী'],
  ['sangskrriti', 'সংস্কৃতি'],
  ['dhanyabaad', 'ধন্যবাদ'],
  ['guwaahaaTii', 'গুৱাহাটী'],
])('every prefix of the scheme spelling %s finds %s', (spelling, word) => {
  const prefixes = [...spelling].map((_, offset) =>
    spelling.slice(0, offset + 1),
  );
  expect(prefixes.filter(prefix => !findWords(prefix).includes(word))).toEqual(
    [],
  );
});

test('a blank query gives every word', () => {
  expect(findWords(' ')).toHaveLength(7);
});
