import {
  addCount,
  countWords,
  getCount,
  type Counts,
  type Phrase,
} from './counts';
import { listStems } from './suffixes';

export interface Corpus {
  leipzig: Phrase[];
  /** The Leipzig phrases that resemble Common Voice. They are counted again. */
  similarLeipzig: Phrase[];
  commonVoice: Phrase[];
  chat: Phrase[];
}

export interface Weights {
  similarLeipzig: number;
  commonVoice: number;
  chat: number;
}

export const LEIPZIG_WEIGHT = 2;
/** Common Voice is 30 times smaller than Leipzig and much closer to chat. */
export const RANKING_WEIGHTS: Weights = {
  similarLeipzig: 30,
  commonVoice: 80,
  chat: 100,
};
/** Lower, so that one conversational typo cannot displace a correct spelling. */
export const SPELLING_WEIGHTS: Weights = {
  similarLeipzig: 0,
  commonVoice: 32,
  chat: 32,
};
/** One occurrence in a small corpus is weak evidence of a high frequency. */
const SAMPLE_DISCOUNT = 0.75;
/** Lower than `SAMPLE_DISCOUNT`, because each chat sentence is a typical one. */
const CHAT_DISCOUNT = 0.5;
const MIN_SIMILARITY_SCORE = 2;
/** Not a word, so it is in no table and its neighbours are not a pair. */
const MASK_TOKEN = '_';

/** Selects the phrases whose words are more probable in `referencePhrases`. */
export function selectSimilarPhrases(
  phrases: Phrase[],
  referencePhrases: Phrase[],
): Phrase[] {
  const counts = countWords(phrases);
  const referenceCounts = countWords(referencePhrases);
  const sizeRatio = referencePhrases.flat().length / phrases.flat().length;
  const getLogRatio = (word: string): number =>
    Math.log(
      (getCount(referenceCounts, word) + 1) /
        (getCount(counts, word) * sizeRatio + 1),
    );
  return phrases.filter(
    phrase =>
      phrase.reduce((score, word) => score + getLogRatio(word), 0) >
      MIN_SIMILARITY_SCORE,
  );
}

export function countWeighted(
  { leipzig, similarLeipzig, commonVoice, chat }: Corpus,
  countPhrases: (phrases: Phrase[]) => Counts,
  weights: Weights,
): Counts {
  const counts: Counts = new Map();
  const addPhrases = (
    phrases: Phrase[],
    weight: number,
    discount: number,
  ): void =>
    countPhrases(phrases).forEach((count, key) =>
      addCount(counts, key, Math.round((count - discount) * weight)),
    );
  addPhrases(leipzig, LEIPZIG_WEIGHT, 0);
  addPhrases(similarLeipzig, weights.similarLeipzig, SAMPLE_DISCOUNT);
  addPhrases(commonVoice, weights.commonVoice, SAMPLE_DISCOUNT);
  addPhrases(chat, weights.chat, CHAT_DISCOUNT);
  return counts;
}

/** Keeps `words` and their inflected forms out of the counts of `phrases`. */
export function maskWords(phrases: Phrase[], words: Set<string>): Phrase[] {
  return phrases.map(phrase =>
    phrase.map(token =>
      listStems(token).some(stem => words.has(stem)) ? MASK_TOKEN : token,
    ),
  );
}

export function replaceWords(
  corpus: Corpus,
  getReplacement: (word: string) => string,
): Corpus {
  const replaceInPhrase = (phrase: Phrase): Phrase =>
    phrase.map(getReplacement);
  return {
    leipzig: corpus.leipzig.map(replaceInPhrase),
    similarLeipzig: corpus.similarLeipzig.map(replaceInPhrase),
    commonVoice: corpus.commonVoice.map(replaceInPhrase),
    chat: corpus.chat.map(replaceInPhrase),
  };
}
