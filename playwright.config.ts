import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PORT = Number(process.env.E2E_PORT ?? 5183);
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_COMMANDS.map(command => path.join(directory, command)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

export default defineConfig({
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  // The first test also waits for Vite to bundle the dependencies.
  timeout: 180000,
  expect: { timeout: 20000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 360, height: 780 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: {
    // Without --force, a cache that lacks a new import reloads the page during the first test.
    command: `vite --config dev/vite.config.mts --port ${PORT} --strictPort --force`,
    url: `http://localhost:${PORT}`,
    timeout: 120000,
  },
});
