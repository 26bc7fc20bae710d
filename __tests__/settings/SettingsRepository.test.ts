import { DEFAULT_SETTINGS } from '../../src/settings/settings';
import { SettingsRepository } from '../../src/settings/SettingsRepository';
import { FakeSharedStore } from '../../test/FakeSharedStore';

function createRepository(storedJson) {
  const store = new FakeSharedStore();
  store.setString('settings', storedJson);
  return { store, repository: new SettingsRepository(store) };
}

test('an invalid field takes its default and the others are kept', () => {
  const { repository } = createRepository('{"height":"XL","keySound":true}');
  expect(repository.readSettings()).toEqual({
    ...DEFAULT_SETTINGS,
    keySound: true,
  });
});

test.each(['{"height":', '[]', 'null'])(
  'the stored value %s reads as the defaults and stays untouched',
  storedJson => {
    const { store, repository } = createRepository(storedJson);
    expect(repository.readSettings()).toEqual(DEFAULT_SETTINGS);
    expect(store.getString('settings')).toBe(storedJson);
  },
);

test('an update keeps the other stored settings', () => {
  const { repository } = createRepository('{"height":"L"}');
  repository.updateSettings({ vibrate: false });
  expect(repository.readSettings()).toMatchObject({
    height: 'L',
    vibrate: false,
  });
});
