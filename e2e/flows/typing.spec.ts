import { openScreen, readStoredValue } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  getKey,
  getSuggestion,
  getSuggestions,
  getTryItField,
  holdSuggestion,
  openPractice,
  openTryIt,
  tapKeys,
} from '../support/keyboard';

test('acceptance check 3: "namaskaar" and a space on the computer keys give নমস্কাৰ', async ({
  page,
}) => {
  await openTryIt(page, 'phonetic');
  await page.keyboard.type('namaskaar ');
  await expect(getTryItField(page)).toHaveValue('নমস্কাৰ ');
});

test('acceptance check 4: backspace changes the underlined preview from কা to ক', async ({
  page,
}) => {
  await openPractice(page);
  const preview = page.getByTestId('composing-text');
  await tapKeys(page, 'kaa');
  await expect(preview).toHaveText('কা');
  await tapKeys(page, ['backspace']);
  await expect(preview).toHaveText('ক');
  await expect(preview).toHaveCSS('text-decoration-line', 'underline');
});

test('acceptance check 5: a conjunct from the strip replaces its consonant', async ({
  page,
}) => {
  await openTryIt(page, 'simple');
  await tapKeys(page, 'ক');
  await expect(getSuggestions(page)).toHaveText([/^ক্/, /^ক্/, /^ক্/]);
  await getSuggestion(page, 'ক্ষ').click();
  await expect(getTryItField(page)).toHaveValue('ক্ষ');
});

for (const layout of ['phonetic', 'simple', 'old']) {
  test(`acceptance check 6: As/En types English on ${layout}`, async ({
    page,
  }) => {
    await openTryIt(page, layout);
    await tapKeys(page, ['mode', ...'hello']);
    await expect(getTryItField(page)).toHaveValue('hello');
    await expect(page.getByText('Mode: En')).toBeVisible();
  });
}

// The dictionary lists the first word and not the second.
for (const [word, latin] of [
  ['ৰঙালী', 'rongali'],
  ['জিলমিলিকা', 'jilu'],
]) {
  test(`acceptance check 7: the added word ${word} is the first suggestion`, async ({
    page,
  }) => {
    await openTryIt(page, 'phonetic');
    await openScreen(page, 'My words');
    await page.getByRole('button', { name: 'Add', exact: true }).click();
    await page.getByRole('textbox', { name: 'Word' }).fill(word);
    await page.getByRole('textbox', { name: 'Latin spelling' }).click();
    await tapKeys(page, latin);
    await page.getByRole('button', { name: 'Save' }).click();

    await openScreen(page, 'Try it');
    await tapKeys(page, latin);

    await expect(getSuggestions(page).first()).toHaveText(word);
    expect(await readStoredValue(page, 'words')).toMatchObject([
      { word, latin },
    ]);
  });
}

test('acceptance check 9: a hidden suggestion moves to Hidden built-in words', async ({
  page,
}) => {
  await openTryIt(page, 'phonetic');
  await page.keyboard.type('bhaal');
  await holdSuggestion(page, 'ভাল');
  await page.getByRole('menuitem', { name: 'Hide word' }).click();

  await expect(getSuggestion(page, 'bhaal')).toBeVisible();
  await expect(getSuggestion(page, 'ভাল')).toBeHidden();
  await openScreen(page, 'My words');
  await page.getByRole('tab', { name: 'Hidden built-in words' }).click();
  await expect(
    page.getByText('ভাল', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
});

test('acceptance check 12: typing and suggestions work offline', async ({
  page,
  context,
}) => {
  await openTryIt(page, 'phonetic');
  // The preview fetches the dictionary that a phone reads from the APK.
  await page.keyboard.type('mai');
  await expect(getSuggestion(page, 'মই')).toBeVisible();
  await context.setOffline(true);

  await page.keyboard.type(' dhanyab');
  await getSuggestion(page, 'ধন্যবাদ').click();

  await expect(getTryItField(page)).toHaveValue('মই ধন্যবাদ ');
});

test('holding a key and sliding types the second alternative', async ({
  page,
}) => {
  await openTryIt(page, 'phonetic');
  const { x, y, width } = await getKey(page, 'z').boundingBox();
  await getKey(page, 'z').hover();
  await page.mouse.down();
  await expect(page.getByTestId('key-popup')).toContainText('*');
  await page.mouse.move(x + width / 2 + 40, y - 10);
  await page.mouse.up();
  await expect(getTryItField(page)).toHaveValue('*');
});

test('typing after a cursor move lands at the cursor', async ({ page }) => {
  await openTryIt(page, 'phonetic');
  await page.keyboard.type('aar');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('maa');
  await expect(getTryItField(page)).toHaveValue('আমাৰ');
});

test('the word in progress does not return after Clear', async ({ page }) => {
  await openTryIt(page, 'phonetic');
  await page.keyboard.type('asam');
  await page.getByRole('button', { name: 'Clear' }).click();
  await tapKeys(page, 'k');
  await expect(getTryItField(page)).toHaveValue('ক');
});

test('Try it is empty and focused after a visit to another screen', async ({
  page,
}) => {
  await openTryIt(page, 'phonetic');
  await page.keyboard.type('asam');
  await openScreen(page, 'Help');
  await openScreen(page, 'Try it');
  await expect(getTryItField(page)).toHaveValue('');
  await expect(getTryItField(page)).toBeFocused();
});

test('the computer keys type in practice, with capitals and signs', async ({
  page,
}) => {
  await openPractice(page);
  await page.keyboard.type('teo^ caTTagraamk');
  await page.keyboard.press('Backspace');
  await page.keyboard.type(' 12?');
  await expect(page.getByTestId('editor-text')).toHaveText(
    'তেওঁ চট্টগ্ৰাম ১২?',
  );
});

test('overlapping touches type both keys in order', async ({
  page,
  context,
}) => {
  await openPractice(page);
  const devTools = await context.newCDPSession(page);
  const touchPoints = [];
  for (const keyId of 'ki') {
    const { x, y, width, height } = await getKey(page, keyId).boundingBox();
    touchPoints.push({ x: x + width / 2, y: y + height / 2 });
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints,
    });
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect(page.getByTestId('editor-text')).toHaveText('কি');
});
