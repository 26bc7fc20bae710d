import assamese from '../../keyboards/strings/as.json';
import english from '../../keyboards/strings/en.json';
import type { Script } from '../../src/engine/types';
import type { KeyboardStrings } from '../../src/keyboard/keyboardAssets';
import { createLabel } from '../../src/engine/text/characters';

const CAPITALS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** The parameter type makes a missing translation a type error. */
function resolveStrings(source: typeof english): KeyboardStrings {
  const { capitalName, characterNames, ...strings } = source;
  return {
    ...strings,
    characterNames: Object.fromEntries([
      ...Object.entries(characterNames).map(([text, name]) => [
        createLabel(text),
        name,
      ]),
      ...[...CAPITALS].map(letter => [
        letter,
        capitalName.replace('{letter}', letter),
      ]),
    ]),
  };
}

export function buildStrings(): Record<Script, KeyboardStrings> {
  return { en: resolveStrings(english), as: resolveStrings(assamese) };
}
