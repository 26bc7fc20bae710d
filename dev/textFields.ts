import { useSyncExternalStore } from 'react';
import type { KeyboardController } from '../src/components/keyboard/KeyboardController';
import type { Unsubscribe } from '../src/native/services';
import { convertComputerKey } from './computerKeys';

export type TextField = HTMLInputElement | HTMLTextAreaElement;

const TEXT_FIELD_SELECTOR = 'textarea, input:not(dialog input)';
const LATIN_INPUT_MODES = ['email', 'url'];

function subscribeToFocusChanges(listener: () => void): Unsubscribe {
  // Removing the focused field sends no focus event.
  const observer = new MutationObserver(listener);
  observer.observe(document.body, { childList: true, subtree: true });
  document.addEventListener('focusin', listener);
  document.addEventListener('focusout', listener);
  return () => {
    observer.disconnect();
    document.removeEventListener('focusin', listener);
    document.removeEventListener('focusout', listener);
  };
}

export function useFocusedField(): TextField | null {
  return useSyncExternalStore(
    subscribeToFocusChanges,
    () =>
      document.activeElement?.closest<TextField>(TEXT_FIELD_SELECTOR) ?? null,
  );
}

/** As on Android, pressing a key or a button leaves the focus in the field. */
function retainFocus(event: MouseEvent): void {
  const target = event.target as Element;
  if (
    !target.matches(TEXT_FIELD_SELECTOR) &&
    target.closest('#system, [tabindex]')
  ) {
    event.preventDefault();
  }
}

function readField(field: TextField, controller: KeyboardController): void {
  const { text, selection } = controller.getState().editor;
  // An email input does not report its selection.
  const start = field.selectionStart ?? field.value.length;
  const end = field.selectionEnd ?? start;
  if (
    field.value !== text ||
    start !== selection.start ||
    end !== selection.end
  ) {
    controller.setText(field.value, { start, end });
  }
}

function writeField(field: TextField, controller: KeyboardController): void {
  const { text, selection } = controller.getState().editor;
  if (field.value === text) {
    return;
  }
  // React ignores an input event after an assignment through the element's own setter.
  Reflect.set(Object.getPrototypeOf(field), 'value', text, field);
  if (field.selectionStart !== null) {
    field.setSelectionRange(selection.start, selection.end);
  }
  if (selection.end === text.length) {
    field.scrollTo(field.scrollWidth, field.scrollHeight);
  }
  field.dispatchEvent(new Event('input', { bubbles: true }));
}

function forwardComputerKey(
  event: KeyboardEvent,
  controller: KeyboardController,
): void {
  const key = convertComputerKey(event);
  // The field handles Enter itself, as a new line or a submit.
  if (key && key.action !== 'enter') {
    event.preventDefault();
    controller.pressKey(key);
  }
}

/** Keeps `field` and the controller's editor equal, as an InputConnection does. */
export function connectField(
  field: TextField,
  controller: KeyboardController,
): Unsubscribe {
  const abortController = new AbortController();
  const options = { capture: true, signal: abortController.signal };
  readField(field, controller);
  controller.startInput(field.autocapitalize === 'none' ? 'none' : 'sentences');
  if (
    LATIN_INPUT_MODES.includes(field.inputMode) &&
    controller.getState().mode === 'as'
  ) {
    controller.pressKey({ action: 'mode', text: '' });
  }
  for (const eventName of [
    'input',
    'selectionchange',
    'pointerdown',
    'keydown',
  ]) {
    document.addEventListener(
      eventName,
      () => readField(field, controller),
      options,
    );
  }
  document.addEventListener(
    'keydown',
    event => forwardComputerKey(event, controller),
    options,
  );
  document.addEventListener('mousedown', retainFocus, options);
  let editorText = controller.getState().editor.text;
  // Only an edit is written: any other update would undo a change that the app has just made.
  const unsubscribe = controller.listeners.subscribe(() => {
    if (controller.getState().editor.text !== editorText) {
      editorText = controller.getState().editor.text;
      writeField(field, controller);
    }
  });
  return () => {
    abortController.abort();
    unsubscribe();
  };
}
