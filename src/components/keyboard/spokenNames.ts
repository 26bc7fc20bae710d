import type { ShiftMode } from '../../engine/session/shift';
import type { Suggestion } from '../../engine/suggestions/types';
import type { LayoutId, Script } from '../../engine/types';
import {
  getCharacterName,
  type KeyboardStrings,
} from '../../keyboard/keyboardAssets';
import type { Key } from '../../keyboard/types';

/** The part of the keyboard's state that function keys show. */
export interface KeyStatus {
  layout: LayoutId;
  mode: Script;
  shift: ShiftMode;
}

export function formatWithWord(template: string, word: string): string {
  return template.replace('{word}', () => word);
}

/** A shift key with a label is the page key of Simple. */
function getShiftName(
  key: Key,
  shift: ShiftMode,
  { keyNames }: KeyboardStrings,
): string {
  if (key.label !== '') {
    return shift === 'off' ? keyNames.firstPage : keyNames.secondPage;
  }
  return {
    off: keyNames.shiftOff,
    once: keyNames.shiftOnce,
    lock: keyNames.shiftLock,
  }[shift];
}

export function getKeyName(
  key: Key,
  status: KeyStatus,
  strings: KeyboardStrings,
): string {
  switch (key.action) {
    case 'text':
    case 'literal':
      return getCharacterName(key, strings);
    case 'shift':
      return getShiftName(key, status.shift, strings);
    case 'enter':
      return strings.enterNames.newline;
    case 'mode':
      return status.mode === 'as'
        ? strings.keyNames.switchToEnglish
        : strings.keyNames.switchToAssamese;
    default:
      return strings.keyNames[key.action];
  }
}

export function getSuggestionName(
  { text, kind, isAutoCorrection }: Suggestion,
  { suggestionNames }: KeyboardStrings,
): string {
  if (kind === 'literal') {
    return formatWithWord(suggestionNames.literal, text);
  }
  return isAutoCorrection
    ? formatWithWord(suggestionNames.autoCorrection, text)
    : text;
}
