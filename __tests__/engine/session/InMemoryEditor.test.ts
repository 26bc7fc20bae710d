import { InMemoryEditor } from '../../../src/engine/session/InMemoryEditor';

test('composing text replaces the selection', () => {
  const editor = new InMemoryEditor('abcd');
  editor.setSelection(1, 3);
  editor.setComposingText('ক');
  expect(editor.getState()).toEqual({
    text: 'aকd',
    selection: { start: 2, end: 2 },
    composingRange: { start: 1, end: 2 },
  });
});

test('an edit leaves an earlier snapshot unchanged', () => {
  const editor = new InMemoryEditor('a');
  const snapshot = editor.getState();
  editor.replaceBeforeCursor(1, 'b');
  expect(snapshot.text).toBe('a');
});

test('rejects a selection outside the text', () => {
  expect(() => new InMemoryEditor('a').setSelection(2)).toThrow(
    'Selection 2..2 is outside 0..1',
  );
});
