/** The field that a keyboard session edits. Lengths count UTF-16 units. */
export interface TextEditor {
  /** Includes the composing text and excludes the selection. */
  getTextBeforeCursor(): string;
  getTextAfterCursor(): string;
  hasSelection(): boolean;
  /** Replaces the composing text, or else the selection, with underlined `text`. */
  setComposingText(text: string): void;
  /** Removes the underline and keeps the text. */
  finishComposingText(): void;
  /** Finishes composing, then replaces the selection and the `length` units before it. */
  replaceBeforeCursor(length: number, text: string): void;
}
