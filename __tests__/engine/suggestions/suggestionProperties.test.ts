import { DictionarySuggester } from '../../../src/engine/suggestions/DictionarySuggester';
import { getMatchKey } from '../../../src/engine/text/normalization';
import { isWellFormedWord } from '../../../src/engine/text/orthography';
import { sampleSuggestionInputs } from '../../../test/suggestionInputs';
import { loadTypingAssets } from '../../../test/TypingHarness';

let language;
let queries;
let strips;

function suggestWords(suggester, query) {
  return suggester.suggestPhonetic(query).map(({ text }) => text);
}

beforeAll(async () => {
  const { transliterator, languageData } = await loadTypingAssets();
  language = languageData;
  queries = sampleSuggestionInputs(transliterator).map(
    ({ latin, previousWord }) => ({
      buffer: latin,
      preview: transliterator.transliterate(latin),
      previousWord,
      autoCorrect: false,
    }),
  );
  const suggester = new DictionarySuggester(language, [], []);
  strips = queries.map(query => suggestWords(suggester, query));
}, 120_000);

test('every suggestion is an English or a well-formed Assamese word', () => {
  const malformedWords = strips
    .flat()
    .filter(word => !/^[A-Za-z']+$/.test(word) && !isWellFormedWord(word));
  expect(malformedWords).toEqual([]);
});

test('no suggestion is a known misspelling', () => {
  expect(
    strips.flat().filter(word => language.corrections.has(getMatchKey(word))),
  ).toEqual([]);
});

test('no hidden word is suggested', () => {
  const hiddenWords = new Set(strips.flat());
  const suggester = new DictionarySuggester(language, [], [...hiddenWords]);
  const words = queries.flatMap(query => suggestWords(suggester, query));
  expect(words.filter(word => hiddenWords.has(word))).toEqual([]);
});

test('the cached search of earlier buffers never changes a result', () => {
  const uncachedStrips = queries.map(query =>
    suggestWords(new DictionarySuggester(language, [], []), query),
  );
  expect(uncachedStrips).toEqual(strips);
});
