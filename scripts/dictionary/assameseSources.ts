import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expandVerbs } from './conjugation';
import { maskWords, selectSimilarPhrases, type Corpus } from './corpus';
import type { Counts, Phrase } from './counts';
import { expandNouns } from './declension';
import {
  expandVocabulary,
  readNormalizedTable,
  readTable,
  readWordSet,
} from './tables';
import { splitPhrases } from './tokenization';

export interface AssameseSources {
  corpus: Corpus;
  tesseractWords: Set<string>;
  cldrWords: Set<string>;
  /** The generated forms of everyday verbs and nouns. */
  inflectedWords: Set<string>;
  /** Model-written words with their minimum frequencies. */
  vocabulary: Counts;
  excludedWords: Set<string>;
  /** Labelled misspellings with their corrections. */
  corrections: Map<string, string>;
  /** Words that resemble a misspelling but are labelled as not being one. */
  validWords: Set<string>;
}

const INPUT_NAMES = ['leipzig', 'commonVoice', 'tesseractWords'];
const CLDR_MODULES = [
  'cldr-annotations-full/annotations/as/annotations.json',
  'cldr-annotations-derived-full/annotationsDerived/as/annotations.json',
];
/** Tesseract's list mixes in Bengali words, known by র or by a Bengali suffix. */
const BENGALI_LINE = /^.*(?:\u09B0.*|েৰ|গুল[িো](?:ৰ|তে|কে)?)$/gm;

export function readAssameseText(inputPath: string): string {
  const bytes = readFileSync(inputPath);
  const text = String(inputPath.endsWith('.gz') ? gunzipSync(bytes) : bytes);
  if (!text.includes('ৰ')) {
    throw new Error(`${inputPath} contains no Assamese text in UTF-8`);
  }
  return text;
}

function collectWords(text: string): Set<string> {
  return new Set(splitPhrases(text).flat());
}

function buildCorpus(leipzig: Phrase[], rawCommonVoice: Phrase[]): Corpus {
  const topicWords = readWordSet('sources/topicWords.txt');
  const commonVoice = maskWords(rawCommonVoice, topicWords);
  return {
    leipzig,
    similarLeipzig: maskWords(
      selectSimilarPhrases(leipzig, commonVoice),
      topicWords,
    ),
    commonVoice,
    chat: splitPhrases(readTable('sources/assameseChat.txt').join('\n')),
  };
}

export function readAssameseSources(inputPaths: string[]): AssameseSources {
  if (inputPaths.length !== INPUT_NAMES.length) {
    throw new Error(
      `Expected the input paths ${INPUT_NAMES.join(', ')}; received ${
        inputPaths.length
      } paths. See docs/dictionary.md.`,
    );
  }
  const [leipzig, commonVoice, tesseract] = inputPaths.map(readAssameseText);
  const cldr = CLDR_MODULES.map(name =>
    readAssameseText(require.resolve(name)),
  );
  return {
    corpus: buildCorpus(splitPhrases(leipzig), splitPhrases(commonVoice)),
    tesseractWords: collectWords(tesseract.replace(BENGALI_LINE, '')),
    cldrWords: collectWords(cldr.join('\n')),
    inflectedWords: new Set([
      ...expandVerbs(readNormalizedTable('sources/assameseVerbs.tsv')),
      ...expandNouns(readNormalizedTable('sources/assameseNouns.tsv')),
    ]),
    vocabulary: expandVocabulary(readTable('sources/assameseVocabulary.tsv')),
    excludedWords: readWordSet('sources/assameseExcluded.txt'),
    corrections: new Map(
      readTable('misspellings.tsv').map(([misspelling, correction]) => [
        misspelling,
        correction,
      ]),
    ),
    validWords: readWordSet('sources/notMisspellings.txt'),
  };
}
