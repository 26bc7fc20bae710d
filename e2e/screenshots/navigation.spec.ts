import { openApp } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreenshots } from '../support/screenshots';

test('drawer', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Open menu' }).click();
  await captureScreenshots(page, 'drawer');
});
