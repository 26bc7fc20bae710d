import { validateLatin, validateWord } from '../../words/validation';
import type { Suggestion } from '../suggestions/types';
import { detectScript } from '../text/normalization';
import type { Script } from '../types';
import type { Composition } from './Composer';

export type HoldActionKind = 'save' | 'hide' | 'delete';

/** An entry of the menu that holding a suggestion opens. */
export interface HoldAction {
  kind: HoldActionKind;
  word: string;
  script: Script;
  /** The spelling to save with `word`. */
  latin: string | null;
}

export function buildHoldActions(
  suggestion: Suggestion,
  composition: Composition | null,
): HoldAction[] {
  const word = suggestion.text;
  const script = detectScript(word);
  const hideAction: HoldAction = { kind: 'hide', word, script, latin: null };
  switch (suggestion.kind) {
    case 'conjunct':
      return [];
    case 'user':
      return [{ kind: 'delete', word, script, latin: null }];
    // The buffer can be a prefix or a misspelling of a listed word, so it is not saved as its spelling.
    case 'builtIn':
    case 'correction':
      return [...buildSaveActions(word, script, null), hideAction];
    case 'generated':
      return [
        ...buildSaveActions(word, script, composition?.buffer ?? null),
        hideAction,
      ];
    case 'literal':
      return [
        ...buildSaveActions(composition?.preview ?? '', 'as', word),
        ...buildSaveActions(word, 'en', null),
      ];
  }
}

/** Returns no action for an invalid `word`, and omits an invalid `latin`. */
function buildSaveActions(
  word: string,
  script: Script,
  latin: string | null,
): HoldAction[] {
  if (validateWord(word, script) !== null) {
    return [];
  }
  const isLatinValid = latin !== null && validateLatin(latin) === null;
  return [{ kind: 'save', word, script, latin: isLatinValid ? latin : null }];
}
