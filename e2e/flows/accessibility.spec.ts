import { openApp, openScreen, SCREEN_TITLES } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getTryItField, openTryIt } from '../support/keyboard';

const MIN_TOUCH_TARGET_SIZE = 48;
/** Keys are left out, because ten of them share a phone's width. */
const CONTROL_SELECTOR =
  ':is(button, input, [role=radio], [role=switch], [role=tab]):not([data-testid=keyboard] *):visible';

test('every control has a label and a touch target of 48', async ({ page }) => {
  await openApp(page);
  for (const title of SCREEN_TITLES) {
    await openScreen(page, title);
    const controls = await page
      .locator(CONTROL_SELECTOR)
      .evaluateAll(elements =>
        elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
          label: ariaLabel,
          size: Math.min(offsetWidth, offsetHeight),
        })),
      );
    expect(controls).not.toEqual([]);
    expect(
      controls.filter(
        ({ label, size }) => !label || size < MIN_TOUCH_TARGET_SIZE,
      ),
    ).toEqual([]);
  }
});

test('the tallest keyboard leaves the field visible in landscape', async ({
  page,
}) => {
  await page.setViewportSize({ width: 780, height: 360 });
  await openTryIt(page, 'simple', { settings: { height: 'L' } });
  const field = await getTryItField(page).boundingBox();
  const keyboard = await page.getByTestId('keyboard').boundingBox();
  expect(field.y + field.height).toBeLessThanOrEqual(keyboard.y);
});
