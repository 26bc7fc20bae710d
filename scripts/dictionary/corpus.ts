import { addCount, type Counts, type Phrase } from './counts';

export interface Corpus {
  leipzig: Phrase[];
  commonVoice: Phrase[];
  chat: Phrase[];
}

export const LEIPZIG_WEIGHT = 2;
/** Common Voice is 30 times smaller than Leipzig and much closer to chat. */
const COMMON_VOICE_WEIGHT = 30;
/** One occurrence in a small corpus is weak evidence of a high frequency. */
const COMMON_VOICE_DISCOUNT = 20;
const CHAT_WEIGHT = 60;

export function countWeighted(
  corpus: Corpus,
  countPhrases: (phrases: Phrase[]) => Counts,
): Counts {
  const counts: Counts = new Map();
  countPhrases(corpus.leipzig).forEach((count, key) =>
    addCount(counts, key, count * LEIPZIG_WEIGHT),
  );
  countPhrases(corpus.commonVoice).forEach((count, key) =>
    addCount(counts, key, count * COMMON_VOICE_WEIGHT - COMMON_VOICE_DISCOUNT),
  );
  countPhrases(corpus.chat).forEach((count, key) =>
    addCount(counts, key, count * CHAT_WEIGHT),
  );
  return counts;
}

export function replaceWords(
  corpus: Corpus,
  getReplacement: (word: string) => string,
): Corpus {
  const replaceInPhrase = (phrase: Phrase): Phrase =>
    phrase.map(getReplacement);
  return {
    leipzig: corpus.leipzig.map(replaceInPhrase),
    commonVoice: corpus.commonVoice.map(replaceInPhrase),
    chat: corpus.chat.map(replaceInPhrase),
  };
}
