import type { LayoutId, Script } from '../engine/types';

/**
 * `text` passes through the typing rules, so `.` can become । and `1` can
 * become ১. `literal` is inserted unchanged. `letters`, `symbols`,
 * `moreSymbols` and `emoji` open that page.
 */
export type KeyAction =
  | 'text'
  | 'literal'
  | 'shift'
  | 'backspace'
  | 'space'
  | 'enter'
  | 'mode'
  | 'globe'
  | 'letters'
  | 'symbols'
  | 'moreSymbols'
  | 'emoji';

export type KeyAppearance = 'letter' | 'function' | 'accent';

export interface Key {
  action: KeyAction;
  /** The output of a `text` or `literal` key; otherwise empty. */
  text: string;
  /** Empty when the key shows an icon, the mode or the layout name. */
  label: string;
  appearance: KeyAppearance;
  /** A flex weight within the row. */
  width: number;
  /** The long-press popup. The first one's label is the corner hint. */
  alternatives: Key[];
}

export interface LayoutRow {
  /** The flex weight of the empty space at each end. */
  indent: number;
  keys: Key[];
}

/** `shifted` replaces `letters` while shift is on; it is page 2 of Simple. */
export const PAGE_IDS = [
  'letters',
  'shifted',
  'symbols',
  'moreSymbols',
] as const;
export type PageId = (typeof PAGE_IDS)[number];

/** Selects the bottom row. `inApp` is `text` without the emoji keys. */
export const PAGE_VARIANTS = ['text', 'email', 'uri', 'inApp'] as const;
type PageVariant = (typeof PAGE_VARIANTS)[number];

export const KEYPAD_IDS = ['number', 'phone', 'date'] as const;
export type KeypadId = (typeof KEYPAD_IDS)[number];

export interface PageQuery {
  layout: LayoutId;
  mode: Script;
  page: PageId;
  variant: PageVariant;
  digitScript: Script;
  isTablet: boolean;
}

/** A key without the fields that hold their default. */
export type PackedKey = Partial<Omit<Key, 'alternatives'>> & {
  alternatives?: PackedKey[];
};

/** keyboardLayouts.json. Each distinct key and row is stored once. */
export interface PackedLayouts {
  keys: PackedKey[];
  rows: { indent: number; keyIndexes: number[] }[];
  /** Row indexes by page name. */
  pages: Record<string, number[]>;
}
