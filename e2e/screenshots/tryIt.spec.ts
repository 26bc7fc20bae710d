import { openScreen } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  getKey,
  getSuggestions,
  holdSuggestion,
  openPractice,
  openTryIt,
  tapKeys,
} from '../support/keyboard';
import { captureScreenshots } from '../support/screenshots';

const KEYS_BY_LAYOUT = {
  phonetic: [...'sakaloloike', 'space', ...'namaskaar'],
  simple: [...'অসম', 'space', ...'শিক'],
  old: [...'তোমাৰ', 'space', 'স'],
};

for (const [layout, keys] of Object.entries(KEYS_BY_LAYOUT)) {
  test(`try it on ${layout}`, async ({ page }) => {
    await openTryIt(page, layout);
    await tapKeys(page, keys);
    await expect(getSuggestions(page)).toHaveCount(3);
    await captureScreenshots(page, `try-${layout}`);
  });
}

test('try it with a long-press popup', async ({ page }) => {
  await openTryIt(page, 'phonetic');
  await getKey(page, 'x').hover();
  await page.mouse.down();
  await expect(page.getByTestId('key-popup')).toContainText('^');
  await captureScreenshots(page, 'try-popup');
});

test('a sheet above the keyboard', async ({ page }) => {
  await openTryIt(page, 'phonetic');
  await openScreen(page, 'My words');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('textbox', { name: 'Word' }).click();
  await tapKeys(page, 'kapou');
  await captureScreenshots(page, 'sheet-above-keyboard');
});

test('try it before setup', async ({ page }) => {
  await openPractice(page);
  await captureScreenshots(page, 'try-practice');
  await tapKeys(page, 'bhal');
  await holdSuggestion(page, 'ভাল');
  await captureScreenshots(page, 'try-menu');
});
