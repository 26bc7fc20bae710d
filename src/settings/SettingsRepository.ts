import type { SharedStore, Unsubscribe } from '../native/services';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings';

const SETTINGS_KEY = 'settings';

export class SettingsRepository {
  constructor(private readonly store: SharedStore) {}

  /** An unreadable value gives the defaults and stays untouched. */
  readSettings(): Settings {
    try {
      const json = this.store.getString(SETTINGS_KEY) ?? '{}';
      return settingsSchema.parse(JSON.parse(json));
    } catch {
      return DEFAULT_SETTINGS;
    }
  }

  /** Applies `changes` to a fresh read. Throws when the write fails. */
  updateSettings(changes: Partial<Settings>): void {
    const settings = { ...this.readSettings(), ...changes };
    this.store.setString(SETTINGS_KEY, JSON.stringify(settings));
  }

  subscribe(listener: (settings: Settings) => void): Unsubscribe {
    return this.store.subscribe(key => {
      if (key === SETTINGS_KEY) {
        listener(this.readSettings());
      }
    });
  }
}
