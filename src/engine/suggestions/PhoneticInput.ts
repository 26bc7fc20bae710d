import type { Lexicon } from './Lexicon';
import type { Ranking } from './Ranking';

/** A composing buffer, prepared for matching. */
export interface PhoneticInput {
  /** The buffer in lower case. */
  latin: string;
  /** The match key of the buffer's strict transliteration. */
  previewKey: string;
  /** The cost of the likeliest reading of the buffer, listed or not. */
  bestSpellingCost: number;
}

/** "ka" previews ক and can become কা or কম, but none of these signs can follow. */
const SIGNS_EXCLUDED_BY_INHERENT_VOWEL = 'িীুূৃেৈোৌ্';

/** Adds the words that more letters of scheme spelling would turn the preview into. */
export function rankPreviewCompletions(
  lexicon: Lexicon,
  { latin, previewKey }: PhoneticInput,
  matchCost: number,
  ranking: Ranking,
): void {
  const excludedLetters = latin.endsWith('a')
    ? SIGNS_EXCLUDED_BY_INHERENT_VOWEL
    : '';
  lexicon.rankCompletions(previewKey, matchCost, ranking, excludedLetters);
}
