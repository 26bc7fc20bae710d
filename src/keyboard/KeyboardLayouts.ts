import type {
  Key,
  KeypadId,
  LayoutRow,
  PackedKey,
  PackedLayouts,
  PageQuery,
} from './types';

export function getPageName(query: PageQuery): string {
  const { layout, mode, page, variant, digitScript, isTablet } = query;
  return [
    layout,
    mode,
    page,
    variant,
    digitScript,
    isTablet ? 'tablet' : 'phone',
  ].join('/');
}

export function unpackKey(key: PackedKey): Key {
  return {
    action: key.action ?? 'text',
    text: key.text ?? '',
    label: key.label ?? key.text ?? '',
    appearance: key.appearance ?? 'letter',
    width: key.width ?? 1,
    alternatives: key.alternatives?.map(unpackKey) ?? [],
  };
}

/** Looks up pages that the asset build has already resolved. */
export class KeyboardLayouts {
  private readonly rows: LayoutRow[];
  private readonly pages: PackedLayouts['pages'];

  constructor(packed: PackedLayouts) {
    const keys = packed.keys.map(unpackKey);
    this.rows = packed.rows.map(row => ({
      indent: row.indent,
      keys: row.keyIndexes.map(index => keys[index]),
    }));
    this.pages = packed.pages;
  }

  getPage(query: PageQuery): LayoutRow[] {
    return this.getRows(getPageName(query));
  }

  getKeypad(keypad: KeypadId): LayoutRow[] {
    return this.getRows(keypad);
  }

  private getRows(pageName: string): LayoutRow[] {
    return this.pages[pageName].map(index => this.rows[index]);
  }
}
