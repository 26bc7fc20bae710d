import { test as baseTest, expect } from '@playwright/test';

const LOCAL_URL = /^(data:|blob:|http:\/\/localhost[:/])/;

/** Fails a test on any console error, uncaught exception or request off localhost. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    page.on('request', request => {
      if (!LOCAL_URL.test(request.url())) {
        errors.push(`Request off localhost: ${request.url()}`);
      }
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
