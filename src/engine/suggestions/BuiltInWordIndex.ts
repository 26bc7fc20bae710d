import { getMatchKey } from '../text/normalization';
import { isWellFormedWord } from '../text/orthography';
import { rankEnglishWords } from './english';
import type { LanguageData } from './LanguageData';
import type { PhoneticInput } from './PhoneticInput';
import { PhoneticMatcher } from './PhoneticMatcher';
import { type Candidate, Ranking } from './Ranking';
import { SpellingSearch } from './SpellingSearch';
import { PHONETIC_SLOT_COUNT, STRIP_SLOT_COUNT } from './types';
import { buildNextWordLexicon } from './WordPairs';

const DICTIONARY_BEAM_WIDTH = 24;
const NEXT_WORD_BEAM_WIDTH = 6;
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
    const {
      assameseWords: lexicon,
      suffixes,
      spellingModel,
      weights,
    } = language;
    const search = new SpellingSearch(spellingModel, {
      lexicon,
      beamWidth: DICTIONARY_BEAM_WIDTH,
      suffixes,
      typoCost: weights.typoCost,
    });
    this.dictionaryMatcher = new PhoneticMatcher(language, lexicon, search);
    this.generationSearch = new SpellingSearch(spellingModel, {
      lexicon: null,
      beamWidth: GENERATION_BEAM_WIDTH,
    });
    this.matchers = [this.dictionaryMatcher];
  }

  /** The words that follow `previousWord` become a second, cheaper lexicon. */
  setPreviousWord(previousWord: string | null): void {
    if (previousWord === this.previousWord) {
      return;
    }
    const lexicon = buildNextWordLexicon(
      this.language.wordPairs,
      this.language.assameseWords.trie,
      getMatchKey(previousWord ?? ''),
    );
    const search = new SpellingSearch(this.language.spellingModel, {
      lexicon,
      beamWidth: NEXT_WORD_BEAM_WIDTH,
    });
    this.matchers = [
      new PhoneticMatcher(this.language, lexicon, search),
      this.dictionaryMatcher,
    ];
    this.previousWord = previousWord;
  }

  getBestSpellingCost(latin: string): number {
    return this.generationSearch.findHypotheses(latin)[0]?.matchCost ?? 0;
  }

  /** Returns `key` alone if it is a frequent word, and otherwise nothing. */
  findFrequentWord(key: string): string[] {
    const { assameseWords, weights } = this.language;
    const wordCost = assameseWords.getWordCost(
      assameseWords.trie.findNode(key),
    );
    return wordCost <= weights.frequentWordCostLimit && this.isAllowed(key)
      ? [key]
      : [];
  }

  findByPrefix(prefixKey: string): string[] {
    const ranking = new Ranking(STRIP_SLOT_COUNT, ({ key }) =>
      this.isAllowed(key),
    );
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
    const [wholeWord] = ranking.getCandidates();
    this.matchers.forEach(matcher => matcher.rankCompletions(input, ranking));
    this.rankBestEnglishWord(input.latin, ranking);
    // The bonus orders the slots; it never takes one from a completion.
    if (wholeWord && ranking.getKeys().includes(wholeWord.key)) {
      ranking.add(
        wholeWord.key,
        wholeWord.cost - this.language.weights.wholeWordBonus,
      );
    }
    return ranking.getKeys();
  }

  private rankWholeWords(input: PhoneticInput): Ranking {
    const ranking = new Ranking(
      PHONETIC_SLOT_COUNT,
      (candidate, best) =>
        this.isAllowed(candidate.key) && this.isPlausible(candidate, best),
    );
    this.matchers.forEach(matcher => matcher.rankWholeWords(input, ranking));
    this.rankGeneratedWords(input.latin, ranking);
    return ranking;
  }

  /**
   * An unlisted or English word must cost about as little as the best word, or
   * be a form of it. Otherwise it is only a misreading of that word's spelling.
   */
  private isPlausible({ key, cost }: Candidate, best?: Candidate): boolean {
    const { assameseWords, englishWords, weights } = this.language;
    if (assameseWords.hasKey(key)) {
      return true;
    }
    const isMisreading =
      best !== undefined &&
      cost > best.cost + weights.unlistedWordMargin &&
      !key.startsWith(best.key);
    return !isMisreading && (englishWords.hasKey(key) || isWellFormedWord(key));
  }

  private rankGeneratedWords(latin: string, ranking: Ranking): void {
    const { spellingModel, weights } = this.language;
    for (const hypothesis of this.generationSearch.findHypotheses(latin)) {
      const { text, matchCost, modelState } = hypothesis;
      const endCost = spellingModel.getEndCost(modelState);
      ranking.add(text, matchCost + endCost + weights.generatedWordCost);
    }
  }

  /** The literal slot already offers an English word that equals the buffer. */
  private rankBestEnglishWord(latin: string, ranking: Ranking): void {
    const { weights } = this.language;
    const matchCost =
      weights.englishWordCost + weights.englishLetterCost * latin.length;
    const englishRanking = new Ranking(
      1,
      ({ key }) => key !== latin && this.isAllowed(key),
    );
    rankEnglishWords(this.language, latin, weights.typoCost, englishRanking);
    for (const { key, cost } of englishRanking.getCandidates()) {
      ranking.add(key, matchCost + cost);
    }
  }
}
