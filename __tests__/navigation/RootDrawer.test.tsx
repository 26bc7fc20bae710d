import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakeServices';
import { openScreen, renderApp, returnToApp } from '../../test/renderApp';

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
