import functionKeys from '../../keyboards/functionKeys.json';
import keypads from '../../keyboards/keypads.json';
import old from '../../keyboards/old.json';
import phonetic from '../../keyboards/phonetic.json';
import qwerty from '../../keyboards/qwerty.json';
import simple from '../../keyboards/simple.json';
import symbols from '../../keyboards/symbols.json';
import type { LayoutId, Script } from '../../src/engine/types';
import type { KeypadId, LayoutRow, PageQuery } from '../../src/keyboard/types';
import { parseRow, type RowContext } from './parseRow';

interface PageSource {
  rows: string[];
  alternatives: RowContext['alternatives'];
  /** Shown under the digits when a page that already has digits gains a row. */
  extraRow?: string;
}

type LetterSource = Omit<PageSource, 'rows'> & {
  letters: string[];
  shifted: string[];
};

const ASSAMESE_SOURCES: Record<LayoutId, LetterSource> = {
  phonetic: {
    ...qwerty,
    alternatives: { ...qwerty.alternatives, ...phonetic.alternatives },
  },
  simple,
  old,
};
const BOTTOM_ROW_COLUMN_COUNT = 10;
const { numberRow } = functionKeys;

function getPageSource({ layout, mode, page }: PageQuery): PageSource {
  if (page === 'symbols' || page === 'moreSymbols') {
    return { ...symbols, rows: symbols[page] };
  }
  const source = mode === 'as' ? ASSAMESE_SOURCES[layout] : qwerty;
  return { ...source, rows: source[page] };
}

/** Adds a row on tablets, and to the short pages of a tall layout, whose keys would otherwise stretch. */
function getRows(source: PageSource, query: PageQuery): string[] {
  const { rows, extraRow } = source;
  const isShort = rows.length < ASSAMESE_SOURCES[query.layout].letters.length;
  if (!query.isTablet && !isShort) {
    return rows;
  }
  if (rows[0] !== numberRow) {
    return [numberRow, ...rows];
  }
  return extraRow ? [numberRow, extraRow, ...rows.slice(1)] : rows;
}

function parseRows(
  rows: string[],
  context: Omit<RowContext, 'columnCount' | 'hasNumberRow'>,
): LayoutRow[] {
  const tokenCounts = rows.map(row => row.split(' ').length);
  return rows.map((row, index) =>
    parseRow(row, {
      ...context,
      columnCount:
        row === numberRow ? tokenCounts[index] : Math.max(...tokenCounts),
      hasNumberRow: rows.includes(numberRow),
    }),
  );
}

function parseBottomRow(
  row: string,
  mode: Script,
  digitScript: Script,
): LayoutRow {
  return parseRow(row, {
    mode,
    digitScript,
    columnCount: BOTTOM_ROW_COLUMN_COUNT,
    alternatives: {},
    hasNumberRow: false,
  });
}

export function resolvePage(query: PageQuery): LayoutRow[] {
  const { mode, page, variant } = query;
  const digitScript = mode === 'as' ? query.digitScript : 'en';
  const source = getPageSource(query);
  const isLetterPage = page === 'letters' || page === 'shifted';
  const bottomRow =
    functionKeys.bottomRows[variant][isLetterPage ? 'letters' : 'symbols'];
  return [
    ...parseRows(getRows(source, query), {
      mode,
      digitScript,
      alternatives: source.alternatives,
    }),
    parseBottomRow(bottomRow, mode, digitScript),
  ];
}

export function resolveKeypad(keypad: KeypadId): LayoutRow[] {
  return parseRows(keypads[keypad], {
    mode: 'en',
    digitScript: 'en',
    alternatives: keypads.alternatives,
  });
}

/** Returns the keys under the emoji panel. */
export function resolveEmojiPage(mode: Script): LayoutRow[] {
  return [parseBottomRow(functionKeys.emojiRow, mode, mode)];
}
