import { fireEvent, screen } from '@testing-library/react-native';

/** `keyId` is a key's output, or the action of a function key. */
export function fireKeyEvent(
  keyId: string,
  phase: 'Grant' | 'Move' | 'Release' | 'Terminate',
  pageX = 0,
): void {
  fireEvent(screen.getByTestId(`key-${keyId}`), `responder${phase}`, {
    nativeEvent: { pageX },
  });
}

export function tapKeys(keyIds: Iterable<string>): void {
  for (const keyId of keyIds) {
    fireKeyEvent(keyId, 'Grant');
    fireKeyEvent(keyId, 'Release');
  }
}

function getTextContent(node): string {
  return typeof node === 'string'
    ? node
    : node.children.map(getTextContent).join('');
}

export function getEditorText(): string {
  return getTextContent(screen.getByTestId('editor-text'));
}

export function getSuggestionTexts(): string[] {
  return screen.queryAllByTestId('suggestion').map(getTextContent);
}
