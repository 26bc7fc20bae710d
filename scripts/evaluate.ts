/** Measures the Phonetic strip. See docs/suggestions.md. */
import path from 'node:path';
import { isWellFormedWord } from '../src/engine/text/orthography';
import { SchemeSpeller } from '../src/engine/transliteration/SchemeSpeller';
import { loadTransliterator } from '../src/engine/transliteration/Transliterator';
import { generatedAssetReader } from './assets/generatedAssets';
import { readAssameseText } from './dictionary/assameseSources';
import { readTable } from './dictionary/tables';
import { splitPhrases } from './dictionary/tokenization';
import { measureAccuracy, measureTapRatio } from './evaluation/measures';
import {
  loadPhoneticKeyboard,
  type TypeLatin,
} from './evaluation/phoneticKeyboard';
import { runCommand } from './runCommand';
import type { SpellingPair } from './spelling/alignment';
import { readSpellingPairs } from './spelling/trainingPairs';

const FREQUENT_WORD_COUNT = 5000;
/** The parts of Aksharantar that people wrote, as opposed to the mined parts. */
const TAG_GROUPS = [['AK-Freq'], ['AK-Freq', 'AK-Uni']];

function printAccuracy(
  label: string,
  pairs: SpellingPair[],
  typeLatin: TypeLatin,
): void {
  const { previewPercent, firstPercent, inStripPercent } = measureAccuracy(
    pairs,
    typeLatin,
  );
  console.log(
    `${label} (${pairs.length}): preview ${previewPercent.toFixed(1)}%,`,
    `first ${firstPercent.toFixed(1)}%,`,
    `in the strip ${inStripPercent.toFixed(1)}%`,
  );
}

function evaluatePairFile(filePath: string, typeLatin: TypeLatin): void {
  const pairs = readSpellingPairs(filePath);
  printAccuracy(path.basename(filePath), pairs, typeLatin);
  for (const tags of TAG_GROUPS) {
    const taggedPairs = pairs.filter(({ tag }) => tags.includes(tag));
    if (taggedPairs.length > 0) {
      printAccuracy(`  ${tags.join(' and ')}`, taggedPairs, typeLatin);
    }
  }
}

function evaluateTextFile(
  filePath: string,
  speller: SchemeSpeller,
  typeLatin: TypeLatin,
): void {
  const phrases = splitPhrases(readAssameseText(filePath)).map(phrase =>
    phrase.filter(isWellFormedWord),
  );
  const tapRatio = measureTapRatio(phrases, speller, typeLatin);
  console.log(
    `${path.basename(filePath)} (${phrases.flat().length} words):`,
    `taps without the strip / taps with it ${tapRatio.toFixed(2)}`,
  );
}

runCommand(async filePaths => {
  const typeLatin = await loadPhoneticKeyboard();
  const speller = new SchemeSpeller(
    await loadTransliterator(generatedAssetReader),
  );
  for (const filePath of filePaths) {
    if (path.extname(filePath).toLowerCase() === '.tsv') {
      evaluatePairFile(filePath, typeLatin);
    } else {
      evaluateTextFile(filePath, speller, typeLatin);
    }
  }
  const frequentWords = readTable('assameseWords.tsv')
    .slice(0, FREQUENT_WORD_COUNT)
    .map(([word]) => ({ latin: speller.spellWord(word), word }));
  printAccuracy('Frequent words by scheme spelling', frequentWords, typeLatin);
});
