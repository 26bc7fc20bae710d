import { words } from '../../__tests__/fixtures/store/version1.json';
import { createBackupText } from '../../test/sampleWords';
import { openApp, openScreen, readStoredValue } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getWordRows,
  importFile,
  importText,
} from '../support/words';

test.beforeEach(async ({ page }) => {
  await openApp(page, { words });
  await openScreen(page, 'Backup & restore');
});

test('acceptance check 10: an exported file restores 3 words after a reinstall', async ({
  page,
}) => {
  const download = page.waitForEvent('download');
  await getButton(page, 'Export').click();
  const exportedPath = await (await download).path();
  await expect(page.getByText(/^Last export: /)).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await openScreen(page, 'Backup & restore');
  await importFile(page, exportedPath);
  await expect(page.getByLabel('New words: 3')).toBeVisible();
  await getButton(page, 'Merge').click();
  await getButton(page, 'View words').click();

  await expect(getWordRows(page)).toHaveText([
    /ৰঙালী.*Used 24 times/,
    /Pranjal.*Used 7 times/,
    /ডাউন্\u200Cলোড.*Not used yet/,
  ]);
});

test('acceptance check 11: a random JSON file is rejected and changes nothing', async ({
  page,
}) => {
  await importFile(page, 'app.json');
  await expect(page.getByRole('alert')).toContainText('Not a word backup file');
  expect(await readStoredValue(page, 'words')).toEqual(words);
});

test('a UTF-16 file is rejected with its cause', async ({ page }) => {
  await importFile(page, {
    name: 'words.json',
    mimeType: 'application/json',
    buffer: Buffer.from(`\uFEFF${createBackupText({ words })}`, 'utf16le'),
  });
  await expect(page.getByRole('alert')).toContainText('save it as UTF-8');
});

test('Undo reverts Replace', async ({ page }) => {
  await importText(page, createBackupText({ words: [{ word: 'বিহু' }] }));
  await getButton(page, 'Replace').click();
  await expect(page.getByText('Back up 1 word')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(page.getByText('Back up 3 words')).toBeVisible();
  expect(await readStoredValue(page, 'words')).toEqual(words);
});
