import functionKeys from '../../keyboards/functionKeys.json';
import { convertDigits, createLabel } from '../../src/engine/text/characters';
import type { Script } from '../../src/engine/types';
import type {
  Key,
  KeyAction,
  KeyAppearance,
  LayoutRow,
} from '../../src/keyboard/types';

/** An entry of `keys` in functionKeys.json. */
interface KeyDefinition {
  action?: KeyAction;
  text?: string;
  label?: string;
  assameseLabel?: string;
  appearance?: KeyAppearance;
  /** The `fill` keys of a row share the columns that its other keys leave. */
  width?: number | 'fill';
  alternatives?: string;
  assameseAlternatives?: string;
}

export interface RowContext {
  mode: Script;
  /** The script in which the digit keys type. */
  digitScript: Script;
  columnCount: number;
  /** Long-press tokens by lower-case key text. */
  alternatives: Record<string, string | undefined>;
  hasNumberRow: boolean;
}

const NAMED_KEYS = functionKeys.keys as Record<
  string,
  KeyDefinition | undefined
>;
const LITERAL_PREFIX = 'literal:';

function isDigit(text: string): boolean {
  return /^\d$/.test(text);
}

function parseToken(token: string): KeyDefinition {
  const name = /^\{(.+)\}$/.exec(token)?.[1];
  if (name === undefined) {
    return { text: token.normalize('NFC') };
  }
  if (name.startsWith(LITERAL_PREFIX)) {
    return { action: 'literal', text: name.slice(LITERAL_PREFIX.length) };
  }
  const definition = NAMED_KEYS[name];
  if (definition === undefined) {
    throw new Error(`Key ${token} is not defined in functionKeys.json`);
  }
  return definition;
}

function createKey(definition: KeyDefinition, context: RowContext): Key {
  const { action = 'text', text = '', width = 1 } = definition;
  const modeLabel =
    context.mode === 'as' ? definition.assameseLabel : undefined;
  const label = modeLabel ?? definition.label ?? createLabel(text);
  return {
    action,
    text,
    label:
      action === 'literal' ? label : convertDigits(label, context.digitScript),
    appearance: definition.appearance ?? (text === '' ? 'function' : 'letter'),
    width: width === 'fill' ? 0 : width,
    alternatives: [],
  };
}

function getAlternativeTokens(
  definition: KeyDefinition,
  context: RowContext,
): string[] {
  const { text = '' } = definition;
  if (isDigit(text) && context.mode === 'as') {
    const otherScript = context.digitScript === 'as' ? 'en' : 'as';
    return [`{${LITERAL_PREFIX}${convertDigits(text, otherScript)}}`];
  }
  const modeTokens =
    context.mode === 'as' ? definition.assameseAlternatives : undefined;
  const tokens =
    modeTokens ??
    definition.alternatives ??
    context.alternatives[text.toLowerCase()];
  const isCapital = text !== text.toLowerCase();
  return (tokens?.split(' ') ?? [])
    .filter(token => !(context.hasNumberRow && isDigit(token)))
    .map(token => (isCapital ? token.toUpperCase() : token));
}

/** Parses space-separated tokens: a key's text, `{namedKey}` or `{literal:text}`. */
export function parseRow(row: string, context: RowContext): LayoutRow {
  const keys = row
    .split(' ')
    .map(parseToken)
    .map(definition => ({
      ...createKey(definition, context),
      alternatives: getAlternativeTokens(definition, context).map(token =>
        createKey(parseToken(token), context),
      ),
    }));
  const freeWidth = keys.reduce(
    (width, key) => width - key.width,
    context.columnCount,
  );
  const fillKeyCount = keys.filter(key => key.width === 0).length;
  if (freeWidth < fillKeyCount) {
    throw new Error(
      `Row "${row}" is wider than ${context.columnCount} columns`,
    );
  }
  if (fillKeyCount === 0) {
    return { indent: freeWidth / 2, keys };
  }
  const fillWidth = Number((freeWidth / fillKeyCount).toFixed(2));
  return {
    indent: 0,
    keys: keys.map(key => ({ ...key, width: key.width || fillWidth })),
  };
}
