import type { LanguageData } from './LanguageData';
import type { Lexicon } from './Lexicon';
import type { Ranking } from './Ranking';
import { SpellingSearch } from './SpellingSearch';

/** A composing buffer, prepared for matching. */
export interface PhoneticInput {
  /** The buffer in lower case. */
  latin: string;
  /** The match key of the buffer's strict transliteration. */
  previewKey: string;
  /** The spelling cost of the likeliest reading of the buffer, listed or not. */
  bestSpellingCost: number;
}

/**
 * Tests that every word which starts with the preview has a scheme spelling
 * which starts with the buffer. It does not after an inherent vowel: "ka"
 * previews ক, but cannot become কি.
 */
export function isPreviewPrefix({ latin }: PhoneticInput): boolean {
  return !latin.endsWith('a') || latin.endsWith('aa');
}

const BEAM_WIDTH = 24;

/** Matches Latin spellings against the words of one lexicon. */
export class PhoneticMatcher {
  private readonly search: SpellingSearch;

  constructor(
    private readonly language: LanguageData,
    readonly lexicon: Lexicon,
  ) {
    this.search = new SpellingSearch(
      language.spellingModel,
      lexicon,
      BEAM_WIDTH,
    );
  }

  rankWholeWords(input: PhoneticInput, ranking: Ranking): void {
    const { spellingModel, weights } = this.language;
    this.lexicon.rankWord(
      input.previewKey,
      input.bestSpellingCost + weights.previewWordCost,
      ranking,
    );
    for (const {
      text,
      spellingCost,
      modelState,
      lexiconNode,
    } of this.search.findHypotheses(input.latin)) {
      if (this.lexicon.isWord(lexiconNode)) {
        ranking.add(
          text,
          spellingCost +
            spellingModel.getEndCost(modelState) +
            this.lexicon.getWordCost(lexiconNode),
        );
      }
    }
  }

  rankCompletions(input: PhoneticInput, ranking: Ranking): void {
    const { weights } = this.language;
    for (const {
      text,
      spellingCost,
      lexiconNode,
    } of this.search.findHypotheses(input.latin)) {
      this.lexicon.rankDescendants(
        lexiconNode,
        text,
        spellingCost + weights.completionCost,
        ranking,
      );
    }
    if (isPreviewPrefix(input)) {
      this.lexicon.rankCompletions(
        input.previewKey,
        input.bestSpellingCost + weights.previewCompletionCost,
        ranking,
      );
    }
  }
}
