import type { ReactElement } from 'react';
import { LanguageProvider } from './LanguageContext';
import {
  ServicesProvider,
  type ServicesProviderProps,
} from './ServicesContext';
import { SettingsProvider } from './SettingsContext';
import { ThemeProvider } from './ThemeContext';
import { ToastProvider } from './ToastContext';

export function AppProviders({
  services,
  children,
}: ServicesProviderProps): ReactElement {
  return (
    <ServicesProvider services={services}>
      <SettingsProvider>
        <ThemeProvider>
          <LanguageProvider>
            <ToastProvider>{children}</ToastProvider>
          </LanguageProvider>
        </ThemeProvider>
      </SettingsProvider>
    </ServicesProvider>
  );
}
