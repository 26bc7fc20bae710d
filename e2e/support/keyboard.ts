import { expect, type Locator, type Page } from '@playwright/test';
import { openApp, openScreen } from './app';

/** The stored state of the stand-in system after `layout` has been set up. */
function createSetupState(layout: string) {
  return {
    simulatedKeyboardSetup: { enabledLayouts: [layout], defaultLayout: layout },
  };
}

export function getTryItField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Type here' });
}

/** Opens Try it with `layout` docked as the system keyboard. */
export async function openTryIt(
  page: Page,
  layout: string,
  storedValues: Record<string, unknown> = {},
): Promise<void> {
  await openApp(page, { ...createSetupState(layout), ...storedValues });
  await page.getByRole('button', { name: 'Try it' }).click();
  await expect(getKey(page, 'space')).toBeInViewport();
}

/** Opens Try it before setup, where it shows the practice keyboard. */
export async function openPractice(page: Page): Promise<void> {
  await openApp(page);
  await openScreen(page, 'Try it');
  await expect(getKey(page, 'space')).toBeInViewport();
}

/** `keyId` is a key's output, or the action of a function key. */
export function getKey(page: Page, keyId: string): Locator {
  return page.getByTestId(`key-${keyId}`).filter({ visible: true });
}

export async function tapKeys(
  page: Page,
  keyIds: Iterable<string>,
): Promise<void> {
  for (const keyId of keyIds) {
    await getKey(page, keyId).click();
  }
}

export function getSuggestions(page: Page): Locator {
  return page.getByTestId('suggestion').filter({ visible: true });
}

export function getSuggestion(page: Page, text: string): Locator {
  return getSuggestions(page).getByText(text, { exact: true });
}

export async function holdSuggestion(page: Page, text: string): Promise<void> {
  await getSuggestion(page, text).hover();
  await page.mouse.down();
  await expect(page.getByTestId('keyboard').getByRole('menu')).toBeVisible();
  await page.mouse.up();
}
