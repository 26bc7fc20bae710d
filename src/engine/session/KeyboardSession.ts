import type { Settings } from '../../settings/settings';
import type { Suggester, Suggestion } from '../suggestions/types';
import { isConsonant, isLatinLetter } from '../text/characters';
import type { Transliterator } from '../transliteration/Transliterator';
import type { LayoutId, Script } from '../types';
import { Composer } from './Composer';
import { buildHoldActions, type HoldAction } from './holdActions';
import { convertKey } from './keyOutput';
import { shouldCapitalize, type Capitalization, type ShiftMode } from './shift';
import { EMPTY_STRIP, buildStrip, type Strip } from './strip';
import type { TextEditor } from './TextEditor';

export interface KeyboardSessionOptions {
  layout: LayoutId;
  transliterator: Transliterator;
  editor: TextEditor;
  settings: Settings;
  /** Null until the dictionary has loaded. */
  suggester: Suggester | null;
  onUserWordChosen?: (word: string) => void;
}

/**
 * The typing state of one keyboard: mode, shift, buffer and strip. Read its
 * properties again after each call.
 */
export class KeyboardSession {
  readonly layout: LayoutId;
  private readonly editor: TextEditor;
  private readonly composer: Composer;
  private readonly onUserWordChosen?: (word: string) => void;
  private settings: Settings;
  private suggester: Suggester | null;
  private capitalization: Capitalization = 'none';
  private toggledMode: Script | null = null;
  /** Null while auto-capitalization decides. */
  private manualShift: ShiftMode | null = null;
  private cachedStrip: Strip | null = null;

  constructor(options: KeyboardSessionOptions) {
    this.layout = options.layout;
    this.editor = options.editor;
    this.composer = new Composer(options.editor, options.transliterator);
    this.onUserWordChosen = options.onUserWordChosen;
    this.settings = options.settings;
    this.suggester = options.suggester;
  }

  get mode(): Script {
    return this.toggledMode ?? this.settings.defaultMode;
  }

  get shift(): ShiftMode {
    return this.manualShift ?? (this.needsAutoCapital() ? 'once' : 'off');
  }

  /** The Latin buffer. */
  get composing(): string {
    return this.composer.composition?.buffer ?? '';
  }

  get suggestions(): Suggestion[] {
    return this.getStrip().suggestions;
  }

  setSettings(settings: Settings): void {
    if (settings !== this.settings) {
      this.settings = settings;
      this.refreshSuggestions();
    }
  }

  setSuggester(suggester: Suggester | null): void {
    this.suggester = suggester;
    this.refreshSuggestions();
  }

  /** For a field that gains the focus. Commits, and returns to the default mode. */
  startInput(capitalization: Capitalization = 'none'): void {
    this.capitalization = capitalization;
    this.toggledMode = null;
    this.manualShift = null;
    this.commitComposition();
  }

  /** For globe and hiding the keyboard, and after the user or the app moves the cursor or changes the text. */
  commitComposition(): void {
    this.runEdit(() => this.composer.commitPreview());
  }

  /** Returns the text that `pressKey` types for `key` in the current mode and shift state. */
  getKeyOutput(key: string): string {
    return this.shift !== 'off' && key.length === 1 && isLatinLetter(key)
      ? key.toUpperCase()
      : convertKey(key, this.mode, this.settings.digitScript);
  }

  /** Types a character key. "." is the full-stop key, and "0" to "9" are the digit keys. */
  pressKey(key: string): void {
    this.typeLiteral(this.getKeyOutput(key));
  }

  /** Types `text` with no conversion of letter case, digits or the full stop, as for a popup cell. */
  typeLiteral(text: string): void {
    const isPhonetic = this.mode === 'as' && this.layout === 'phonetic';
    const isBaseConsonant = text.length === 1 && isConsonant(text);
    this.runEdit(() => {
      if (isPhonetic && this.composer.acceptsInBuffer(text)) {
        this.composer.appendToBuffer(text);
      } else if (this.settings.suggestions && isBaseConsonant) {
        this.composer.composeConsonant(text);
      } else {
        this.composer.insertAtCursor(text);
      }
    });
  }

  pressSpace(): void {
    const correction =
      this.settings.autoCorrectAs &&
      this.suggestions.find(suggestion => suggestion.isAutoCorrection);
    this.runEdit(() => {
      if (correction) {
        this.composer.applyAutoCorrection(correction.text);
      } else {
        this.composer.insertAtCursor(' ');
      }
    });
  }

  pressBackspace(): void {
    this.runEdit(() => this.composer.deleteBeforeCursor());
  }

  pressEnter(): void {
    this.runEdit(() => this.composer.insertAtCursor('\n'));
  }

  pressShift(): void {
    this.manualShift = this.shift === 'off' ? 'once' : 'off';
  }

  /** For the second tap of a double tap. */
  lockShift(): void {
    this.manualShift = 'lock';
  }

  toggleMode(): void {
    this.runEdit(() => this.composer.commitForModeChange());
    this.toggledMode = this.mode === 'as' ? 'en' : 'as';
    this.manualShift = 'off';
  }

  /** Ignores a `suggestion` that has left the strip since it was drawn. */
  chooseSuggestion({ text, kind }: Suggestion): void {
    const { suggestions, replacedLength } = this.getStrip();
    if (
      !suggestions.some(shown => shown.text === text && shown.kind === kind)
    ) {
      return;
    }
    this.runEdit(() => {
      this.composer.replaceText(replacedLength, text);
      if (kind !== 'conjunct') {
        this.composer.insertAutoSpace();
      }
    });
    if (kind === 'user') {
      this.onUserWordChosen?.(text);
    }
  }

  getHoldActions(suggestion: Suggestion): HoldAction[] {
    return buildHoldActions(suggestion, this.composer.composition);
  }

  /** Makes the next read of `suggestions` ask the suggester again. */
  refreshSuggestions(): void {
    this.cachedStrip = null;
  }

  private runEdit(edit: () => void): void {
    edit();
    this.releaseShift();
    this.refreshSuggestions();
  }

  private releaseShift(): void {
    if (this.manualShift !== 'lock') {
      this.manualShift = null;
    }
  }

  private needsAutoCapital(): boolean {
    return (
      this.mode === 'en' &&
      this.settings.autoCapEn &&
      shouldCapitalize(this.editor.getTextBeforeCursor(), this.capitalization)
    );
  }

  private getStrip(): Strip {
    this.cachedStrip ??= this.computeStrip();
    return this.cachedStrip;
  }

  private computeStrip(): Strip {
    if (!this.settings.suggestions || this.editor.hasSelection()) {
      return EMPTY_STRIP;
    }
    const context = {
      layout: this.layout,
      mode: this.mode,
      composition: this.composer.composition,
      textBeforeCursor: this.editor.getTextBeforeCursor(),
      textAfterCursor: this.editor.getTextAfterCursor(),
      autoCorrect: this.settings.autoCorrectAs,
    };
    return buildStrip(context, this.suggester);
  }
}
