import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from './fakeServices';
import { openScreen, renderApp, waitForServices } from './renderApp';

/** Stores each of `storedValues` as JSON, then opens the screen named `title`. */
export async function renderWordScreen(
  title: 'My words' | 'Backup & restore',
  storedValues: Record<string, unknown> = {},
): Promise<FakeServices> {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(storedValues)) {
    services.store.setString(key, JSON.stringify(value));
  }
  await renderApp(services);
  await openScreen(title);
  return services;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await waitForServices();
}
