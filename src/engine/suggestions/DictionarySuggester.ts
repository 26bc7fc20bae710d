import type { UserWord } from '../../words/types';
import { detectScript, getMatchKey } from '../text/normalization';
import { BuiltInWordIndex } from './BuiltInWordIndex';
import { applyTypedCase, rankEnglishWords } from './english';
import type { LanguageData } from './LanguageData';
import type { PhoneticInput } from './PhoneticMatcher';
import { Ranking } from './Ranking';
import {
  type PhoneticQuery,
  STRIP_SLOT_COUNT,
  type Suggester,
  type Suggestion,
} from './types';
import { UserWordIndex } from './UserWordIndex';

const PHONETIC_SLOT_COUNT = STRIP_SLOT_COUNT - 1;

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

  suggestPhonetic({
    buffer,
    preview,
    previousWord,
    autoCorrect,
  }: PhoneticQuery): Suggestion[] {
    const { userWords, builtInWords } = this;
    builtInWords.setPreviousWord(previousWord);
    const latin = buffer.toLowerCase();
    const input: PhoneticInput = {
      latin,
      previewKey: getMatchKey(preview),
      bestSpellingCost: builtInWords.getBestSpellingCost(latin),
    };
    const correctionKey = this.findCorrectionKey(input.previewKey);
    const wholeWordKey =
      correctionKey ??
      userWords.findWholeWords(input)[0] ??
      (autoCorrect ? builtInWords.findWholeWords(input)[0] : undefined);
    const keys = [
      ...(correctionKey === undefined ? [] : [correctionKey]),
      ...userWords.findPhoneticMatches(input),
      // The literal slot already offers an English word that equals the buffer.
      ...builtInWords.findPhoneticMatches(input).filter(key => key !== latin),
    ];
    return fillSlots(keys, PHONETIC_SLOT_COUNT, wholeWordKey).map(key => ({
      ...this.createSuggestion(key, buffer),
      ...(key === correctionKey && { kind: 'correction' }),
      ...(autoCorrect && key === wholeWordKey && { isAutoCorrection: true }),
    }));
  }

  completeAssamese(prefix: string, previousWord: string | null): Suggestion[] {
    this.builtInWords.setPreviousWord(previousWord);
    const prefixKey = getMatchKey(prefix);
    const correctionKey = this.findCorrectionKey(prefixKey);
    const keys = [
      ...(correctionKey === undefined ? [] : [correctionKey]),
      ...this.userWords.findByPrefix(prefixKey),
      ...this.builtInWords.findByPrefix(prefixKey),
    ];
    return fillSlots(keys, STRIP_SLOT_COUNT).map(key =>
      this.createSuggestion(key),
    );
  }

  completeEnglish(prefix: string): Suggestion[] {
    const prefixKey = getMatchKey(prefix);
    const ranking = new Ranking(STRIP_SLOT_COUNT, key => this.isAllowed(key));
    rankEnglishWords(this.language, prefixKey, ranking);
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
    const key = this.findCorrectionKey(getMatchKey(word));
    return key === undefined
      ? null
      : { ...this.createSuggestion(key), kind: 'correction' };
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

  /** A spelling that the user saved is not a misspelling. */
  private findCorrectionKey(key: string): string | undefined {
    const correctionKey = this.language.corrections.get(key);
    return correctionKey !== undefined &&
      this.isAllowed(correctionKey) &&
      this.userWords.getWord(key) === undefined
      ? correctionKey
      : undefined;
  }

  private createSuggestion(key: string, typedText: string = ''): Suggestion {
    const { assameseWords, englishWords, displayFormsByKey } = this.language;
    const userWord = this.userWords.getWord(key);
    const text = applyTypedCase(
      userWord ?? displayFormsByKey.get(key) ?? key,
      typedText,
    );
    if (userWord !== undefined) {
      return { text, kind: 'user' };
    }
    const isListed = assameseWords.hasKey(key) || englishWords.hasKey(key);
    return { text, kind: isListed ? 'builtIn' : 'generated' };
  }
}
