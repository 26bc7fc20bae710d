import type { UserWord } from '../../words/types';
import { getMatchKey } from '../text/normalization';
import type { Hypothesis } from './Beam';
import type { LanguageData } from './LanguageData';
import { buildLexiconData, Lexicon } from './Lexicon';
import { type PhoneticInput, rankPreviewCompletions } from './PhoneticInput';
import { Ranking } from './Ranking';
import { SpellingSearch } from './SpellingSearch';
import { STRIP_SLOT_COUNT } from './types';

const BEAM_WIDTH = 12;
/** Stands between a saved Latin spelling and its word's rank; no buffer holds it. */
const SEPARATOR = ' ';

function compareByUsage(first: UserWord, second: UserWord): number {
  const firstTime = first.lastUsedAt ?? first.createdAt;
  const secondTime = second.lastUsedAt ?? second.createdAt;
  return (
    second.useCount - first.useCount ||
    Number(secondTime > firstTime) - Number(secondTime < firstTime)
  );
}

/**
 * Finds user words and returns their match keys, ordered by use count and then
 * recency. A word's cost is its rank in that order, starting at 1.
 */
export class UserWordIndex {
  private readonly wordsByKey: Map<string, string>;
  private readonly rankedKeys: string[];
  private readonly words: Lexicon;
  private readonly savedSpellings: Lexicon;
  private readonly search: SpellingSearch;

  constructor(
    private readonly language: LanguageData,
    userWords: readonly UserWord[],
  ) {
    const rankedWords = [...userWords].sort(compareByUsage);
    const ranksByKey = new Map<string, number>();
    const ranksBySpelling = new Map<string, number>();
    this.wordsByKey = new Map();
    this.rankedKeys = rankedWords.map(({ word }) => getMatchKey(word));
    rankedWords.forEach(({ word, latin }, index) => {
      const rank = index + 1;
      this.wordsByKey.set(this.rankedKeys[index], word);
      ranksByKey.set(this.rankedKeys[index], rank);
      if (latin) {
        ranksBySpelling.set(latin.toLowerCase() + SEPARATOR + rank, rank);
      }
    });
    this.words = new Lexicon(buildLexiconData(ranksByKey));
    this.savedSpellings = new Lexicon(buildLexiconData(ranksBySpelling));
    this.search = new SpellingSearch(language.spellingModel, {
      lexicon: this.words,
      beamWidth: BEAM_WIDTH,
    });
  }

  getWord(key: string): string | undefined {
    return this.wordsByKey.get(key);
  }

  findByPrefix(prefixKey: string): string[] {
    return this.findKeys(ranking => {
      this.words.rankWord(prefixKey, 0, ranking);
      this.words.rankCompletions(prefixKey, 0, ranking);
    });
  }

  /** Returns the words that the buffer spells in full. */
  findWholeWords(input: PhoneticInput): string[] {
    return this.findKeys(ranking => this.rankWholeWords(input, ranking));
  }

  /** Returns the words that the buffer spells in full or in part. */
  findPhoneticMatches(input: PhoneticInput): string[] {
    return this.findKeys(ranking => {
      this.rankWholeWords(input, ranking);
      this.savedSpellings.rankCompletions(input.latin, 0, ranking);
      this.words.rankCompletions(input.latin, 0, ranking);
      rankPreviewCompletions(this.words, input, 0, ranking);
      for (const { text } of this.findReadings(
        input,
        this.language.weights.userCompletionMargin,
      )) {
        this.words.rankCompletions(text, 0, ranking);
      }
    });
  }

  private rankWholeWords(input: PhoneticInput, ranking: Ranking): void {
    this.savedSpellings.rankCompletions(input.latin + SEPARATOR, 0, ranking);
    this.words.rankWord(input.latin, 0, ranking);
    this.words.rankWord(input.previewKey, 0, ranking);
    for (const { text } of this.findReadings(
      input,
      this.language.weights.userWordMargin,
    )) {
      this.words.rankWord(text, 0, ranking);
    }
  }

  /** User words precede all others, so only a plausible reading may match one. */
  private findReadings(input: PhoneticInput, costMargin: number): Hypothesis[] {
    return this.search
      .findHypotheses(input.latin)
      .filter(
        ({ text, matchCost }) =>
          text !== '' && matchCost <= input.bestSpellingCost + costMargin,
      );
  }

  private findKeys(rankMatches: (ranking: Ranking) => void): string[] {
    // A word can match twice: by its text and by its saved spelling.
    const ranking = new Ranking(2 * STRIP_SLOT_COUNT, () => true);
    rankMatches(ranking);
    return [
      ...new Set(
        ranking.getCandidates().map(({ cost }) => this.rankedKeys[cost - 1]),
      ),
    ];
  }
}
