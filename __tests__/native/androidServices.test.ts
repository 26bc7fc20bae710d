import { render, screen } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { createElement } from 'react';
import { AppRegistry, AppState } from 'react-native';
import { androidServices } from '../../src/native/androidServices';
import NativeKeyboardSetup from '../../src/native/NativeKeyboardSetup';
import { createStatuses } from '../../test/FakeKeyboardSetup';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'en' }, { languageCode: 'as' }],
}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: () => ({ getString: () => undefined }),
}));
jest.mock('../../src/native/backupFileService', () => ({}));
jest.mock('../../src/native/NativeKeyboardSetup', () => ({
  getAppVersion: () => '1.2.3',
  getStatus: jest.fn(),
  onActiveKeyboardChange: jest.fn(),
  onStoreChange: jest.fn(),
  openKeyboardSettings: jest.fn(),
  readAssetText: require('../../scripts/assets/generatedAssets')
    .generatedAssetReader.readText,
  showInputPicker: jest.fn(),
}));

const { assets, keyboardSetup, system } = androidServices;
const nativeEvents = new EventEmitter();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');

function addNativeListener(eventName, listener) {
  nativeEvents.on(eventName, listener);
  return { remove: () => nativeEvents.off(eventName, listener) };
}

beforeEach(() => {
  nativeEvents.removeAllListeners();
  AppState.addEventListener.mockImplementation(addNativeListener);
  NativeKeyboardSetup.onActiveKeyboardChange.mockImplementation(listener =>
    addNativeListener('activeKeyboard', listener),
  );
});

test('the entry point shows the status that the native module reports', async () => {
  NativeKeyboardSetup.getStatus.mockResolvedValue(
    createStatuses(['old'], 'old'),
  );
  const [, getComponent] = registerComponent.mock.lastCall;
  render(createElement(getComponent()));
  expect(await screen.findByText('Setup is done')).toBeOnTheScreen();
});

test('reads an asset by its file name', async () => {
  const rules = JSON.parse(await assets.readText('phoneticRules.json'));
  expect(rules).toContainEqual(expect.objectContaining({ latin: 'k' }));
});

describe('keyboardSetup', () => {
  test.each(['getStatus', 'openKeyboardSettings', 'showInputPicker'])(
    '%s rejects when the native call fails',
    async methodName => {
      NativeKeyboardSetup[methodName].mockRejectedValue(new Error(methodName));
      await expect(keyboardSetup[methodName]()).rejects.toThrow(methodName);
    },
  );

  test('reports the active keyboard until unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = keyboardSetup.subscribeToActiveKeyboard(listener);
    nativeEvents.emit('activeKeyboard', { layout: 'old', mode: 'as' });
    unsubscribe();
    nativeEvents.emit('activeKeyboard', { layout: 'old', mode: 'en' });
    expect(listener.mock.calls).toEqual([[{ layout: 'old', mode: 'as' }]]);
  });
});

describe('system', () => {
  test('returns the installed version', () => {
    expect(system.getAppVersion()).toBe('1.2.3');
  });

  test('lists language codes in order of preference', () => {
    expect(system.getLanguageCodes()).toEqual(['en', 'as']);
  });

  test.each([
    ['a closed system dialog', 1, ['focus']],
    ['a return to the foreground', 1, ['change', 'active']],
    ['a move to the background', 0, ['change', 'background']],
  ])('%s calls a focus listener %i times', (_, expectedCallCount, event) => {
    const listener = jest.fn();
    system.subscribeToFocus(listener);
    nativeEvents.emit(...event);
    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('unsubscribing from focus removes every native listener', () => {
    const unsubscribe = system.subscribeToFocus(jest.fn());
    unsubscribe();
    expect(nativeEvents.eventNames()).toEqual([]);
  });
});
