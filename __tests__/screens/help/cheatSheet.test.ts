import rules from '../../../keyboards/phoneticRules.json';
import { Transliterator } from '../../../src/engine/transliteration/Transliterator';
import {
  buildCheatSheet,
  searchCheatSheet,
} from '../../../src/screens/help/cheatSheet';

const rows = buildCheatSheet(new Transliterator(rules));

test('every rule is listed once', () => {
  expect(rows.flatMap(row => row.spellings).sort()).toEqual(
    rules.map(rule => rule.latin).sort(),
  );
});

test('every row has an example that uses its spelling', () => {
  expect(
    rows.filter(row => !row.exampleSpelling.includes(row.spellings[0])),
  ).toEqual([]);
});

test('a vowel shows its letter and its sign', () => {
  expect(rows.find(row => row.spellings.includes('ee'))).toMatchObject({
    spellings: ['ii', 'ee'],
    outputs: ['ঈ', '◌ী'],
    exampleWord: 'নদী',
  });
});

test.each([
  ['a spelling in either case', ' TH ', ['Th', 'th']],
  ['an Assamese letter', 'শ', ['sh', 'x']],
  ['a vowel sign', 'ৌ', ['ou']],
  ['a precomposed letter', '\u09DF', ['y']],
  ['an example word', 'bihu', ['b']],
])('search finds %s', (_description, query, expectedSpellings) => {
  expect(searchCheatSheet(rows, query).flatMap(row => row.spellings)).toEqual(
    expectedSpellings,
  );
});
