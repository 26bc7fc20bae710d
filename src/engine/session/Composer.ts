import { APOSTROPHE, isLatinLetter } from '../text/characters';
import type { Transliterator } from '../transliteration/Transliterator';
import { getDeletionLength } from './deletion';
import { findRewrite } from './keyOutput';
import type { TextEditor } from './TextEditor';
import { endsWithConsonant, startsWithSpace } from './wordContext';

const MAX_BUFFER_LENGTH = 120;
/** Punctuation that follows a word without a space. */
const TRAILING_PUNCTUATION = '.,?!:;।॥…)]}”’';

/** The word in progress on Phonetic. */
export interface Composition {
  buffer: string;
  /** The transliteration of `buffer`, which is the editor's composing text. */
  preview: string;
  followsConsonant: boolean;
  /** False after the user has undone an auto-correction of this word. */
  allowsAutoCorrection: boolean;
}

/** An automatic edit that only the next key can take back. */
type ReversibleEdit =
  | { kind: 'autoSpace' }
  | { kind: 'autoCorrection'; insertedText: string; composition: Composition };

/** Turns typed text and chosen words into edits, and holds the Latin buffer. */
export class Composer {
  private readonly signKeys: Set<string>;
  private reversibleEdit: ReversibleEdit | null = null;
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
    this.commitPreview();
    this.editor.setComposingText(consonant);
  }

  insertText(text: string): void {
    const replacesAutoSpace =
      this.reversibleEdit?.kind === 'autoSpace' &&
      TRAILING_PUNCTUATION.includes(text);
    const replacement = replacesAutoSpace
      ? text
      : findRewrite(this.editor.getTextBeforeCursor(), text);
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
    if (!startsWithSpace(this.editor.getTextAfterCursor())) {
      this.replaceText(0, ' ');
      this.reversibleEdit = { kind: 'autoSpace' };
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
      this.reversibleEdit = {
        kind: 'autoCorrection',
        insertedText,
        composition,
      };
    }
  }

  deleteBackward(): void {
    const current = this.composition;
    const lastEdit = this.reversibleEdit;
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

  private resetState(): void {
    this.currentComposition = null;
    this.reversibleEdit = null;
  }

  private showBuffer(current: Composition, buffer: string): void {
    const preview = this.transliterator.transliterate(
      buffer,
      current.followsConsonant,
    );
    this.editor.setComposingText(preview);
    this.currentComposition = { ...current, buffer, preview };
    this.reversibleEdit = null;
  }
}
