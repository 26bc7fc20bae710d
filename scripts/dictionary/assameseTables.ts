import { getMatchKey } from '../../src/engine/text/normalization';
import type { AssameseSources } from './assameseSources';
import {
  countWeighted,
  LEIPZIG_WEIGHT,
  replaceWords,
  type Corpus,
} from './corpus';
import {
  addCount,
  countPairs,
  countWords,
  getCount,
  PAIR_SEPARATOR,
  type Counts,
} from './counts';
import { findJoinerSpellings } from './joiners';
import { correctWord } from './misspellings';
import { selectWords } from './wordSelection';

const TESSERACT_FREQUENCY = 1;
const CLDR_FREQUENCY = 4;

/** Rewrites the sources so that each word has one, correct spelling. */
function unifySpellings(sources: AssameseSources): AssameseSources {
  const { corpus, corrections, validWords, vocabulary } = sources;
  const counts = countWeighted(corpus, countWords);
  vocabulary.forEach((frequency, word) => addCount(counts, word, frequency));
  const joinerSpellings = findJoinerSpellings(counts);
  const getSpelling = (word: string): string => {
    const key = getMatchKey(word);
    const correctKey = validWords.has(key)
      ? key
      : correctWord(key, corrections, counts);
    return joinerSpellings.get(correctKey) ?? correctKey;
  };
  const corpusSpellings = new Map(
    [...counts.keys()].map(word => [word, getSpelling(word)]),
  );
  return {
    ...sources,
    corpus: replaceWords(corpus, word => corpusSpellings.get(word) ?? word),
    tesseractWords: new Set([...sources.tesseractWords].map(getSpelling)),
    cldrWords: new Set([...sources.cldrWords].map(getSpelling)),
    vocabulary: new Map(
      [...vocabulary].map(([word, frequency]) => [
        getSpelling(word),
        frequency,
      ]),
    ),
  };
}

/** A word list sets a minimum frequency; it does not add to a corpus count. */
function measureFrequencies(sources: AssameseSources): Counts {
  const frequencies = countWeighted(sources.corpus, countWords);
  const raiseFrequency = (word: string, minimum: number): void => {
    frequencies.set(word, Math.max(getCount(frequencies, word), minimum));
  };
  sources.tesseractWords.forEach(word =>
    raiseFrequency(word, TESSERACT_FREQUENCY),
  );
  sources.cldrWords.forEach(word => raiseFrequency(word, CLDR_FREQUENCY));
  sources.vocabulary.forEach((minimum, word) => raiseFrequency(word, minimum));
  return frequencies;
}

function selectPairs(corpus: Corpus, words: Counts): Counts {
  return new Map(
    [...countWeighted(corpus, countPairs)].filter(
      ([pair, count]) =>
        count > LEIPZIG_WEIGHT &&
        pair.split(PAIR_SEPARATOR).every(word => words.has(word)),
    ),
  );
}

export function buildAssameseTables(sources: AssameseSources): {
  words: Counts;
  pairs: Counts;
} {
  const unifiedSources = unifySpellings(sources);
  const words = selectWords(measureFrequencies(unifiedSources), unifiedSources);
  return { words, pairs: selectPairs(unifiedSources.corpus, words) };
}
