import { createLabel } from '../../engine/text/characters';
import { normalizeText } from '../../engine/text/normalization';
import type {
  PhoneticRule,
  Transliterator,
} from '../../engine/transliteration/Transliterator';
import exampleSpellings from './exampleSpellings.json';

/** An example's Latin spelling, by the first spelling of its row. */
const EXAMPLE_SPELLINGS: Record<string, string | undefined> = exampleSpellings;

export interface CheatSheetRow {
  kind: PhoneticRule['kind'];
  spellings: string[];
  /** The letter and its sign form. Empty for the syllable break. */
  outputs: string[];
  exampleSpelling: string;
  exampleWord: string;
}

/** Rules with the same output share a row, and so do the ten digits. */
function groupRules(rules: readonly PhoneticRule[]): PhoneticRule[][] {
  const groups = new Map<string, PhoneticRule[]>();
  for (const rule of rules) {
    const groupKey = /\d/.test(rule.latin) ? 'digits' : rule.output;
    groups.set(groupKey, [...(groups.get(groupKey) ?? []), rule]);
  }
  return [...groups.values()];
}

function listOutputs(rules: PhoneticRule[]): string[] {
  const outputs = rules.flatMap(rule => [rule.output, rule.signOutput ?? '']);
  return [...new Set(outputs)].filter(output => output !== '').map(createLabel);
}

export function buildCheatSheet(
  transliterator: Transliterator,
): CheatSheetRow[] {
  return groupRules(transliterator.rules).map(rules => {
    const { kind, latin } = rules[0];
    const exampleSpelling = EXAMPLE_SPELLINGS[latin] ?? '';
    return {
      kind,
      spellings: rules.map(rule => rule.latin),
      outputs: listOutputs(rules),
      exampleSpelling,
      exampleWord: transliterator.transliterate(exampleSpelling),
    };
  });
}

/**
 * Returns the rows whose spelling or letter matches `query` in any letter case.
 * When there are none, returns the rows whose example matches.
 */
export function searchCheatSheet(
  rows: CheatSheetRow[],
  query: string,
): CheatSheetRow[] {
  const searchText = normalizeText(query.trim()).toLowerCase();
  const containsQuery = (text: string): boolean =>
    text.toLowerCase().includes(searchText);
  const letterMatches = rows.filter(row =>
    [...row.spellings, ...row.outputs].some(containsQuery),
  );
  return letterMatches.length > 0
    ? letterMatches
    : rows.filter(row =>
        [row.exampleSpelling, row.exampleWord].some(containsQuery),
      );
}
