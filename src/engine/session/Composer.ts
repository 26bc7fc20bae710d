import { APOSTROPHE, isLatinLetter } from '../text/characters';
import type { Transliterator } from '../transliteration/Transliterator';
import { getDeletionLength } from './deletion';
import { findRewrite } from './keyOutput';
import type { TextEditor } from './TextEditor';
import {
  canStartWord,
  endsWithConsonant,
  isSpace,
  isTrailingPunctuation,
} from './wordContext';

const MAX_BUFFER_LENGTH = 120;

/** The word in progress on Phonetic. */
export interface Composition {
  buffer: string;
  /** The transliteration of `buffer`, which is the editor's composing text. */
  preview: string;
  followsConsonant: boolean;
  /** False after the user has undone an auto-correction of this word. */
  allowsAutoCorrection: boolean;
}

/** An edit that the keyboard made by itself, and that only the next key can undo or complete. */
type AutomaticEdit =
  | { kind: 'insertedSpace' }
  // A separator follows the chosen word, so its space is inserted only if another word starts.
  | { kind: 'deferredSpace' }
  | { kind: 'autoCorrection'; insertedText: string; composition: Composition };

/** Turns typed text and chosen words into edits, and holds the Latin buffer. */
export class Composer {
  private readonly signKeys: Set<string>;
  private automaticEdit: AutomaticEdit | null = null;
  private currentComposition: Composition | null = null;

  constructor(
    private readonly editor: TextEditor,
    private readonly transliterator: Transliterator,
  ) {
    const signRules = transliterator.rules.filter(rule => rule.kind === 'sign');
    this.signKeys = new Set([...signRules.map(rule => rule.latin), APOSTROPHE]);
  }

  get composition(): Composition | null {
    return this.currentComposition;
  }

  /** A letter starts or extends the buffer; a sign or an apostrophe only extends it. */
  acceptsInBuffer(text: string): boolean {
    const isSign = this.composition !== null && this.signKeys.has(text);
    return text.length === 1 && (isLatinLetter(text) || isSign);
  }

  appendToBuffer(text: string): void {
    this.insertDeferredSpace(text);
    const current = this.composition ?? {
      buffer: '',
      preview: '',
      followsConsonant: endsWithConsonant(this.editor.getTextBeforeCursor()),
      allowsAutoCorrection: true,
    };
    const buffer = current.buffer + text;
    this.showBuffer(current, buffer);
    if (buffer.length >= MAX_BUFFER_LENGTH) {
      this.commitPreview();
    }
  }

  /** Underlines `consonant` as the text that a conjunct would replace. */
  composeConsonant(consonant: string): void {
    this.insertDeferredSpace(consonant);
    this.commitPreview();
    this.editor.setComposingText(consonant);
  }

  insertAtCursor(text: string): void {
    this.insertDeferredSpace(text);
    const precedingText = this.editor.getTextBeforeCursor();
    const replacesAutoSpace =
      this.automaticEdit?.kind === 'insertedSpace' &&
      (text === ' ' || isTrailingPunctuation(text, precedingText));
    const replacement = replacesAutoSpace
      ? text
      : findRewrite(precedingText, text);
    if (replacement === null || this.editor.hasSelection()) {
      this.replaceText(0, text);
    } else {
      this.replaceText(1, replacement);
    }
  }

  replaceText(replacedLength: number, text: string): void {
    this.editor.replaceBeforeCursor(replacedLength, text);
    this.resetState();
  }

  insertAutoSpace(): void {
    const nextCharacter = this.editor.getTextAfterCursor().charAt(0);
    if (
      isSpace(nextCharacter) ||
      isTrailingPunctuation(nextCharacter, this.editor.getTextBeforeCursor())
    ) {
      this.automaticEdit = { kind: 'deferredSpace' };
    } else {
      this.replaceText(0, ' ');
      this.automaticEdit = { kind: 'insertedSpace' };
    }
  }

  /** Commits `word` and a space instead of the preview. */
  applyAutoCorrection(word: string): void {
    const { composition } = this;
    if (composition === null) {
      return;
    }
    const insertedText = `${word} `;
    this.replaceText(composition.preview.length, insertedText);
    if (word !== composition.preview) {
      this.automaticEdit = {
        kind: 'autoCorrection',
        insertedText,
        composition,
      };
    }
  }

  deleteBeforeCursor(): void {
    const current = this.composition;
    const lastEdit = this.automaticEdit;
    if (lastEdit?.kind === 'autoCorrection') {
      this.replaceText(lastEdit.insertedText.length, '');
      this.showBuffer(
        { ...lastEdit.composition, allowsAutoCorrection: false },
        lastEdit.composition.buffer,
      );
    } else if (this.editor.hasSelection()) {
      this.replaceText(0, '');
    } else if (current === null) {
      this.replaceText(
        getDeletionLength(this.editor.getTextBeforeCursor()),
        '',
      );
    } else if (current.buffer.length === 1) {
      this.replaceText(current.preview.length, '');
    } else {
      this.showBuffer(current, current.buffer.slice(0, -1));
    }
  }

  /** The preview is already in the field, so inserting it again would double the word. */
  commitPreview(): void {
    this.editor.finishComposingText();
    this.resetState();
  }

  /** Keeps an automatic space replaceable, since the other mode has other punctuation. */
  commitForModeChange(): void {
    const spaceEdit =
      this.automaticEdit?.kind === 'autoCorrection' ? null : this.automaticEdit;
    this.commitPreview();
    this.automaticEdit = spaceEdit;
  }

  private resetState(): void {
    this.currentComposition = null;
    this.automaticEdit = null;
  }

  private insertDeferredSpace(typedText: string): void {
    if (
      this.automaticEdit?.kind === 'deferredSpace' &&
      canStartWord(typedText)
    ) {
      this.replaceText(0, ' ');
    }
  }

  private showBuffer(current: Composition, buffer: string): void {
    const preview = this.transliterator.transliterate(
      buffer,
      current.followsConsonant,
    );
    this.editor.setComposingText(preview);
    this.currentComposition = { ...current, buffer, preview };
    this.automaticEdit = null;
  }
}
