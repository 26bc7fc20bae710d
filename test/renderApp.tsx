import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { createFakeServices, type FakeServices } from './fakeServices';

let renderedServices: FakeServices;

/** Waits until the asset reads and status calls that have started are rendered. */
export async function waitForServices(): Promise<void> {
  const { results } = renderedServices.assets.readText.mock;
  let readCount;
  do {
    readCount = results.length;
    await act(() => Promise.allSettled(results.map(({ value }) => value)));
  } while (results.length > readCount);
}

/** Presses the drawer entry named `title`. */
export async function openScreen(title: string): Promise<void> {
  const menuItem = screen
    .getAllByLabelText(title, { includeHiddenElements: true })
    .find(element => element.props.role === 'menuitem');
  fireEvent.press(menuItem!);
  await waitForServices();
}

/** Renders the whole app on its start screen. */
export async function renderApp(
  services: FakeServices = createFakeServices(),
): Promise<FakeServices> {
  renderedServices = services;
  render(<App services={services} />);
  await waitForServices();
  return services;
}

/** Simulates coming back from another app or a system dialog. */
export async function returnToApp(): Promise<void> {
  await act(async () => renderedServices.system.focusListeners.notify());
}
