import type { LanguageData } from './LanguageData';
import type { Lexicon } from './Lexicon';
import { type PhoneticInput, rankPreviewCompletions } from './PhoneticInput';
import type { Ranking } from './Ranking';
import type { SpellingSearch } from './SpellingSearch';

/** Matches scheme and everyday spellings against `lexicon`, which `search` walks. */
export class PhoneticMatcher {
  constructor(
    private readonly language: LanguageData,
    readonly lexicon: Lexicon,
    private readonly search: SpellingSearch,
  ) {}

  rankWholeWords(input: PhoneticInput, ranking: Ranking): void {
    this.lexicon.rankWord(input.previewKey, input.bestSpellingCost, ranking);
    for (const hypothesis of this.search.findHypotheses(input.latin)) {
      const { text, matchCost, modelState, lexicon, node } = hypothesis;
      if (lexicon?.isWord(node)) {
        const endCost = this.language.spellingModel.getEndCost(modelState);
        ranking.add(text, matchCost + endCost + lexicon.getWordCost(node));
      }
    }
  }

  /** The longer the buffer, the likelier it is a whole word and the more a completion costs. */
  rankCompletions(input: PhoneticInput, ranking: Ranking): void {
    const { weights } = this.language;
    const letterCount = input.latin.length;
    const previewCost =
      input.bestSpellingCost +
      weights.previewCompletionLetterCost * letterCount;
    rankPreviewCompletions(
      this.lexicon,
      input,
      weights.completionCost + previewCost,
      ranking,
    );
    const completionCost =
      weights.completionCost + weights.completionLetterCost * letterCount;
    for (const hypothesis of this.search.findHypotheses(input.latin)) {
      const { text, matchCost, lexicon, node } = hypothesis;
      lexicon?.rankDescendants(node, text, matchCost + completionCost, ranking);
    }
  }
}
