import { openApp, openScreen, SCREEN_TITLES } from '../support/app';
import { expect, test } from '../support/fixtures';

test('the drawer opens each screen', async ({ page }) => {
  await openApp(page);
  for (const title of SCREEN_TITLES) {
    await openScreen(page, title);
    await expect(page.getByRole('heading').first()).toHaveText(title);
  }
});

test('the drawer is permanent on a tablet from a width of 840', async ({
  page,
}) => {
  await page.setViewportSize({ width: 840, height: 800 });
  await openApp(page);
  await expect(page.getByRole('menuitem', { name: 'Help' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Open menu' })).toBeHidden();
});

test('a wide phone in landscape keeps the drawer closed', async ({ page }) => {
  await page.setViewportSize({ width: 915, height: 412 });
  await openApp(page);
  await expect(page.getByRole('button', { name: 'Open menu' })).toBeVisible();
});
