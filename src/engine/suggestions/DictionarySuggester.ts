import type { UserWord } from '../../words/types';
import { detectScript, getMatchKey } from '../text/normalization';
import { BuiltInWordIndex } from './BuiltInWordIndex';
import { applyTypedCase, rankEnglishWords } from './english';
import type { LanguageData } from './LanguageData';
import type { PhoneticInput } from './PhoneticInput';
import { Ranking } from './Ranking';
import {
  PHONETIC_SLOT_COUNT,
  type PhoneticQuery,
  STRIP_SLOT_COUNT,
  type Suggester,
  type Suggestion,
  type SuggestionKind,
} from './types';
import { UserWordIndex } from './UserWordIndex';

/** Returns the first distinct keys, with `requiredKey` last if it is not among them. */
function fillSlots(
  keys: string[],
  slotCount: number,
  requiredKey?: string,
): string[] {
  const slots = [...new Set(keys)].slice(0, slotCount);
  return requiredKey === undefined || slots.includes(requiredKey)
    ? slots
    : [...slots.slice(0, slotCount - 1), requiredKey];
}

/**
 * Orders the strip: a correction, then user words, then built-in words. It
 * caches the search of the last buffer, which never changes a result.
 */
export class DictionarySuggester implements Suggester {
  private readonly hiddenKeys: Set<string>;
  private readonly userWords: UserWordIndex;
  private readonly builtInWords: BuiltInWordIndex;

  constructor(
    private readonly language: LanguageData,
    userWords: readonly UserWord[],
    hiddenWords: readonly string[],
  ) {
    this.hiddenKeys = new Set(hiddenWords.map(getMatchKey));
    this.userWords = new UserWordIndex(
      language,
      userWords.filter(({ word }) => !this.hiddenKeys.has(getMatchKey(word))),
    );
    this.builtInWords = new BuiltInWordIndex(language, key =>
      this.isAllowed(key),
    );
  }

  suggestPhonetic(query: PhoneticQuery): Suggestion[] {
    const { userWords, builtInWords } = this;
    builtInWords.setPreviousWord(query.previousWord);
    const latin = query.buffer.toLowerCase();
    const previewKey = getMatchKey(query.preview);
    const bestSpellingCost = builtInWords.getBestSpellingCost(latin);
    const input: PhoneticInput = { latin, previewKey, bestSpellingCost };

    const corrections = this.findCorrectionKeys(previewKey);
    const [wholeWordKey] = [
      ...corrections,
      ...userWords.findWholeWords(input),
      ...(query.autoCorrect
        ? builtInWords.findWholeWords(input)
        : builtInWords.findFrequentWord(previewKey)),
    ];
    const keys = [
      ...corrections,
      ...userWords.findPhoneticMatches(input),
      ...builtInWords.findPhoneticMatches(input),
    ];
    return fillSlots(keys, PHONETIC_SLOT_COUNT, wholeWordKey).map(key => ({
      text: applyTypedCase(this.getWord(key), query.buffer),
      kind: corrections.includes(key) ? 'correction' : this.getKind(key),
      isAutoCorrection: query.autoCorrect && key === wholeWordKey,
    }));
  }

  completeAssamese(prefix: string, previousWord: string | null): Suggestion[] {
    this.builtInWords.setPreviousWord(previousWord);
    const prefixKey = getMatchKey(prefix);
    const keys = [
      ...this.findCorrectionKeys(prefixKey),
      ...this.userWords.findByPrefix(prefixKey),
      ...this.builtInWords.findByPrefix(prefixKey),
    ];
    return fillSlots(keys, STRIP_SLOT_COUNT).map(key =>
      this.createSuggestion(key),
    );
  }

  completeEnglish(prefix: string): Suggestion[] {
    const prefixKey = getMatchKey(prefix);
    const ranking = new Ranking(STRIP_SLOT_COUNT, ({ key }) =>
      this.isAllowed(key),
    );
    rankEnglishWords(
      this.language,
      prefixKey,
      this.language.weights.englishEditCost,
      ranking,
    );
    const keys = [
      ...this.userWords.findByPrefix(prefixKey),
      ...ranking.getKeys(),
    ];
    return fillSlots(keys, STRIP_SLOT_COUNT).map(key =>
      this.createSuggestion(key, prefix),
    );
  }

  predictNextWords(previousWord: string): Suggestion[] {
    if (detectScript(previousWord) !== 'as') {
      return [];
    }
    this.builtInWords.setPreviousWord(previousWord);
    return this.builtInWords
      .findByPrefix('')
      .map(key => this.createSuggestion(key));
  }

  findCorrection(word: string): Suggestion | null {
    const [key] = this.findCorrectionKeys(getMatchKey(word));
    return key ? { text: this.getWord(key), kind: 'correction' } : null;
  }

  suggestConjuncts(consonant: string): Suggestion[] {
    return this.language.conjuncts
      .filter(({ base }) => base === consonant)
      .sort((first, second) => first.rank - second.rank)
      .slice(0, STRIP_SLOT_COUNT)
      .map(({ conjunct }) => ({ text: conjunct, kind: 'conjunct' }));
  }

  private isAllowed(key: string): boolean {
    return !this.hiddenKeys.has(key) && !this.language.corrections.has(key);
  }

  /** Returns at most one key. A spelling that the user saved is not a misspelling. */
  private findCorrectionKeys(key: string): string[] {
    const correctionKey = this.language.corrections.get(key);
    const isSaved = this.userWords.getWord(key) !== undefined;
    return correctionKey && !isSaved && this.isAllowed(correctionKey)
      ? [correctionKey]
      : [];
  }

  private createSuggestion(key: string, typedText: string = ''): Suggestion {
    const text = applyTypedCase(this.getWord(key), typedText);
    return { text, kind: this.getKind(key) };
  }

  private getWord(key: string): string {
    return (
      this.userWords.getWord(key) ??
      this.language.displayFormsByKey.get(key) ??
      key
    );
  }

  private getKind(key: string): SuggestionKind {
    if (this.userWords.getWord(key) !== undefined) {
      return 'user';
    }
    const { assameseWords, englishWords } = this.language;
    const isListed = assameseWords.hasKey(key) || englishWords.hasKey(key);
    return isListed ? 'builtIn' : 'generated';
  }
}
