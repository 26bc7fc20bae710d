import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { setupStrings } from '../localization/strings/setup';
import { useStrings } from './useStrings';

interface SystemDialogs {
  openKeyboardSettings(): void;
  showInputPicker(): void;
}

/** Opens Android's keyboard screens, and shows a toast when one cannot open. */
export function useSystemDialogs(): SystemDialogs {
  const { keyboardSetup } = useServices();
  const { showToast } = useToast();
  const strings = useStrings(setupStrings);
  return useMemo(() => {
    const reportFailure = (): void =>
      showToast({ message: strings.openFailed });
    return {
      openKeyboardSettings: () =>
        keyboardSetup.openKeyboardSettings().catch(reportFailure),
      showInputPicker: () =>
        keyboardSetup.showInputPicker().catch(reportFailure),
    };
  }, [keyboardSetup, showToast, strings]);
}
