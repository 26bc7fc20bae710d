import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const KEYBOARD_PAGE_Y = 500;

/** `keyId` is a key's output, or the action of a function key. */
function getKey(keyId: string) {
  return screen.getByTestId(`key-${keyId}`);
}

/** Returns a touch in the middle of a key. */
export function createTouch(keyId: string, identifier = 0) {
  const { left, top, width, height } = StyleSheet.flatten(
    getKey(keyId).props.style,
  );
  return {
    identifier,
    locationX: width / 2,
    locationY: height / 2,
    pageX: left + width / 2,
    pageY: KEYBOARD_PAGE_Y + top + height / 2,
  };
}

export function fireKeyEvent(
  keyId: string,
  phase: 'Grant' | 'Start' | 'Release' | 'Terminate',
  nativeEvent = createTouch(keyId),
): void {
  fireEvent(getKey(keyId), `responder${phase}`, { nativeEvent });
}

export function tapKeys(keyIds: Iterable<string>): void {
  for (const keyId of keyIds) {
    fireKeyEvent(keyId, 'Grant');
    fireKeyEvent(keyId, 'Start');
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
