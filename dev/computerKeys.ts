import { flushSync } from 'react-dom';
import type { Key, KeyAction } from '../src/keyboard/types';

const ACTIONS_BY_KEY_NAME: Record<string, KeyAction | undefined> = {
  ' ': 'space',
  Backspace: 'backspace',
  Enter: 'enter',
};

/** Returns null for a shortcut and for a key that the keyboard lacks. */
export function convertComputerKey(
  event: KeyboardEvent,
): Pick<Key, 'action' | 'text'> | null {
  if (event.ctrlKey || event.metaKey || event.altKey) {
    return null;
  }
  const action = ACTIONS_BY_KEY_NAME[event.key];
  if (action) {
    return { action, text: '' };
  }
  return event.key.length === 1 ? { action: 'text', text: event.key } : null;
}

/** Skips a keyboard that is on another screen, scrolled away or under the drawer. */
function findVisibleKeyboard(): Element | undefined {
  const keyboards = document.querySelectorAll('#app [data-testid=keyboard]');
  return Array.from(keyboards).find(keyboard => {
    const { x, y, width, height } = keyboard.getBoundingClientRect();
    return keyboard.contains(
      document.elementFromPoint(x + width / 2, y + height / 2),
    );
  });
}

/** `keyId` is a key's output, or the action of a function key. */
function findKey(keyboard: Element, keyId: string): Element | null {
  return keyboard.querySelector(`[data-testid="key-${CSS.escape(keyId)}"]`);
}

/** Returns false when the current page has no such key. */
function clickKey(keyboard: Element, keyId: string): boolean {
  const key = findKey(keyboard, keyId);
  for (const type of ['mousedown', 'mouseup']) {
    flushSync(() =>
      key?.dispatchEvent(new MouseEvent(type, { bubbles: true, buttons: 1 })),
    );
  }
  return key !== null;
}

/** Opens the page that has `character`, and clicks its key. */
function typeCharacter(keyboard: Element, character: string): void {
  clickKey(keyboard, 'letters');
  if (clickKey(keyboard, character)) {
    return;
  }
  const letterCases = [character.toLowerCase(), character.toUpperCase()];
  const pageKeyIds = letterCases.some(letter => findKey(keyboard, letter))
    ? ['shift']
    : ['symbols', 'moreSymbols'];
  for (const pageKeyId of pageKeyIds) {
    clickKey(keyboard, pageKeyId);
    if (clickKey(keyboard, character)) {
      break;
    }
  }
  clickKey(keyboard, 'letters');
}

/** The keyboards in Try it and Settings have no text field, so a computer key clicks their key. */
export function forwardKeyToInAppKeyboard(event: KeyboardEvent): void {
  const key = convertComputerKey(event);
  const keyboard = findVisibleKeyboard();
  if (!key || !keyboard) {
    return;
  }
  // Space and Enter would also press the focused button.
  event.preventDefault();
  event.stopPropagation();
  if (key.action === 'text') {
    typeCharacter(keyboard, key.text);
  } else {
    clickKey(keyboard, key.action);
  }
}
