import type { ZodType } from 'zod';
import type { SharedStore } from '../native/services';

export interface ListSnapshot<T> {
  items: readonly T[];
  /** The read failed or the value is corrupt. `items` is then empty. */
  isUnreadable: boolean;
}

const UNREADABLE_SNAPSHOT = { items: [], isUnreadable: true };
/** Writes block the JavaScript thread, so endless conflicts must end in an error. */
const MAX_WRITE_ATTEMPT_COUNT = 100;

/** A JSON array under one key, which both the app and the keyboard write. */
export class StoredList<T> {
  private cachedRawValue: string | null = null;
  private cachedSnapshot: ListSnapshot<T> = { items: [], isUnreadable: false };

  constructor(
    private readonly store: SharedStore,
    private readonly key: string,
    private readonly schema: ZodType<T[]>,
  ) {}

  /** Returns the same object while the stored value is unchanged. */
  readItems(): ListSnapshot<T> {
    try {
      return this.getSnapshot(this.store.getString(this.key));
    } catch {
      return UNREADABLE_SNAPSHOT;
    }
  }

  /**
   * Applies `transform` to a fresh read and stores the result, again if another
   * writer came first. Writes nothing when the items are unchanged, so a corrupt
   * value stays until an item is added. Returns the previous items.
   */
  updateItems(transform: (items: readonly T[]) => readonly T[]): readonly T[] {
    for (let attempt = 0; attempt < MAX_WRITE_ATTEMPT_COUNT; attempt++) {
      const rawValue = this.store.getString(this.key);
      const current = this.getSnapshot(rawValue);
      const items = transform(current.items);
      if (hasSameItems(items, current.items)) {
        return current.items;
      }
      if (current.isUnreadable && rawValue !== null) {
        this.saveRecoveryCopy(rawValue);
      }
      this.cachedRawValue = JSON.stringify(items);
      this.cachedSnapshot = { items, isUnreadable: false };
      if (this.store.compareAndSet(this.key, rawValue, this.cachedRawValue)) {
        return current.items;
      }
    }
    throw new Error(
      `compareAndSet failed ${MAX_WRITE_ATTEMPT_COUNT} times for key "${this.key}".`,
    );
  }

  private getSnapshot(rawValue: string | null): ListSnapshot<T> {
    if (rawValue !== this.cachedRawValue) {
      this.cachedRawValue = rawValue;
      this.cachedSnapshot = this.parseItems(rawValue ?? '[]');
    }
    return this.cachedSnapshot;
  }

  private parseItems(rawValue: string): ListSnapshot<T> {
    try {
      const items = this.schema.parse(JSON.parse(rawValue));
      return { items, isUnreadable: false };
    } catch {
      return UNREADABLE_SNAPSHOT;
    }
  }

  /** Uses the first free recovery key, so that an earlier copy survives. */
  private saveRecoveryCopy(rawValue: string): void {
    for (let copyNumber = 1; ; copyNumber++) {
      const recoveryKey = `${this.key}.recovery.${copyNumber}`;
      if (
        this.store.compareAndSet(recoveryKey, null, rawValue) ||
        this.store.getString(recoveryKey) === rawValue
      ) {
        return;
      }
    }
  }
}

function hasSameItems<T>(first: readonly T[], second: readonly T[]): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => item === second[index])
  );
}
