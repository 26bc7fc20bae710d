import { createMMKV } from 'react-native-mmkv';
import { ListenerSet } from '../events/ListenerSet';
import NativeKeyboardSetup from './NativeKeyboardSetup';
import type { SharedStore } from './services';

export function openSharedStore(): SharedStore {
  // MmkvStore.kt uses the same options. The side that opens the file first sets them for both.
  const mmkv = createMMKV({
    id: 'kopou',
    mode: 'multi-process',
    recoveryStrategy: 'recover-on-error',
  });
  // The native event is asynchronous, so the app's own writes also notify directly.
  const listeners = new ListenerSet<string>();
  NativeKeyboardSetup.onStoreChange(key => listeners.notify(key));

  return {
    getString: key => mmkv.getString(key) ?? null,
    setString(key, value) {
      mmkv.set(key, value);
      NativeKeyboardSetup.reportStoreChange(key);
      listeners.notify(key);
    },
    compareAndSet(key, expectedValue, newValue) {
      const isWritten = NativeKeyboardSetup.compareAndSet(
        key,
        expectedValue,
        newValue,
      );
      if (isWritten) {
        listeners.notify(key);
      }
      return isWritten;
    },
    subscribe: listeners.subscribe,
  };
}
