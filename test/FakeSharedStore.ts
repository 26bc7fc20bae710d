import { ListenerSet } from '../src/events/ListenerSet';
import type { SharedStore, Unsubscribe } from '../src/native/services';

export class FakeSharedStore implements SharedStore {
  /** Makes every write throw, as a full disk does. */
  failsWrites = false;
  readonly values = new Map<string, string>();
  private readonly listeners = new ListenerSet<string>();

  getString(key: string): string | null {
    return this.values.get(key) ?? null;
  }

  setString(key: string, value: string): void {
    if (this.failsWrites) {
      throw new Error(`Cannot write key "${key}"`);
    }
    this.values.set(key, value);
    this.listeners.notify(key);
  }

  compareAndSet(
    key: string,
    expectedValue: string | null,
    newValue: string,
  ): boolean {
    if (this.getString(key) !== expectedValue) {
      return false;
    }
    this.setString(key, newValue);
    return true;
  }

  subscribe(listener: (key: string) => void): Unsubscribe {
    return this.listeners.subscribe(listener);
  }
}
