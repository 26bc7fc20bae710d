import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { commonStrings } from '../localization/strings/common';
import type { Settings } from '../settings/settings';
import { SettingsRepository } from '../settings/SettingsRepository';
import { useStrings } from './useStrings';

/** Returns a function that stores `changes`, or shows a toast if the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { store } = useServices();
  const { showToast } = useToast();
  const strings = useStrings(commonStrings);
  return useCallback(
    changes => {
      try {
        new SettingsRepository(store).updateSettings(changes);
      } catch {
        showToast({ message: strings.saveFailed });
      }
    },
    [store, showToast, strings],
  );
}
