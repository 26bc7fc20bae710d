import { AppState } from 'react-native';
import { getLocales } from 'react-native-localize';
import { backupFileService } from './backupFileService';
import NativeKeyboardSetup from './NativeKeyboardSetup';
import type {
  AppServices,
  KeyboardSetupService,
  SystemService,
} from './services';
import { openSharedStore } from './sharedStore';

const keyboardSetup: KeyboardSetupService = {
  getStatus: () => NativeKeyboardSetup.getStatus(),
  openKeyboardSettings: () => NativeKeyboardSetup.openKeyboardSettings(),
  showInputPicker: () => NativeKeyboardSetup.showInputPicker(),
  subscribeToActiveKeyboard(listener) {
    const subscription = NativeKeyboardSetup.onActiveKeyboardChange(listener);
    return () => subscription.remove();
  },
};

const system: SystemService = {
  getAppVersion: () => NativeKeyboardSetup.getAppVersion(),
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  subscribeToFocus(listener) {
    const subscriptions = [
      // Closing a system dialog, such as the keyboard picker, emits only `focus`.
      AppState.addEventListener('focus', () => listener()),
      AppState.addEventListener('change', state => {
        if (state === 'active') {
          listener();
        }
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};

export const androidServices: AppServices = {
  keyboardSetup,
  store: openSharedStore(),
  // react-native-fs would decode megabytes of Base64 and UTF-8 in JavaScript.
  assets: { readText: fileName => NativeKeyboardSetup.readAssetText(fileName) },
  backupFiles: backupFileService,
  system,
};
