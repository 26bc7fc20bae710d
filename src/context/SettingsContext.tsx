import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { Settings } from '../settings/settings';
import { SettingsRepository } from '../settings/SettingsRepository';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const SettingsContext = createContext<Settings | null>(null);

export function SettingsProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { store } = useServices();
  const repository = useMemo(() => new SettingsRepository(store), [store]);
  const [settings, setSettings] = useState(() => repository.readSettings());
  useEffect(() => repository.subscribe(setSettings), [repository]);
  return <SettingsContext value={settings}>{children}</SettingsContext>;
}

/** Returns the stored settings. `useUpdateSettings` changes them. */
export function useSettings(): Settings {
  return useRequiredContext(SettingsContext);
}
