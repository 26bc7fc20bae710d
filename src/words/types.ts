import type { Script } from '../engine/types';

/** Timestamps are ISO 8601 in UTC with milliseconds, so they sort as strings. */
export interface UserWord {
  id: number;
  word: string;
  latin: string | null;
  script: Script;
  useCount: number;
  createdAt: string;
  lastUsedAt: string | null;
}

export interface HiddenWord {
  word: string;
  hiddenAt: string;
}
