import { hidden, words } from '../../__tests__/fixtures/store/version1.json';
import { createUserWords } from '../../test/sampleWords';
import { readStoredValue } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  dragRow,
  getButton,
  getWordField,
  getWordRows,
  openMyWords,
} from '../support/words';

async function addWord(page, word) {
  await getButton(page, 'Add').click();
  await getWordField(page).fill(word);
  await getButton(page, 'Save').click();
}

test('acceptance check 1: My words is empty on a fresh install', async ({
  page,
}) => {
  await openMyWords(page);
  await expect(
    page.getByText(
      'No words yet. Add one or tap a suggestion and hold to save it.',
    ),
  ).toBeVisible();
});

test('acceptance check 8: a saved word cannot be added again', async ({
  page,
}) => {
  await openMyWords(page);
  await addWord(page, 'ৰঙালী');
  await expect(getWordRows(page)).toHaveText([/ৰঙালী/]);
  await addWord(page, 'ৰঙালী');
  await expect(page.getByRole('alert')).toContainText('Already in your words');
  expect(await readStoredValue(page, 'words')).toHaveLength(1);
});

test('a swipe deletes a word and Undo restores it', async ({ page }) => {
  await openMyWords(page, { words });
  await dragRow(getWordRows(page).first(), 220);
  await page.mouse.up();
  await expect(getWordRows(page)).toHaveCount(2);

  await getButton(page, 'Undo').click();
  await expect(getWordRows(page)).toHaveCount(3);
  expect(await readStoredValue(page, 'words')).toContainEqual(words[0]);
});

test('a short swipe leaves the word editable', async ({ page }) => {
  await openMyWords(page, { words });
  await dragRow(getWordRows(page).first(), 24);
  await page.mouse.up();
  await getWordRows(page).first().click();
  await expect(getWordField(page)).toHaveValue('ৰঙালী');
});

test('a long press deletes a word', async ({ page }) => {
  await openMyWords(page, { words });
  await getWordRows(page).first().hover();
  await page.mouse.down();
  await expect(page.getByText('Deleted ৰঙালী')).toBeVisible();
  await page.mouse.up();
  await expect(getWordRows(page)).toHaveCount(2);
});

test('a hidden word is restored from its tab', async ({ page }) => {
  await openMyWords(page, { hidden });
  await page.getByRole('tab', { name: 'Hidden built-in words' }).click();
  await getButton(page, "Restore don't").click();
  await expect(getButton(page, "Restore don't")).toBeHidden();
  expect(await readStoredValue(page, 'hidden')).toEqual([hidden[0]]);
});

test('a scheme spelling finds one word among 5,000', async ({ page }) => {
  await openMyWords(page, { words: createUserWords(5000) });
  await page.getByRole('searchbox').pressSequentially('khagaghaca');
  await expect(getWordRows(page)).toHaveText([/খগঘচ/]);
});
