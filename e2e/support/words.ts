import type { Locator, Page } from '@playwright/test';
import { openApp, openScreen } from './app';

export async function openMyWords(
  page: Page,
  storedValues: Record<string, unknown> = {},
): Promise<void> {
  await openApp(page, storedValues);
  await openScreen(page, 'My words');
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getWordRows(page: Page): Locator {
  return page.getByRole('button', { name: /, (As|En), / });
}

export function getWordField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Word', exact: true });
}

/** Drags `row` to the left and keeps the pointer down. */
export async function dragRow(row: Locator, distance: number): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  const startX = x + width - 20;
  await mouse.move(startX, y + height / 2);
  await mouse.down();
  await mouse.move(startX - distance, y + height / 2, { steps: 4 });
}

/** Presses Import and chooses `file` in the picker. */
export async function importFile(
  page: Page,
  file: string | { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import').click();
  await (await fileChooser).setFiles(file);
}

export function importText(page: Page, text: string): Promise<void> {
  return importFile(page, {
    name: 'words',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  });
}
