import { LAYOUT_IDS, type LayoutId } from '../src/engine/types';
import type {
  ActiveKeyboard,
  KeyboardSetupService,
  LayoutStatus,
  Unsubscribe,
} from '../src/native/services';
import { ListenerSet } from '../src/events/ListenerSet';

const STORAGE_KEY = 'simulatedKeyboardSetup';

interface SetupState {
  enabledLayouts: LayoutId[];
  /** Null while the computer's own keyboard is the default. */
  defaultLayout: LayoutId | null;
  openDialog?: 'settings' | 'picker';
}

/** Stands in for Android's InputMethodManager. Its state survives a reload. */
export class SimulatedKeyboardSetup implements KeyboardSetupService {
  readonly stateListeners = new ListenerSet();
  readonly focusListeners = new ListenerSet();
  readonly activeKeyboardListeners = new ListenerSet<ActiveKeyboard>();

  private state: SetupState = {
    enabledLayouts: [],
    defaultLayout: null,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  };

  getState = (): SetupState => this.state;

  async getStatus(): Promise<LayoutStatus[]> {
    return LAYOUT_IDS.map(layout => ({
      layout,
      enabled: this.state.enabledLayouts.includes(layout),
      isDefault: this.state.defaultLayout === layout,
    }));
  }

  async openKeyboardSettings(): Promise<void> {
    this.updateState({ openDialog: 'settings' });
  }

  async showInputPicker(): Promise<void> {
    this.updateState({ openDialog: 'picker' });
  }

  subscribeToActiveKeyboard(
    listener: (keyboard: ActiveKeyboard) => void,
  ): Unsubscribe {
    return this.activeKeyboardListeners.subscribe(listener);
  }

  setLayoutEnabled(layout: LayoutId, isEnabled: boolean): void {
    const { enabledLayouts, defaultLayout } = this.state;
    this.updateState({
      enabledLayouts: LAYOUT_IDS.filter(id =>
        id === layout ? isEnabled : enabledLayouts.includes(id),
      ),
      defaultLayout:
        !isEnabled && defaultLayout === layout ? null : defaultLayout,
    });
  }

  setDefaultLayout(defaultLayout: LayoutId | null): void {
    this.updateState({ defaultLayout });
  }

  /** The globe key. After the last enabled layout, it opens the picker. */
  switchToNextLayout = (): void => {
    const { enabledLayouts, defaultLayout } = this.state;
    const index = enabledLayouts.findIndex(layout => layout === defaultLayout);
    const nextLayout = enabledLayouts.at(index + 1);
    this.updateState(
      nextLayout ? { defaultLayout: nextLayout } : { openDialog: 'picker' },
    );
  };

  closeDialog(): void {
    this.updateState({ openDialog: undefined });
    this.focusListeners.notify();
  }

  private updateState(changes: Partial<SetupState>): void {
    this.state = { ...this.state, ...changes };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(this.state));
    this.stateListeners.notify();
  }
}
