import {
  detectScript,
  getMatchKey,
} from '../../../src/engine/text/normalization';
import { isWellFormedWord } from '../../../src/engine/text/orthography';
import fixture from '../../fixtures/text.json';

test.each(fixture.equalWords)(
  '$name have one match key',
  ({ first, second }) => {
    expect(getMatchKey(first)).toBe(getMatchKey(second));
  },
);

test.each(fixture.wellFormedWords)('"%s" is well formed', word => {
  expect(isWellFormedWord(word)).toBe(true);
});

test.each(fixture.malformedWords)('"%s" is malformed', word => {
  expect(isWellFormedWord(word)).toBe(false);
});

test.each([
  ['অসম', 'as'],
  ['Assam', 'en'],
])('the script of %s is %s', (word, expectedScript) => {
  expect(detectScript(word)).toBe(expectedScript);
});
