import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { normalizeText } from '../../src/engine/text/normalization';
import { PROJECT_DIRECTORY } from '../assets/generatedAssets';
import type { Counts } from './counts';

const DICTIONARY_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dict');

/** Skips blank lines and `#` comments. */
export function parseTable(text: string): string[][] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '' && !line.startsWith('#'))
    .map(line => line.split('\t'));
}

/** `fileName` is relative to dict/. */
export function readTable(fileName: string): string[][] {
  return parseTable(
    readFileSync(path.join(DICTIONARY_DIRECTORY, fileName), 'utf8'),
  );
}

export function readNormalizedTable(fileName: string): string[][] {
  return readTable(fileName).map(row => row.map(normalizeText));
}

export function writeTable(
  fileName: string,
  rows: readonly (string | number)[][],
): void {
  writeFileSync(
    path.join(DICTIONARY_DIRECTORY, fileName),
    rows.map(row => `${row.join('\t')}\n`).join(''),
  );
}

/** Reads a file of words separated by spaces or line breaks. */
export function readWordSet(fileName: string): Set<string> {
  return new Set(
    readNormalizedTable(fileName).flatMap(([words]) => words.split(' ')),
  );
}

/**
 * Expands rows of `frequency`, `words` and optional `endings`. A row with
 * endings yields each word with each ending; `-` is the empty ending.
 */
export function expandVocabulary(rows: readonly string[][]): Counts {
  const vocabulary: Counts = new Map();
  for (const [frequency, stems, endings = '-'] of rows) {
    if (!/^[1-9]\d*$/.test(frequency) || !stems) {
      throw new Error(
        `Expected a positive frequency, a tab and words in the row starting with "${frequency}"`,
      );
    }
    for (const stem of stems.split(' ')) {
      for (const ending of endings.split(' ')) {
        const word = normalizeText(ending === '-' ? stem : stem + ending);
        vocabulary.set(
          word,
          Math.max(vocabulary.get(word) ?? 0, Number(frequency)),
        );
      }
    }
  }
  return vocabulary;
}
