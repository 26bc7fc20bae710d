import { validateLatin, validateWord } from '../../src/words/validation';
import fixture from '../fixtures/wordValidation.json';

test.each(fixture.words)(
  'a word with $name gives $expectedError',
  ({ word, script, expectedError }) => {
    expect(validateWord(word, script)).toBe(expectedError);
  },
);

test.each(fixture.latinSpellings)(
  'a Latin spelling with $name gives $expectedError',
  ({ latin, expectedError }) => {
    expect(validateLatin(latin)).toBe(expectedError);
  },
);
