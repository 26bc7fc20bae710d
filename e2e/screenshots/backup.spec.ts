import { hidden, words } from '../../__tests__/fixtures/store/version1.json';
import { createBackupText, createUserWords } from '../../test/sampleWords';
import { openApp, openScreen } from '../support/app';
import { expect, test } from '../support/fixtures';
import { captureScreenshots } from '../support/screenshots';
import { getButton, importText } from '../support/words';

const STORED_VALUES = {
  words,
  hidden,
  settings: { lastExportAt: '2027-01-08T06:00:00.000Z' },
};
const INVALID_WORDS = [{ word: 'two words' }, { word: 'abc1' }];

async function openBackup(
  page,
  storedValues: Record<string, unknown> = STORED_VALUES,
) {
  await openApp(page, storedValues);
  await openScreen(page, 'Backup & restore');
}

async function openPreview(page, fields) {
  await importText(page, createBackupText(fields));
  await expect(getButton(page, 'Merge')).toBeVisible();
}

for (const [state, storedValues] of Object.entries({
  ready: STORED_VALUES,
  empty: {},
  unreadable: { words: '[{' },
})) {
  test(`backup: ${state}`, async ({ page }) => {
    await openBackup(page, storedValues);
    await captureScreenshots(page, `backup-${state}`);
  });
}

test('failed export and rejected file', async ({ page }) => {
  await openBackup(page);
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Simulated write failure');
    };
  });
  await getButton(page, 'Export').click();
  await importText(page, '{');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreenshots(page, 'backup-errors');
});

test('preview and merge', async ({ page }) => {
  await openBackup(page);
  await openPreview(page, {
    words: [...createUserWords(128), ...words, ...INVALID_WORDS],
    hidden: ['hello', 'bye'],
  });
  await captureScreenshots(page, 'backup-preview');
  await getButton(page, 'Merge').click();
  await captureScreenshots(page, 'backup-merged');
});

test('preview over the limit and replace', async ({ page }) => {
  await openBackup(page);
  await openPreview(page, { words: createUserWords(5040) });
  await captureScreenshots(page, 'backup-preview-over-limit');
  await getButton(page, 'Replace').click();
  await captureScreenshots(page, 'backup-replaced');
});

test('preview with nothing usable', async ({ page }) => {
  await openBackup(page);
  await openPreview(page, { words: INVALID_WORDS });
  await captureScreenshots(page, 'backup-preview-unusable');
});
