import { hidden } from '../../__tests__/fixtures/store/version1.json';
import { createUserWord, createUserWords } from '../../test/sampleWords';
import { expect, test } from '../support/fixtures';
import { captureScreenshots } from '../support/screenshots';
import {
  dragRow,
  getButton,
  getWordField,
  getWordRows,
  openMyWords,
} from '../support/words';

const words = [
  { word: 'ৰঙালী', latin: 'rongali', useCount: 24 },
  { word: 'কাজিৰঙা', latin: 'kaziranga', useCount: 11 },
  { word: 'Pranjal', script: 'en' as const, useCount: 7 },
  { word: 'জোনাকী', latin: 'jonaki', useCount: 3 },
  { word: 'পিঠা', useCount: 1 },
  { word: "ৰ'দালি", latin: 'rodali' },
].map((fields, index) => createUserWord({ ...fields, id: index + 1 }));

const longestWord = createUserWord({
  id: 5000,
  word: 'ব্ৰহ্মপুত্ৰ'.repeat(4).slice(0, 40),
  latin: 'brahmaputra'.repeat(7),
  useCount: 123456,
});

function openHiddenTab(page) {
  return page.getByRole('tab', { name: 'Hidden built-in words' }).click();
}

for (const [state, storedValues] of Object.entries({
  list: { words, hidden },
  empty: {},
  unreadable: { words: '[{', hidden: '[{' },
})) {
  test(`both tabs: ${state}`, async ({ page }) => {
    await openMyWords(page, storedValues);
    await captureScreenshots(page, `words-${state}`);
    await openHiddenTab(page);
    await captureScreenshots(page, `words-hidden-${state}`);
  });
}

test('full list', async ({ page }) => {
  await openMyWords(page, { words: [...createUserWords(4999), longestWord] });
  await captureScreenshots(page, 'words-full');
  await getButton(page, 'Add').click();
  await getWordField(page).fill('অসম');
  await getButton(page, 'Save').click();
  await captureScreenshots(page, 'words-sheet-full');
});

test('search without a match', async ({ page }) => {
  await openMyWords(page, { words });
  await page.getByRole('searchbox').fill('xyz');
  await captureScreenshots(page, 'words-no-match');
});

test('swipe', async ({ page }) => {
  await openMyWords(page, { words });
  await dragRow(getWordRows(page).nth(1), 160);
  await captureScreenshots(page, 'words-swipe');
});

test('add sheet', async ({ page }) => {
  await openMyWords(page, { words });
  await getButton(page, 'Add').click();
  await captureScreenshots(page, 'words-sheet-add');
  await getWordField(page).fill('ৰঙালী');
  await getButton(page, 'Save').click();
  await captureScreenshots(page, 'words-sheet-duplicate');
  await getButton(page, 'Close').click();
  await captureScreenshots(page, 'words-sheet-discard');
});

test('edit sheet and undo toast', async ({ page }) => {
  await openMyWords(page, { words });
  await getWordRows(page).nth(1).click();
  await captureScreenshots(page, 'words-sheet-edit');
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await captureScreenshots(page, 'words-deleted');
});
