import type { AssetReader, LayoutId, Script } from '../engine/types';

export type Unsubscribe = () => void;

export interface LayoutStatus {
  layout: LayoutId;
  enabled: boolean;
  isDefault: boolean;
}

export interface ActiveKeyboard {
  layout: LayoutId;
  mode: Script;
}

export interface KeyboardSetupService {
  getStatus(): Promise<LayoutStatus[]>;
  openKeyboardSettings(): Promise<void>;
  showInputPicker(): Promise<void>;
  /** Fires when a Kopou keyboard opens on a field and when its mode changes. */
  subscribeToActiveKeyboard(
    listener: (keyboard: ActiveKeyboard) => void,
  ): Unsubscribe;
}

/** The store that the app and the keyboard share. A failed write throws. */
export interface SharedStore {
  getString(key: string): string | null;
  /** For keys that only the app writes. */
  setString(key: string, value: string): void;
  /** Writes `newValue` only if `key` still holds `expectedValue`. */
  compareAndSet(
    key: string,
    expectedValue: string | null,
    newValue: string,
  ): boolean;
  /** Fires after each write by the app or the keyboard. */
  subscribe(listener: (key: string) => void): Unsubscribe;
}

export type FileTransferResult = 'completed' | 'cancelled';

export type PickedFile =
  | { status: 'picked'; text: string }
  | { status: 'cancelled' }
  | { status: 'tooLarge' }
  | { status: 'notText' };

/** Each method rejects when the file cannot be written or read. */
export interface BackupFileService {
  shareFile(fileName: string, text: string): Promise<FileTransferResult>;
  saveFile(fileName: string, text: string): Promise<FileTransferResult>;
  /** A file larger than `maxByteCount` is not read. */
  pickFile(maxByteCount: number): Promise<PickedFile>;
}

export interface SystemService {
  getAppVersion(): string;
  /** ISO 639-1 codes of the phone's languages, most preferred first. */
  getLanguageCodes(): string[];
  /** Fires when the app returns to the foreground or a system dialog closes. */
  subscribeToFocus(listener: () => void): Unsubscribe;
}

export interface AppServices {
  keyboardSetup: KeyboardSetupService;
  store: SharedStore;
  assets: AssetReader;
  backupFiles: BackupFileService;
  system: SystemService;
}
