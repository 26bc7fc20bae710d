import { generatedAssetReader } from '../scripts/assets/generatedAssets';
import { ListenerSet } from '../src/events/ListenerSet';
import { createFakeBackupFileService } from './fakeBackupFileService';
import { FakeKeyboardSetup } from './FakeKeyboardSetup';
import { FakeSharedStore } from './FakeSharedStore';

/** The services of a fresh install on an English phone, with the real generated assets. */
export function createFakeServices() {
  const focusListeners = new ListenerSet();
  return {
    keyboardSetup: new FakeKeyboardSetup(),
    store: new FakeSharedStore(),
    assets: { readText: jest.fn(generatedAssetReader.readText) },
    backupFiles: createFakeBackupFileService(),
    system: {
      focusListeners,
      getAppVersion: () => '1.2.3',
      getLanguageCodes: jest.fn(() => ['en']),
      subscribeToFocus: focusListeners.subscribe,
    },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
