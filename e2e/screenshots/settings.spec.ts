import { openApp, openScreen } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getSuggestions, tapKeys } from '../support/keyboard';
import { captureScreenshots } from '../support/screenshots';

test('settings', async ({ page }) => {
  await openApp(page);
  await openScreen(page, 'Settings');
  await captureScreenshots(page, 'settings-top');
  await tapKeys(page, 'asam');
  await expect(getSuggestions(page)).toHaveCount(3);
  await captureScreenshots(
    page,
    'settings-preview',
    page.getByTestId('keyboard'),
  );
  await captureScreenshots(
    page,
    'settings-bottom',
    page.getByRole('radio', { name: 'English' }),
  );
});
