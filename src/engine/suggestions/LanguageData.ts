import { readJson } from '../readJson';
import { getMatchKey } from '../text/normalization';
import type { AssetReader } from '../types';
import { Lexicon, type LexiconData } from './Lexicon';
import { SpellingModel } from './SpellingModel';
import type { WordPairs } from './WordPairs';

export interface WordListData {
  lexicon: LexiconData;
  /** The words that differ from their match key by a capital or a joiner. */
  displayForms: string[];
}

export interface ConjunctEntry {
  base: string;
  conjunct: string;
  rank: number;
}

/** Costs that each kind of match adds. docs/suggestions.md describes them. */
export interface RankingWeights {
  frequentWordCostLimit: number;
  completionCost: number;
  completionLetterCost: number;
  previewCompletionLetterCost: number;
  wholeWordBonus: number;
  generatedWordCost: number;
  unlistedWordMargin: number;
  typoCost: number;
  userWordMargin: number;
  userCompletionMargin: number;
  englishWordCost: number;
  englishLetterCost: number;
  englishCompletionCost: number;
  englishEditCost: number;
}

/** The bundled dictionary and models. It is immutable. */
export interface LanguageData {
  assameseWords: Lexicon;
  /** Endings that turn a listed Assamese word into an unlisted one. */
  suffixes: Lexicon;
  englishWords: Lexicon;
  displayFormsByKey: ReadonlyMap<string, string>;
  wordPairs: WordPairs;
  /** From the match key of a misspelling to that of its correction. */
  corrections: ReadonlyMap<string, string>;
  conjuncts: readonly ConjunctEntry[];
  spellingModel: SpellingModel;
  weights: RankingWeights;
}

export async function loadLanguageData(
  assets: AssetReader,
): Promise<LanguageData> {
  const assamese = await readJson<WordListData>(assets, 'assameseWords.json');
  const english = await readJson<WordListData>(assets, 'englishWords.json');
  const corrections = await readJson<Record<string, string>>(
    assets,
    'misspellings.json',
  );
  const displayForms = [...assamese.displayForms, ...english.displayForms];
  return {
    assameseWords: new Lexicon(assamese.lexicon),
    suffixes: new Lexicon(await readJson(assets, 'suffixes.json')),
    englishWords: new Lexicon(english.lexicon),
    displayFormsByKey: new Map(
      displayForms.map(word => [getMatchKey(word), word]),
    ),
    wordPairs: await readJson(assets, 'wordPairs.json'),
    corrections: new Map(Object.entries(corrections)),
    conjuncts: await readJson(assets, 'conjuncts.json'),
    spellingModel: new SpellingModel(
      await readJson(assets, 'spellingModel.json'),
    ),
    weights: await readJson(assets, 'rankingWeights.json'),
  };
}
