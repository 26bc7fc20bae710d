import {
  createContext,
  useCallback,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { selectLanguage, type AppLanguage } from '../localization/language';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';

const LanguageContext = createContext<AppLanguage | null>(null);

export function LanguageProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { system } = useServices();
  const subscribeToFocus = useCallback(
    (listener: () => void) => system.subscribeToFocus(listener),
    [system],
  );
  const systemLanguage = useSyncExternalStore(subscribeToFocus, () =>
    selectLanguage(system.getLanguageCodes()),
  );
  const { language } = useSettings();
  return (
    <LanguageContext value={language === 'system' ? systemLanguage : language}>
      {children}
    </LanguageContext>
  );
}

export function useLanguage(): AppLanguage {
  return useRequiredContext(LanguageContext);
}
