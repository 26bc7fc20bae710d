import { Keyboard } from 'react-native';
import type { Unsubscribe } from './services';

/** Fires when the on-screen keyboard opens, closes or changes its height. */
export function subscribeToSoftKeyboard(listener: () => void): Unsubscribe {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** Returns the y coordinate of the keyboard's top edge while it is open. */
export function getSoftKeyboardTop(): number | undefined {
  return Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined;
}
