import type { HoldAction } from '../../engine/session/holdActions';
import {
  InMemoryEditor,
  type EditorSnapshot,
  type TextRange,
} from '../../engine/session/InMemoryEditor';
import { KeyboardSession } from '../../engine/session/KeyboardSession';
import type { Capitalization, ShiftMode } from '../../engine/session/shift';
import type { LanguageData } from '../../engine/suggestions/LanguageData';
import type { Suggestion } from '../../engine/suggestions/types';
import { APOSTROPHE } from '../../engine/text/characters';
import type { Transliterator } from '../../engine/transliteration/Transliterator';
import type { LayoutId, Script } from '../../engine/types';
import { ListenerSet } from '../../events/ListenerSet';
import type { Key, PageId } from '../../keyboard/types';
import type { Settings } from '../../settings/settings';
import type { WordRepositories } from '../../words/repositories';
import {
  applyHoldAction,
  createSuggester,
  recordWordUse,
  type NoticeId,
} from './wordActions';

const DOUBLE_TAP_TIMEOUT_MS = 300;

export interface HoldMenuState {
  suggestion: Suggestion;
  actions: HoldAction[];
}

export interface KeyboardState {
  editor: EditorSnapshot;
  layout: LayoutId;
  mode: Script;
  shift: ShiftMode;
  page: PageId;
  suggestions: Suggestion[];
  menu: HoldMenuState | null;
  /** The result of the last hold action, which replaces the suggestions. */
  notice: NoticeId | null;
}

/** Routes key presses to a session, and publishes an immutable state after each. */
export class KeyboardController {
  readonly listeners = new ListenerSet();
  private readonly editor = new InMemoryEditor();
  private session: KeyboardSession;
  private state: KeyboardState;
  private capitalization: Capitalization = 'sentences';
  private languageData: LanguageData | null = null;
  private isSuggesterStale = true;
  private page: Exclude<PageId, 'shifted'> = 'letters';
  private hasTypedOnPage = false;
  private lastShiftTime = -Infinity;
  private menu: HoldMenuState | null = null;
  private notice: NoticeId | null = null;

  constructor(
    private readonly transliterator: Transliterator,
    private readonly repositories: WordRepositories,
    private settings: Settings,
    layout: LayoutId,
  ) {
    this.session = this.createSession(layout);
    this.state = this.buildState();
  }

  getState = (): KeyboardState => this.state;

  setLayout(layout: LayoutId): void {
    if (layout !== this.session.layout) {
      this.runCommand(() => {
        this.session = this.createSession(layout);
        this.invalidateSuggester();
        this.openPage('letters');
      });
    }
  }

  setSettings(settings: Settings): void {
    this.settings = settings;
    this.session.setSettings(settings);
    this.publishState();
  }

  setLanguageData(languageData: LanguageData): void {
    this.languageData = languageData;
    this.publishState();
  }

  /** Defers reading the word lists to the next command, so a hidden keyboard costs nothing. */
  invalidateSuggester = (): void => {
    this.isSuggesterStale = true;
  };

  startInput(capitalization: Capitalization): void {
    this.capitalization = capitalization;
    this.runCommand(() => {
      this.session.startInput(capitalization);
      this.openPage('letters');
    });
  }

  setText(text: string, selection: TextRange): void {
    this.runCommand(() => {
      this.editor.setSelection(0, this.editor.getState().text.length);
      this.editor.replaceBeforeCursor(0, text);
      this.editor.setSelection(selection.start, selection.end);
      this.session.commitComposition();
    });
  }

  clearText = (): void => {
    this.setText('', { start: 0, end: 0 });
  };

  pressKey({ action, text }: Pick<Key, 'action' | 'text'>): void {
    if (action !== 'shift') {
      this.lastShiftTime = -Infinity;
    }
    this.hasTypedOnPage ||= text !== '';
    this.runCommand(() => this.dispatchKey(action, text));
  }

  chooseSuggestion(suggestion: Suggestion): void {
    this.runCommand(() => this.session.chooseSuggestion(suggestion));
  }

  openMenu(suggestion: Suggestion): void {
    const actions = this.session.getHoldActions(suggestion);
    this.menu = actions.length > 0 ? { suggestion, actions } : null;
    this.publishState();
  }

  performHoldAction(action: HoldAction): void {
    this.runCommand(() => {
      this.notice = applyHoldAction(this.repositories, action);
      this.invalidateSuggester();
    });
  }

  /** Closes the menu and the notice. */
  dismissOverlays = (): void => {
    this.runCommand(() => {});
  };

  private dispatchKey(action: Key['action'], text: string): void {
    switch (action) {
      case 'text':
        return this.typeText(text);
      case 'literal':
        return this.session.typeLiteral(text);
      case 'shift':
        return this.pressShift();
      case 'backspace':
        return this.session.pressBackspace();
      case 'space':
        return this.typeSpace();
      case 'enter':
        return this.session.pressEnter();
      case 'mode':
        return this.session.toggleMode();
      case 'globe':
        return this.session.commitComposition();
      case 'letters':
      case 'symbols':
      case 'moreSymbols':
        return this.openPage(action);
    }
  }

  /** An apostrophe or a scheme sign is inside a word, so letters come next. */
  private typeText(text: string): void {
    this.session.pressKey(text);
    if (text === APOSTROPHE || this.session.composing !== '') {
      this.openPage('letters');
    }
  }

  private typeSpace(): void {
    this.session.pressSpace();
    if (this.hasTypedOnPage) {
      this.openPage('letters');
    }
  }

  private pressShift(): void {
    const isDoubleTap = Date.now() - this.lastShiftTime < DOUBLE_TAP_TIMEOUT_MS;
    this.lastShiftTime = isDoubleTap ? -Infinity : Date.now();
    if (isDoubleTap) {
      this.session.lockShift();
    } else {
      this.session.pressShift();
    }
  }

  private openPage(page: Exclude<PageId, 'shifted'>): void {
    this.page = page;
    this.hasTypedOnPage = false;
  }

  private createSession(layout: LayoutId): KeyboardSession {
    const session = new KeyboardSession({
      layout,
      transliterator: this.transliterator,
      editor: this.editor,
      settings: this.settings,
      suggester: null,
      onUserWordChosen: word => {
        this.notice = recordWordUse(this.repositories, word);
      },
    });
    session.startInput(this.capitalization);
    return session;
  }

  private runCommand(command: () => void): void {
    this.menu = null;
    this.notice = null;
    command();
    this.publishState();
  }

  private publishState(): void {
    if (this.isSuggesterStale && this.languageData) {
      this.session.setSuggester(
        createSuggester(this.languageData, this.repositories),
      );
      this.isSuggesterStale = false;
    }
    this.state = this.buildState();
    this.listeners.notify();
  }

  private buildState(): KeyboardState {
    const { layout, mode, shift, suggestions } = this.session;
    const isShifted = this.page === 'letters' && shift !== 'off';
    return {
      editor: this.editor.getState(),
      layout,
      mode,
      shift,
      page: isShifted ? 'shifted' : this.page,
      suggestions,
      menu: this.menu,
      notice: this.notice,
    };
  }
}
