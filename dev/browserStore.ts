import type { SharedStore } from '../src/native/services';

function setString(key: string, value: string): void {
  localStorage.setItem(key, value);
  // The browser sends this event to other tabs only.
  window.dispatchEvent(new StorageEvent('storage', { key }));
}

/** Stands in for MMKV. */
export const browserStore: SharedStore = {
  getString: key => localStorage.getItem(key),
  setString,
  compareAndSet(key, expectedValue, newValue) {
    const isUnchanged = localStorage.getItem(key) === expectedValue;
    if (isUnchanged) {
      setString(key, newValue);
    }
    return isUnchanged;
  },
  subscribe(listener) {
    function handleStorageEvent({ key }: StorageEvent): void {
      if (key !== null) {
        listener(key);
      }
    }
    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
  },
};
