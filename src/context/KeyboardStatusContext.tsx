import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { LAYOUT_IDS, type LayoutId } from '../engine/types';
import type { ActiveKeyboard, LayoutStatus } from '../native/services';
import { subscribeToSoftKeyboard } from '../native/softKeyboard';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

/** Android can report the old default for a moment after its picker closes. */
export const STATUS_RECHECK_DELAY_MS = 500;

const NOT_SET_UP: LayoutStatus[] = LAYOUT_IDS.map(layout => ({
  layout,
  enabled: false,
  isDefault: false,
}));

interface StatusResult {
  /** Null until the system has answered once. */
  statuses: LayoutStatus[] | null;
  /** When true, `statuses` reports every layout as not set up. */
  hasFailed: boolean;
}

interface KeyboardStatus extends StatusResult {
  defaultLayout: LayoutId | null;
  /** The last layout and mode that a Kopou keyboard reported. */
  activeKeyboard: ActiveKeyboard | null;
  refreshStatus(): void;
}

const KeyboardStatusContext = createContext<KeyboardStatus | null>(null);

function useStatusResult(): [StatusResult, () => void] {
  const { keyboardSetup } = useServices();
  const [result, setResult] = useState<StatusResult>({
    statuses: null,
    hasFailed: false,
  });
  const latestRequestId = useRef(0);
  const refreshStatus = useCallback(async () => {
    const requestId = ++latestRequestId.current;
    const statuses = await keyboardSetup.getStatus().catch(() => null);
    if (requestId === latestRequestId.current) {
      setResult({ statuses: statuses ?? NOT_SET_UP, hasFailed: !statuses });
    }
  }, [keyboardSetup]);
  return [result, refreshStatus];
}

export function KeyboardStatusProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { keyboardSetup, system } = useServices();
  const [result, refreshStatus] = useStatusResult();
  const [activeKeyboard, setActiveKeyboard] = useState<ActiveKeyboard | null>(
    null,
  );

  useEffect(() => {
    let recheckTimer: ReturnType<typeof setTimeout> | undefined;
    refreshStatus();
    const unsubscribe = system.subscribeToFocus(() => {
      refreshStatus();
      clearTimeout(recheckTimer);
      recheckTimer = setTimeout(refreshStatus, STATUS_RECHECK_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(recheckTimer);
    };
  }, [system, refreshStatus]);

  // The globe key changes the default keyboard while the app keeps its focus.
  useEffect(() => subscribeToSoftKeyboard(refreshStatus), [refreshStatus]);
  useEffect(
    () =>
      keyboardSetup.subscribeToActiveKeyboard(keyboard => {
        setActiveKeyboard(keyboard);
        refreshStatus();
      }),
    [keyboardSetup, refreshStatus],
  );

  const status = useMemo<KeyboardStatus>(
    () => ({
      ...result,
      defaultLayout:
        result.statuses?.find(({ isDefault }) => isDefault)?.layout ?? null,
      activeKeyboard,
      refreshStatus,
    }),
    [result, activeKeyboard, refreshStatus],
  );
  return (
    <KeyboardStatusContext value={status}>{children}</KeyboardStatusContext>
  );
}

export function useKeyboardStatus(): KeyboardStatus {
  return useRequiredContext(KeyboardStatusContext);
}
