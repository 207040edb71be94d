import type { Page } from 'playwright-core';

/** Returns a list that receives uncaught exceptions, console errors and requests that leave this machine. */
export async function collectPageErrors(page: Page): Promise<string[]> {
  const pageErrors: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium logs every 4xx response and aborted request, which the app is expected to handle.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      pageErrors.push(message.text());
    }
  });
  await page.context().route(/^https?:\/\/(?!127\.0\.0\.1:)/, (route) => {
    pageErrors.push(`Request to a third-party host: ${route.request().url()}`);
    return route.abort();
  });
  return pageErrors;
}
