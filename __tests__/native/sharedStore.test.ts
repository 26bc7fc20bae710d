import { createMMKV } from 'react-native-mmkv';
import NativeKeyboardSetup from '../../src/native/NativeKeyboardSetup';
import { openSharedStore } from '../../src/native/sharedStore';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('../../src/native/NativeKeyboardSetup', () => ({
  compareAndSet: jest.fn(),
  onStoreChange: jest.fn(),
  reportStoreChange: jest.fn(),
}));

function openStore() {
  const values = new Map();
  const mmkv = {
    getString: key => values.get(key),
    set: jest.fn((key, value) => values.set(key, value)),
  };
  createMMKV.mockReturnValue(mmkv);
  const store = openSharedStore();
  const listener = jest.fn();
  const unsubscribe = store.subscribe(listener);
  const [emitStoreChange] = NativeKeyboardSetup.onStoreChange.mock.lastCall;
  return { store, mmkv, listener, unsubscribe, emitStoreChange };
}

beforeEach(() => jest.resetAllMocks());

test('opens the file with the options that the keyboard uses', () => {
  openStore();
  expect(createMMKV).toHaveBeenCalledWith({
    id: 'kopou',
    mode: 'multi-process',
    recoveryStrategy: 'recover-on-error',
  });
});

test('reads a missing key as null', () => {
  expect(openStore().store.getString('words')).toBeNull();
});

describe('setString', () => {
  test('notifies subscribers before it returns', () => {
    const { store, listener } = openStore();
    store.setString('settings', '{}');
    expect(listener.mock.calls).toEqual([['settings']]);
  });

  test('tells the keyboard once the value is readable', () => {
    const { store } = openStore();
    NativeKeyboardSetup.reportStoreChange.mockImplementation(store.getString);
    store.setString('settings', '{}');
    expect(NativeKeyboardSetup.reportStoreChange).toHaveReturnedWith('{}');
  });

  test('throws and notifies nobody when the write fails', () => {
    const { store, mmkv, listener } = openStore();
    mmkv.set.mockImplementation(() => {
      throw new Error('Disk full');
    });
    expect(() => store.setString('settings', '{}')).toThrow('Disk full');
    expect(listener).not.toHaveBeenCalled();
    expect(NativeKeyboardSetup.reportStoreChange).not.toHaveBeenCalled();
  });
});

describe('compareAndSet', () => {
  test('writes through the native lock, not through MMKV', () => {
    const { store, mmkv } = openStore();
    NativeKeyboardSetup.compareAndSet.mockReturnValue(true);
    expect(store.compareAndSet('words', null, '[]')).toBe(true);
    expect(NativeKeyboardSetup.compareAndSet.mock.calls).toEqual([
      ['words', null, '[]'],
    ]);
    expect(mmkv.set).not.toHaveBeenCalled();
  });

  test('notifies subscribers before it returns', () => {
    const { store, listener } = openStore();
    NativeKeyboardSetup.compareAndSet.mockReturnValue(true);
    store.compareAndSet('words', null, '[]');
    expect(listener.mock.calls).toEqual([['words']]);
  });

  test('reports a conflict without notifying', () => {
    const { store, listener } = openStore();
    NativeKeyboardSetup.compareAndSet.mockReturnValue(false);
    expect(store.compareAndSet('words', null, '[]')).toBe(false);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('subscribe', () => {
  test('fires after a write by the keyboard', () => {
    const { listener, emitStoreChange } = openStore();
    emitStoreChange('hidden');
    expect(listener.mock.calls).toEqual([['hidden']]);
  });

  test('stops after unsubscribing', () => {
    const { listener, unsubscribe, emitStoreChange } = openStore();
    unsubscribe();
    emitStoreChange('hidden');
    expect(listener).not.toHaveBeenCalled();
  });
});
