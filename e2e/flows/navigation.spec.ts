import { openApp, openScreen, SCREEN_TITLES } from '../support/app';
import { expect, test } from '../support/fixtures';

test('the drawer opens each screen', async ({ page }) => {
  await openApp(page);
  for (const title of SCREEN_TITLES) {
    await openScreen(page, title);
    await expect(page.getByRole('heading').first()).toHaveText(title);
  }
});

test('the drawer is permanent from a width of 840', async ({ page }) => {
  await page.setViewportSize({ width: 840, height: 800 });
  await openApp(page);
  await expect(page.getByRole('menuitem', { name: 'Help' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Open menu' })).toBeHidden();
});
