import fc from 'fast-check';
import { readTable } from '../scripts/dictionary/tables';
import { convertToEverydaySpellings } from '../scripts/spelling/everydaySpelling';
import { SchemeSpeller } from '../src/engine/transliteration/SchemeSpeller';

const SEED = 6;
const INPUT_COUNT = 2000;
const WORD_STRIDE = 100;

function readWordSample(fileName) {
  return readTable(fileName)
    .filter((_, index) => index % WORD_STRIDE === 0)
    .map(([word]) => word);
}

/** Returns scheme, everyday, English and random spellings, whole or cut short. */
export function sampleSuggestionInputs(transliterator) {
  const speller = new SchemeSpeller(transliterator);
  const words = readWordSample('assameseWords.tsv');
  const schemeSpellings = words.map(word => speller.spellWord(word));
  const inputArbitrary = fc.record({
    spelling: fc.oneof(
      fc.constantFrom(...schemeSpellings),
      fc.constantFrom(...convertToEverydaySpellings(schemeSpellings)),
      fc.constantFrom(...readWordSample('englishWords.tsv')),
      fc.stringMatching(/^[a-zA-Z][a-zA-Z^~`<_']{0,12}$/),
    ),
    length: fc.integer({ min: 1, max: 16 }),
    previousWord: fc.constantFrom('', 'মই', 'কৰা', ...words.slice(0, 5)),
  });
  return fc
    .sample(inputArbitrary, {
      seed: SEED,
      numRuns: INPUT_COUNT,
      unbiased: true,
    })
    .map(({ spelling, length, previousWord }) => ({
      latin: spelling.slice(0, length),
      previousWord,
    }));
}
