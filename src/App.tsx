import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingRoot } from './components/KeyboardAvoidingRoot';
import { AppProviders } from './context/AppProviders';
import { KeyboardStatusProvider } from './context/KeyboardStatusContext';
import type { AppServices } from './native/services';
import { RootDrawer } from './navigation/RootDrawer';

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <AppProviders services={services}>
        <KeyboardAvoidingRoot>
          <KeyboardStatusProvider>
            <RootDrawer />
          </KeyboardStatusProvider>
        </KeyboardAvoidingRoot>
      </AppProviders>
    </GestureHandlerRootView>
  );
}
