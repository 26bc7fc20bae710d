import { openApp, openScreen } from '../support/app';
import { expect, test } from '../support/fixtures';
import { captureScreenshots } from '../support/screenshots';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openScreen(page, 'Help');
});

test('help guide', async ({ page }) => {
  await captureScreenshots(page, 'help-guide');
  await captureScreenshots(page, 'help-tips', page.getByText('ক্ষ, ক্ত'));
});

test('help cheat sheet', async ({ page }) => {
  await page.getByRole('tab', { name: 'Cheat sheet' }).click();
  await expect(page.getByText('aakaash')).toBeVisible();
  await captureScreenshots(page, 'help-vowels');
  await captureScreenshots(page, 'help-signs', page.getByText('kor_aan'));
  await page.getByRole('searchbox').fill('qq');
  await captureScreenshots(page, 'help-no-match');
});

test('help cheat sheet that cannot load', async ({ page }) => {
  await page.route('**/phoneticRules.json', route =>
    route.fulfill({ body: '{' }),
  );
  await page.getByRole('tab', { name: 'Cheat sheet' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreenshots(page, 'help-failed');
});

test('help credits', async ({ page }) => {
  await page.getByRole('tab', { name: 'About' }).click();
  await captureScreenshots(page, 'help-about');
});
