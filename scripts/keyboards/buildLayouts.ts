import { LAYOUT_IDS } from '../../src/engine/types';
import { getPageName, unpackKey } from '../../src/keyboard/KeyboardLayouts';
import {
  KEYPAD_IDS,
  PAGE_IDS,
  PAGE_VARIANTS,
  type Key,
  type LayoutRow,
  type PackedKey,
  type PackedLayouts,
  type PageQuery,
} from '../../src/keyboard/types';
import { resolveEmojiPage, resolveKeypad, resolvePage } from './resolvePage';

const SCRIPTS = ['as', 'en'] as const;

/** Stores each distinct value once. */
class InternTable<Value> {
  readonly values: Value[] = [];
  private readonly indexes = new Map<string, number>();

  getIndex(value: Value): number {
    const json = JSON.stringify(value);
    const index = this.indexes.get(json) ?? this.values.push(value) - 1;
    this.indexes.set(json, index);
    return index;
  }
}

export function listPageQueries(): PageQuery[] {
  return LAYOUT_IDS.map(layout => ({ layout }))
    .flatMap(query => SCRIPTS.map(mode => ({ ...query, mode })))
    .flatMap(query => PAGE_IDS.map(page => ({ ...query, page })))
    .flatMap(query => PAGE_VARIANTS.map(variant => ({ ...query, variant })))
    .flatMap(query => SCRIPTS.map(digitScript => ({ ...query, digitScript })))
    .flatMap(query => [false, true].map(isTablet => ({ ...query, isTablet })));
}

function omitDefault<Value>(
  value: Value,
  defaultValue: Value,
): Value | undefined {
  return value === defaultValue ? undefined : value;
}

function packKey(key: Key): PackedKey {
  const defaults = unpackKey({});
  return {
    action: omitDefault(key.action, defaults.action),
    text: omitDefault(key.text, defaults.text),
    label: omitDefault(key.label, key.text),
    appearance: omitDefault(key.appearance, defaults.appearance),
    width: omitDefault(key.width, defaults.width),
    alternatives:
      key.alternatives.length > 0 ? key.alternatives.map(packKey) : undefined,
  };
}

export function buildLayouts(): PackedLayouts {
  const keys = new InternTable<PackedKey>();
  const rows = new InternTable<PackedLayouts['rows'][number]>();
  const pages: PackedLayouts['pages'] = {};

  function addPage(pageName: string, pageRows: LayoutRow[]): void {
    pages[pageName] = pageRows.map(row =>
      rows.getIndex({
        indent: row.indent,
        keyIndexes: row.keys.map(key => keys.getIndex(packKey(key))),
      }),
    );
  }

  listPageQueries().forEach(query =>
    addPage(getPageName(query), resolvePage(query)),
  );
  KEYPAD_IDS.forEach(keypad => addPage(keypad, resolveKeypad(keypad)));
  SCRIPTS.forEach(mode => addPage(`emoji/${mode}`, resolveEmojiPage(mode)));
  return { keys: keys.values, rows: rows.values, pages };
}
