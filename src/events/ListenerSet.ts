import type { Unsubscribe } from '../native/services';

/** The subscribers of one event. `subscribe` is bound, for `useSyncExternalStore`. */
export class ListenerSet<T = void> {
  private readonly listeners = new Set<(event: T) => void>();

  subscribe = (listener: (event: T) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  notify(event: T): void {
    this.listeners.forEach(listener => listener(event));
  }
}
