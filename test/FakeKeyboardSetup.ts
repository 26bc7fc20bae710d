import { LAYOUT_IDS, type LayoutId } from '../src/engine/types';
import { ListenerSet } from '../src/events/ListenerSet';
import type {
  ActiveKeyboard,
  KeyboardSetupService,
  LayoutStatus,
} from '../src/native/services';

export function createStatuses(
  enabledLayouts: LayoutId[] = [],
  defaultLayout?: LayoutId,
): LayoutStatus[] {
  return LAYOUT_IDS.map(layout => ({
    layout,
    enabled: enabledLayouts.includes(layout),
    isDefault: layout === defaultLayout,
  }));
}

/** Returns scripted statuses, starting with those of a fresh install. */
export class FakeKeyboardSetup implements KeyboardSetupService {
  readonly activeKeyboardListeners = new ListenerSet<ActiveKeyboard>();

  getStatus = jest.fn(async () => createStatuses());
  openKeyboardSettings = jest.fn(async () => {});
  showInputPicker = jest.fn(async () => {});
  subscribeToActiveKeyboard = this.activeKeyboardListeners.subscribe;

  setStatus(enabledLayouts: LayoutId[], defaultLayout?: LayoutId): void {
    this.getStatus.mockResolvedValue(
      createStatuses(enabledLayouts, defaultLayout),
    );
  }
}
