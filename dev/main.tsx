import type { ReactElement } from 'react';
import { AppRegistry, View, type LayoutChangeEvent } from 'react-native';
import { version } from '../package.json';
import { App } from '../src/App';
import { AppProviders } from '../src/context/AppProviders';
import type { AppServices } from '../src/native/services';
import { browserBackupFileService } from './browserBackupFileService';
import { browserStore } from './browserStore';
import { forwardKeyToInAppKeyboard } from './computerKeys';
import { DockedKeyboard } from './DockedKeyboard';
import { SimulatedKeyboardSetup } from './SimulatedKeyboardSetup';
import { SystemDialogs } from './SystemDialogs';

async function fetchAssetText(fileName: string): Promise<string> {
  const response = await fetch(`/generated/${fileName}`);
  if (!response.ok) {
    throw new Error(`Asset ${fileName} returned HTTP ${response.status}`);
  }
  return response.text();
}

function renderRoot(elementId: string, content: ReactElement): void {
  AppRegistry.registerComponent(elementId, () => () => content);
  AppRegistry.runApplication(elementId, {
    rootTag: document.getElementById(elementId),
  });
}

function reserveKeyboardHeight({ nativeEvent }: LayoutChangeEvent): void {
  document.body.style.setProperty(
    '--keyboard-height',
    `${nativeEvent.layout.height}px`,
  );
}

const keyboardSetup = new SimulatedKeyboardSetup();

const services: AppServices = {
  keyboardSetup,
  store: browserStore,
  assets: { readText: fetchAssetText },
  backupFiles: browserBackupFileService,
  system: {
    getAppVersion: () => version,
    getLanguageCodes: () =>
      navigator.languages.map(languageTag => languageTag.split('-')[0]),
    subscribeToFocus: keyboardSetup.focusListeners.subscribe,
  },
};

document.addEventListener('keydown', forwardKeyToInAppKeyboard, {
  capture: true,
});
renderRoot('app', <App services={services} />);
renderRoot(
  'system',
  <AppProviders services={services}>
    <View onLayout={reserveKeyboardHeight}>
      <DockedKeyboard keyboardSetup={keyboardSetup} />
    </View>
    <SystemDialogs keyboardSetup={keyboardSetup} />
  </AppProviders>,
);
