import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createFakeServices } from '../../test/fakeServices';
import { openScreen, renderApp, returnToApp } from '../../test/renderApp';

jest.useFakeTimers();

test('the app starts on Setup', async () => {
  await renderApp();
  expect(screen.getByRole('heading', { name: 'Setup' })).toBeOnTheScreen();
});

test('a drawer entry opens its screen', async () => {
  await renderApp();
  await openScreen('Help');
  expect(screen.getByRole('heading', { name: 'Help' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Setup' })).toBeNull();
});

test('an Assamese phone gets the Assamese app', async () => {
  const services = createFakeServices();
  services.system.getLanguageCodes.mockReturnValue(['hi', 'as', 'en']);
  await renderApp(services);
  expect(screen.getByRole('heading', { name: 'ছেটআপ' })).toBeOnTheScreen();
});

test('a change of the phone language applies on return to the app', async () => {
  const { system } = await renderApp();
  system.getLanguageCodes.mockReturnValue(['as']);
  await returnToApp();
  expect(screen.getByRole('heading', { name: 'ছেটআপ' })).toBeOnTheScreen();
});

describe('the system keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  async function pressDrawerButton(label) {
    dismissKeyboard.mockClear();
    fireEvent.press(
      screen.getByLabelText(label, { includeHiddenElements: true }),
    );
    await act(() => jest.runOnlyPendingTimersAsync());
  }

  beforeEach(async () => {
    await renderApp();
    await pressDrawerButton('Open menu');
  });

  test('hides when the drawer opens', () => {
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('stays when the drawer closes, so that Try it keeps its focus', async () => {
    await pressDrawerButton('Close menu');
    expect(dismissKeyboard).not.toHaveBeenCalled();
  });
});
