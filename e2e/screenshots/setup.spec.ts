import { openApp } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreenshots } from '../support/screenshots';

test('setup on a fresh install', async ({ page }) => {
  await openApp(page);
  await captureScreenshots(page, 'setup-step1');
});

test('setup with one layout enabled', async ({ page }) => {
  await openApp(page, {
    simulatedKeyboardSetup: { enabledLayouts: ['phonetic'] },
  });
  await page.getByRole('button', { name: 'Set as default: Old' }).click();
  await captureScreenshots(page, 'setup-step2');
});

test('setup when it is done', async ({ page }) => {
  await openApp(page, {
    simulatedKeyboardSetup: {
      enabledLayouts: ['phonetic', 'simple'],
      defaultLayout: 'phonetic',
    },
  });
  await captureScreenshots(page, 'setup-done');
});

test('setup when the status call fails', async ({ page }) => {
  // Without a list of layouts, the stand-in's getStatus rejects.
  await openApp(page, { simulatedKeyboardSetup: { enabledLayouts: null } });
  await captureScreenshots(page, 'setup-failed');
});
