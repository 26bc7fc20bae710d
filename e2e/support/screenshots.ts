import type { Locator, Page } from '@playwright/test';
import { updateSettings } from './app';

const OUTPUT_DIRECTORY = 'screenshots/app';
const VIEWPORTS = {
  tablet: { width: 1280, height: 800 },
  landscape: { width: 780, height: 360 },
  narrow: { width: 320, height: 640 },
  phone: { width: 360, height: 780 },
};
/** For example `SCREENSHOT_VARIANTS='phone-light|tablet-dark-as'`. */
const VARIANT_FILTER = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    // One frame measures the new size, and the next renders with it.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    await new Promise(resolve =>
      requestIdleCallback(resolve, { timeout: 500 }),
    );
  });
}

/**
 * Saves the current state as `<name>-<viewport>-<theme>-<language>.png` for
 * every combination, and leaves the page as a light English phone.
 * `scrollTarget` is centred in each picture.
 */
export async function captureScreenshots(
  page: Page,
  name: string,
  scrollTarget?: Locator,
): Promise<void> {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    for (const theme of ['dark', 'light'] as const) {
      for (const language of ['as', 'en']) {
        const variant = `${viewportName}-${theme}-${language}`;
        if (!VARIANT_FILTER.test(variant)) {
          continue;
        }
        await page.setViewportSize(viewport);
        await updateSettings(page, { theme, language });
        await waitForLayout(page);
        await scrollTarget?.evaluate(element =>
          element.scrollIntoView({ block: 'center' }),
        );
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${name}-${variant}.png`,
          animations: 'disabled',
        });
      }
    }
  }
  await page.setViewportSize(VIEWPORTS.phone);
  await updateSettings(page, { theme: 'light', language: 'en' });
}
