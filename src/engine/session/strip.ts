import {
  STRIP_SLOT_COUNT,
  type Suggester,
  type Suggestion,
} from '../suggestions/types';
import { isConsonant } from '../text/characters';
import { detectScript, normalizeText } from '../text/normalization';
import type { LayoutId, Script } from '../types';
import type { Composition } from './Composer';
import {
  getTrailingWord,
  getWordBeforeSpace,
  startsWithWord,
} from './wordContext';

export interface Strip {
  suggestions: Suggestion[];
  /** The number of UTF-16 units before the cursor that a chosen suggestion replaces. */
  replacedLength: number;
}

export const EMPTY_STRIP: Strip = { suggestions: [], replacedLength: 0 };

export interface StripContext {
  layout: LayoutId;
  mode: Script;
  composition: Composition | null;
  /** Includes the preview. */
  textBeforeCursor: string;
  textAfterCursor: string;
  autoCorrect: boolean;
}

export function buildStrip(
  context: StripContext,
  suggester: Suggester | null,
): Strip {
  if (context.composition !== null) {
    return buildPhoneticStrip(context, context.composition, suggester);
  }
  if (suggester === null) {
    return EMPTY_STRIP;
  }
  const word = getTrailingWord(context.textBeforeCursor);
  if (word === '') {
    return buildNextWordStrip(context, suggester);
  }
  if (detectScript(word) !== context.mode) {
    return EMPTY_STRIP;
  }
  if (context.mode === 'en') {
    return buildCompletionStrip(context, word, suggester);
  }
  if (context.layout === 'phonetic') {
    return EMPTY_STRIP;
  }
  return (
    buildConjunctStrip(word, suggester) ??
    buildCompletionStrip(context, word, suggester)
  );
}

function buildPhoneticStrip(
  context: StripContext,
  composition: Composition,
  suggester: Suggester | null,
): Strip {
  const { buffer, preview } = composition;
  const literal: Suggestion = { text: buffer, kind: 'literal' };
  const committedText = dropLast(context.textBeforeCursor, preview.length);
  const touchesWord =
    getTrailingWord(committedText) !== '' ||
    startsWithWord(context.textAfterCursor);
  if (suggester === null || touchesWord) {
    return createStrip([literal], preview.length);
  }
  const words = suggester.suggestPhonetic({
    buffer,
    preview,
    previousWord: findPreviousWord(committedText),
    autoCorrect: context.autoCorrect && composition.allowsAutoCorrection,
  });
  return createStrip(
    [...words.slice(0, STRIP_SLOT_COUNT - 1), literal],
    preview.length,
  );
}

function buildConjunctStrip(word: string, suggester: Suggester): Strip | null {
  // A normalized য় ends with its nukta, so its য is not taken for a base consonant.
  const lastCharacter = normalizeText(word).slice(-1);
  const conjuncts = isConsonant(lastCharacter)
    ? suggester.suggestConjuncts(lastCharacter)
    : [];
  return conjuncts.length === 0 ? null : createStrip(conjuncts, 1);
}

function buildCompletionStrip(
  context: StripContext,
  word: string,
  suggester: Suggester,
): Strip {
  if (startsWithWord(context.textAfterCursor)) {
    return EMPTY_STRIP;
  }
  const prefix = normalizeText(word);
  const previousWord = findPreviousWord(
    dropLast(context.textBeforeCursor, word.length),
  );
  const words =
    context.mode === 'en'
      ? suggester.completeEnglish(prefix)
      : suggester.completeAssamese(prefix, previousWord);
  return createStrip(words, word.length);
}

function buildNextWordStrip(
  context: StripContext,
  suggester: Suggester,
): Strip {
  const previousWord = findPreviousWord(context.textBeforeCursor);
  if (previousWord === null || context.mode === 'en') {
    return EMPTY_STRIP;
  }
  // On Simple and Old, conjuncts can occupy the strip until the word has ended.
  const correction =
    context.layout === 'phonetic'
      ? null
      : suggester.findCorrection(previousWord);
  if (correction !== null) {
    const misspelling = getWordBeforeSpace(context.textBeforeCursor);
    return createStrip([correction], misspelling.length + 1);
  }
  return createStrip(suggester.predictNextWords(previousWord), 0);
}

/** Returns the normalized Assamese word before the space that ends `text`. */
function findPreviousWord(text: string): string | null {
  const word = getWordBeforeSpace(text);
  return detectScript(word) === 'as' ? normalizeText(word) : null;
}

function createStrip(suggestions: Suggestion[], replacedLength: number): Strip {
  return {
    suggestions: suggestions.slice(0, STRIP_SLOT_COUNT),
    replacedLength,
  };
}

function dropLast(text: string, length: number): string {
  return text.slice(0, text.length - length);
}
