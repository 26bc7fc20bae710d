import type { ReactElement } from 'react';
import type { EditorState } from '../src/engine/session/InMemoryEditor';
import type { TextField } from './textFields';

interface ComposingUnderlineProps {
  field: TextField;
  editor: EditorState;
}

/** A browser cannot style part of a field, so a transparent copy over it carries the underline. */
export function ComposingUnderline({
  field,
  editor: { text, composingRange },
}: ComposingUnderlineProps): ReactElement | null {
  if (!composingRange) {
    return null;
  }
  const { left, top, height } = field.getBoundingClientRect();
  const { font, padding, color } = getComputedStyle(field);
  return (
    <div
      aria-hidden
      className={`field-copy ${field.localName}`}
      style={{
        left: left + field.clientLeft,
        top,
        width: field.clientWidth,
        height,
        font,
        padding,
      }}
      ref={copy => {
        copy?.scrollTo(field.scrollLeft, field.scrollTop);
      }}
    >
      {text.slice(0, composingRange.start)}
      <u data-testid="composing-text" style={{ textDecorationColor: color }}>
        {text.slice(composingRange.start, composingRange.end)}
      </u>
      {text.slice(composingRange.end)}
    </div>
  );
}
