import { expect, type Page } from '@playwright/test';

export const SCREEN_TITLES = [
  'Try it',
  'My words',
  'Backup & restore',
  'Settings',
  'Help',
  'Setup',
];

/**
 * Opens the start screen. `storedValues` seeds the store on the first load: a
 * string is stored unchanged, and any other value as JSON.
 */
export async function openApp(
  page: Page,
  storedValues: Record<string, unknown> = {},
): Promise<void> {
  await page.addInitScript(values => {
    if (sessionStorage.getItem('isSeeded')) {
      return;
    }
    sessionStorage.setItem('isSeeded', 'true');
    for (const [key, value] of Object.entries(values)) {
      const text = typeof value === 'string' ? value : JSON.stringify(value);
      localStorage.setItem(key, text);
    }
  }, storedValues);
  await page.goto('/');
  await expect(page.getByRole('heading').first()).toBeVisible();
}

/** Opens the drawer of a phone-sized window and presses the entry named `title`. */
export async function openScreen(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('menuitem', { name: title }).click();
  await expect(page.locator('[role=menu]').first()).not.toBeInViewport();
}

export function readStoredValue(page: Page, key: string) {
  return page.evaluate(
    storeKey => JSON.parse(localStorage.getItem(storeKey) ?? 'null'),
    key,
  );
}

/** Changes settings in the running app, without a reload. */
export async function updateSettings(
  page: Page,
  changes: Record<string, unknown>,
): Promise<void> {
  const settings = { ...(await readStoredValue(page, 'settings')), ...changes };
  await page.evaluate(json => {
    localStorage.setItem('settings', json);
    window.dispatchEvent(new StorageEvent('storage', { key: 'settings' }));
  }, JSON.stringify(settings));
}
