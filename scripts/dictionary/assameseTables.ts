import { getMatchKey } from '../../src/engine/text/normalization';
import type { AssameseSources } from './assameseSources';
import {
  countWeighted,
  LEIPZIG_WEIGHT,
  RANKING_WEIGHTS,
  replaceWords,
  SPELLING_WEIGHTS,
  type Corpus,
  type Weights,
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
/** Low, but above the frequency at which a word is suspected to be a typo. */
const INFLECTED_FREQUENCY = 5;
/** Bounds the keyboard's memory use and load time. */
const MAX_PAIR_COUNT = 150000;

/** Rewrites the sources so that each word has one, correct spelling. */
function unifySpellings(sources: AssameseSources): AssameseSources {
  const { corpus, corrections, validWords, vocabulary } = sources;
  const counts = countWeighted(corpus, countWords, SPELLING_WEIGHTS);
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
    inflectedWords: new Set([...sources.inflectedWords].map(getSpelling)),
    vocabulary: new Map(
      [...vocabulary].map(([word, frequency]) => [
        getSpelling(word),
        frequency,
      ]),
    ),
  };
}

/** A word list sets a minimum frequency; it does not add to a corpus count. */
function measureFrequencies(
  sources: AssameseSources,
  weights: Weights,
): Counts {
  const frequencies = countWeighted(sources.corpus, countWords, weights);
  const raiseFrequency = (word: string, minimum: number): void => {
    frequencies.set(word, Math.max(getCount(frequencies, word), minimum));
  };
  sources.tesseractWords.forEach(word =>
    raiseFrequency(word, TESSERACT_FREQUENCY),
  );
  sources.cldrWords.forEach(word => raiseFrequency(word, CLDR_FREQUENCY));
  sources.inflectedWords.forEach(word =>
    raiseFrequency(word, INFLECTED_FREQUENCY),
  );
  sources.vocabulary.forEach((minimum, word) => raiseFrequency(word, minimum));
  return frequencies;
}

/** Of two pairs with equal counts, the one after the commoner word is kept. */
function selectPairs(corpus: Corpus, words: Counts): Counts {
  const candidates = [...countWeighted(corpus, countPairs, RANKING_WEIGHTS)]
    .map(([pair, count]) => ({
      pair,
      count,
      pairWords: pair.split(PAIR_SEPARATOR),
    }))
    .filter(
      ({ count, pairWords }) =>
        count > LEIPZIG_WEIGHT && pairWords.every(word => words.has(word)),
    )
    .sort(
      (left, right) =>
        right.count - left.count ||
        getCount(words, right.pairWords[0]) -
          getCount(words, left.pairWords[0]),
    );
  return new Map(
    candidates.slice(0, MAX_PAIR_COUNT).map(({ pair, count }) => [pair, count]),
  );
}

export function buildAssameseTables(sources: AssameseSources): {
  words: Counts;
  pairs: Counts;
} {
  const unifiedSources = unifySpellings(sources);
  const frequencies = measureFrequencies(unifiedSources, RANKING_WEIGHTS);
  const words = new Map(
    selectWords(
      measureFrequencies(unifiedSources, SPELLING_WEIGHTS),
      unifiedSources,
    ).map(word => [word, frequencies.get(word) ?? LEIPZIG_WEIGHT]),
  );
  return { words, pairs: selectPairs(unifiedSources.corpus, words) };
}
