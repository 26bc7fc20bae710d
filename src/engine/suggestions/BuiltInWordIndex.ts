import { getMatchKey } from '../text/normalization';
import { isWellFormedWord } from '../text/orthography';
import type { LanguageData } from './LanguageData';
import { buildLexiconData, Lexicon } from './Lexicon';
import { type PhoneticInput, PhoneticMatcher } from './PhoneticMatcher';
import { Ranking } from './Ranking';
import { SpellingSearch } from './SpellingSearch';
import { STRIP_SLOT_COUNT } from './types';

const GENERATION_BEAM_WIDTH = 6;

/** Ranks the words that the user has not saved, and returns their match keys. */
export class BuiltInWordIndex {
  private readonly dictionaryMatcher: PhoneticMatcher;
  private readonly generationSearch: SpellingSearch;
  private previousWord: string | null = null;
  private matchers: PhoneticMatcher[];

  constructor(
    private readonly language: LanguageData,
    private readonly isAllowed: (key: string) => boolean,
  ) {
    this.dictionaryMatcher = new PhoneticMatcher(
      language,
      language.assameseWords,
    );
    this.generationSearch = new SpellingSearch(
      language.spellingModel,
      null,
      GENERATION_BEAM_WIDTH,
    );
    this.matchers = [this.dictionaryMatcher];
  }

  /** The words that follow `previousWord` become a second, cheaper lexicon. */
  setPreviousWord(previousWord: string | null): void {
    if (previousWord === this.previousWord) {
      return;
    }
    const {
      assameseWords: { trie },
      wordPairs,
    } = this.language;
    const nextWords = wordPairs[trie.findNode(getMatchKey(previousWord ?? ''))];
    const costsByKey = new Map(
      nextWords?.nodes.map((node, index) => [
        trie.getPath(node),
        nextWords.costs[index],
      ]),
    );
    const lexicon = new Lexicon(buildLexiconData(costsByKey));
    this.matchers = [
      new PhoneticMatcher(this.language, lexicon),
      this.dictionaryMatcher,
    ];
    this.previousWord = previousWord;
  }

  getBestSpellingCost(latin: string): number {
    return this.generationSearch.findHypotheses(latin)[0]?.spellingCost ?? 0;
  }

  findByPrefix(prefixKey: string): string[] {
    const ranking = new Ranking(STRIP_SLOT_COUNT, this.isAllowed);
    for (const { lexicon } of this.matchers) {
      lexicon.rankWord(prefixKey, 0, ranking);
      lexicon.rankCompletions(prefixKey, 0, ranking);
    }
    return ranking.getKeys();
  }

  findWholeWords(input: PhoneticInput): string[] {
    return this.rankWholeWords(input).getKeys();
  }

  findPhoneticMatches(input: PhoneticInput): string[] {
    const ranking = this.rankWholeWords(input);
    this.matchers.forEach(matcher => matcher.rankCompletions(input, ranking));
    this.rankBestEnglishWord(input.latin, ranking);
    return ranking.getKeys();
  }

  private rankWholeWords(input: PhoneticInput): Ranking {
    const ranking = new Ranking(STRIP_SLOT_COUNT, this.isAllowed);
    this.matchers.forEach(matcher => matcher.rankWholeWords(input, ranking));
    this.rankGeneratedWords(input.latin, ranking);
    return ranking;
  }

  private rankGeneratedWords(latin: string, ranking: Ranking): void {
    const { spellingModel, weights } = this.language;
    for (const {
      text,
      spellingCost,
      modelState,
    } of this.generationSearch.findHypotheses(latin)) {
      const cost =
        spellingCost +
        spellingModel.getEndCost(modelState) +
        weights.generatedWordCost;
      if (ranking.acceptsCost(cost) && isWellFormedWord(text)) {
        ranking.add(text, cost);
      }
    }
  }

  private rankBestEnglishWord(latin: string, ranking: Ranking): void {
    const { englishWords, weights } = this.language;
    const matchCost =
      weights.englishWordCost + weights.englishLetterCost * latin.length;
    const englishRanking = new Ranking(1, this.isAllowed);
    englishWords.rankWord(latin, matchCost, englishRanking);
    englishWords.rankCompletions(
      latin,
      matchCost + weights.englishCompletionCost,
      englishRanking,
    );
    englishRanking
      .getCandidates()
      .forEach(({ key, cost }) => ranking.add(key, cost));
  }
}
