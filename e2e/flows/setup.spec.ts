import { openApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getTryItField, tapKeys } from '../support/keyboard';

const KEYS_BY_LAYOUT = {
  Phonetic: 'namaskaar',
  Simple: 'নমস্কাৰ',
  Old: 'নমস্কাৰ',
};

for (const [layoutName, keys] of Object.entries(KEYS_BY_LAYOUT)) {
  test(`from the first launch to typing on ${layoutName}`, async ({ page }) => {
    await openApp(page);
    await page.getByRole('button', { name: `Enable: ${layoutName}` }).click();
    await page.getByRole('checkbox', { name: `Kopou ${layoutName}` }).check();
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByText('Step 2 of 2')).toBeVisible();
    await page
      .getByRole('button', { name: `Set as default: ${layoutName}` })
      .click();
    await page.getByRole('radio', { name: `Kopou ${layoutName}` }).click();
    await expect(page.getByText('Setup is done')).toBeVisible();

    await page.getByRole('button', { name: 'Try it' }).click();
    await tapKeys(page, [...keys, 'space']);

    await expect(getTryItField(page)).toHaveValue('নমস্কাৰ ');
    await expect(page.getByText(`Layout: ${layoutName}`)).toBeInViewport();
  });
}
