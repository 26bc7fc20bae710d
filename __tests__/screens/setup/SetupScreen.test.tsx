import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { STATUS_RECHECK_DELAY_MS } from '../../../src/context/KeyboardStatusContext';
import { createStatuses } from '../../../test/FakeKeyboardSetup';
import { createFakeServices } from '../../../test/fakeServices';
import { renderApp, returnToApp } from '../../../test/renderApp';

jest.useFakeTimers();

const NOT_SET_UP = ['Enabled: No', 'Default: No'];

function getCardStates(layout) {
  return within(screen.getByTestId(`layout-card-${layout}`))
    .getAllByText(/^(Enabled|Default):/)
    .map(badge => badge.props.children);
}

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function renderWithStatus(enabledLayouts, defaultLayout?) {
  const services = createFakeServices();
  services.keyboardSetup.setStatus(enabledLayouts, defaultLayout);
  return renderApp(services);
}

test('acceptance check 1: a fresh install shows no layout as enabled or default', async () => {
  await renderApp();
  expect(['phonetic', 'simple', 'old'].map(getCardStates)).toEqual([
    NOT_SET_UP,
    NOT_SET_UP,
    NOT_SET_UP,
  ]);
  expect(screen.getByText(/^Step 1 of 2/)).toBeOnTheScreen();
});

test('acceptance check 2: returning with Phonetic as the default shows that setup is done', async () => {
  const { keyboardSetup } = await renderApp();
  keyboardSetup.setStatus(['phonetic'], 'phonetic');
  await returnToApp();
  expect(getCardStates('phonetic')).toEqual(['Enabled: Yes', 'Default: Yes']);
  expect(screen.getByText('Setup is done')).toBeOnTheScreen();
});

test('the first screen reads no asset', async () => {
  const { assets } = await renderApp();
  expect(assets.readText).not.toHaveBeenCalled();
});

test('the done banner opens Try it', async () => {
  await renderWithStatus(['old'], 'old');
  await pressButton('Try it');
  expect(screen.getByRole('heading', { name: 'Try it' })).toBeOnTheScreen();
});

test('"Enable" opens the system keyboard settings', async () => {
  const { keyboardSetup } = await renderApp();
  await pressButton('Enable: Simple');
  expect(keyboardSetup.openKeyboardSettings).toHaveBeenCalledTimes(1);
});

test('system settings that cannot open are reported', async () => {
  const { keyboardSetup } = await renderApp();
  keyboardSetup.openKeyboardSettings.mockRejectedValue(
    new Error('No activity'),
  );
  await pressButton('Enable: Simple');
  expect(screen.getByText(/^Could not open/)).toBeOnTheScreen();
});

test('"Set as default" explains itself while the layout is not enabled', async () => {
  const { keyboardSetup } = await renderApp();
  await pressButton('Set as default: Old');
  expect(screen.getByText(/^Enable Old first/)).toBeOnTheScreen();
  expect(keyboardSetup.showInputPicker).not.toHaveBeenCalled();
});

test('a cancelled picker leaves the status unchanged', async () => {
  const { keyboardSetup } = await renderWithStatus(['phonetic']);
  await pressButton('Set as default: Phonetic');
  await returnToApp();
  expect(keyboardSetup.showInputPicker).toHaveBeenCalledTimes(1);
  expect(getCardStates('phonetic')).toEqual(['Enabled: Yes', 'Default: No']);
  expect(screen.getByText(/^Step 2 of 2/)).toBeOnTheScreen();
});

test('a keyboard that is disabled later shows as not set up', async () => {
  const { keyboardSetup } = await renderWithStatus(['phonetic'], 'phonetic');
  keyboardSetup.setStatus([]);
  await returnToApp();
  expect(getCardStates('phonetic')).toEqual(NOT_SET_UP);
  expect(screen.queryByText('Setup is done')).toBeNull();
});

test('a default that the system applies after the picker closes is picked up', async () => {
  const { keyboardSetup } = await renderWithStatus(['phonetic']);
  await returnToApp();
  keyboardSetup.setStatus(['phonetic'], 'phonetic');
  await act(() => jest.advanceTimersByTimeAsync(STATUS_RECHECK_DELAY_MS));
  expect(screen.getByText('Setup is done')).toBeOnTheScreen();
});

test('no state shows before the system has answered', async () => {
  const services = createFakeServices();
  services.keyboardSetup.getStatus.mockReturnValue(new Promise(() => {}));
  await renderApp(services);
  expect(screen.getByText('Loading…')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Enabled|Default|Step)/)).toBeNull();
});

test('a late answer does not replace a newer one', async () => {
  const { keyboardSetup } = await renderWithStatus(['phonetic'], 'phonetic');
  let resolveLateAnswer;
  keyboardSetup.getStatus.mockReturnValueOnce(
    new Promise(resolve => (resolveLateAnswer = resolve)),
  );
  await returnToApp();
  await returnToApp();
  await act(async () => resolveLateAnswer(createStatuses()));
  expect(screen.getByText('Setup is done')).toBeOnTheScreen();
});

describe('a failed status call', () => {
  beforeEach(async () => {
    const { keyboardSetup } = await renderWithStatus(['phonetic'], 'phonetic');
    keyboardSetup.getStatus.mockRejectedValueOnce(new Error('Binder failure'));
    await returnToApp();
  });

  test('shows both states as "No"', () => {
    expect(getCardStates('phonetic')).toEqual(NOT_SET_UP);
  });

  test('can be retried', async () => {
    await pressButton('Try again');
    expect(screen.getByText('Setup is done')).toBeOnTheScreen();
  });
});
