import type { WordLists, WordRecord } from '../words/types';

// Hermes has TextEncoder, but React Native's type declarations omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export const BACKUP_FORMAT = 'as-kbd-words';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTE_COUNT = 2 * 1024 * 1024;

interface BackupFile {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  exportedAt: string;
  words: WordRecord[];
  hidden: string[];
}

/** Indentation would take a full word list past `MAX_BACKUP_BYTE_COUNT`. */
export function serializeBackup(lists: WordLists, exportDate: Date): string {
  const file: BackupFile = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: exportDate.toISOString(),
    words: lists.words.map(({ id: _id, ...record }) => record),
    hidden: lists.hidden.map(({ word }) => word),
  };
  return JSON.stringify(file);
}

export function exceedsSizeLimit(text: string): boolean {
  return new TextEncoder().encode(text).length > MAX_BACKUP_BYTE_COUNT;
}

/** Uses the local date, which is the one that the screen shows. */
export function getBackupFileName(exportDate: Date): string {
  const localDate = [
    exportDate.getFullYear(),
    exportDate.getMonth() + 1,
    exportDate.getDate(),
  ]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  return `kopou-words-${localDate}.json`;
}
