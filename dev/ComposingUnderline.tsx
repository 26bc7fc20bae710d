import type { ReactElement } from 'react';
import { useTheme } from '../src/context/ThemeContext';
import type { EditorSnapshot } from '../src/engine/session/InMemoryEditor';
import type { Unsubscribe } from '../src/native/services';
import type { TextField } from './textFields';

/** Keeps `copy` exactly over `field`, with the same text layout. */
function alignWithField(copy: HTMLElement, field: TextField): Unsubscribe {
  const observer = new ResizeObserver(() => {
    const { left, top, height } = field.getBoundingClientRect();
    const { font, padding } = getComputedStyle(field);
    Object.assign(copy.style, {
      left: `${left + field.clientLeft}px`,
      top: `${top}px`,
      width: `${field.clientWidth}px`,
      height: `${height}px`,
      font,
      padding,
    });
    copy.scrollTo(field.scrollLeft, field.scrollTop);
  });
  observer.observe(field);
  observer.observe(document.body);
  return () => observer.disconnect();
}

interface ComposingUnderlineProps {
  field: TextField;
  editor: EditorSnapshot;
}

/** A browser cannot style part of a field, so a transparent copy over it carries the underline. */
export function ComposingUnderline({
  field,
  editor: { text, composingRange },
}: ComposingUnderlineProps): ReactElement | null {
  const { colors } = useTheme();
  if (!composingRange) {
    return null;
  }
  return (
    <div
      aria-hidden
      className={`field-copy ${field.localName}`}
      style={{ textDecorationColor: colors.text }}
      ref={(copy: HTMLDivElement) => alignWithField(copy, field)}
    >
      {text.slice(0, composingRange.start)}
      <u>{text.slice(composingRange.start, composingRange.end)}</u>
      {text.slice(composingRange.end)}
    </div>
  );
}
