import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import type { LabeledAction } from '../components/types';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  action?: LabeledAction;
}

interface ToastControls {
  /** Replaces the visible toast. */
  showToast(toast: Toast): void;
  dismissToast(): void;
  isToastVisible(toast: Toast): boolean;
}

const TOAST_TIMEOUT_MS = 4000;
const ACTION_TOAST_TIMEOUT_MS = 10000;

const ToastControlsContext = createContext<ToastControls | null>(null);
const VisibleToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  // Keeps `controls` stable, so a toast does not render every caller again.
  const toastRef = useRef(toast);
  const controls = useMemo<ToastControls>(() => {
    function replaceToast(newToast: Toast | null): void {
      toastRef.current = newToast;
      setToast(newToast);
    }
    return {
      showToast: replaceToast,
      dismissToast: () => replaceToast(null),
      isToastVisible: candidate => candidate === toastRef.current,
    };
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      controls.dismissToast,
      toast.action ? ACTION_TOAST_TIMEOUT_MS : TOAST_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, controls]);

  return (
    <ToastControlsContext value={controls}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext);
}

export function useVisibleToast(): Toast | null {
  return useContext(VisibleToastContext);
}
