import type { TextEditor } from './TextEditor';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface EditorSnapshot {
  text: string;
  /** An empty range is the cursor. */
  selection: TextRange;
  composingRange: TextRange | null;
}

export class InMemoryEditor implements TextEditor {
  private state: EditorSnapshot;

  constructor(text: string = '') {
    const selection = { start: text.length, end: text.length };
    this.state = { text, selection, composingRange: null };
  }

  /** Returns an immutable snapshot, which React can hold as state. */
  getState(): EditorSnapshot {
    return this.state;
  }

  /** Call `KeyboardSession.commitComposition` afterwards. */
  setSelection(start: number, end: number = start): void {
    const { length } = this.state.text;
    if (!(start >= 0 && start <= end && end <= length)) {
      throw new RangeError(
        `Selection ${start}..${end} is outside 0..${length}`,
      );
    }
    this.state = { ...this.state, selection: { start, end } };
  }

  getTextBeforeCursor(): string {
    return this.state.text.slice(0, this.state.selection.start);
  }

  getTextAfterCursor(): string {
    return this.state.text.slice(this.state.selection.end);
  }

  hasSelection(): boolean {
    return this.state.selection.start !== this.state.selection.end;
  }

  setComposingText(text: string): void {
    const range = this.state.composingRange ?? this.state.selection;
    this.replaceRange(range, text);
    if (text !== '') {
      const composingRange = {
        start: range.start,
        end: range.start + text.length,
      };
      this.state = { ...this.state, composingRange };
    }
  }

  finishComposingText(): void {
    this.state = { ...this.state, composingRange: null };
  }

  replaceBeforeCursor(length: number, text: string): void {
    const { start, end } = this.state.selection;
    this.replaceRange({ start: start - length, end }, text);
  }

  private replaceRange({ start, end }: TextRange, replacement: string): void {
    const { text } = this.state;
    const cursorOffset = start + replacement.length;
    this.state = {
      text: text.slice(0, start) + replacement + text.slice(end),
      selection: { start: cursorOffset, end: cursorOffset },
      composingRange: null,
    };
  }
}
