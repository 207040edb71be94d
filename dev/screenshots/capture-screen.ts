import type { Page } from 'playwright-core';

const idleDurationMs = 150;
const idleTimeoutMs = 1500;
const maxViewportHeight = 6000;
/** A phone draws no focus ring, and does not mirror its back camera. */
const phoneStyle = '* { outline: none !important; } video { transform: none !important; }';

/** Waits for fonts, images, the camera and an unchanged DOM. An endless animation ends the wait at `idleTimeoutMs`. */
async function waitForIdleScreen(page: Page): Promise<void> {
  await page.evaluate(
    async ({ idleDurationMs, idleTimeoutMs }) => {
      await document.fonts.ready;
      const startTime = performance.now();
      let lastChangeTime = startTime;
      const observer = new MutationObserver(() => (lastChangeTime = performance.now()));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      let frameTime = startTime;
      while (frameTime - lastChangeTime < idleDurationMs && frameTime - startTime < idleTimeoutMs) {
        frameTime = await new Promise(requestAnimationFrame);
        const isImageLoading = [...document.images].some((image) => !image.complete);
        const isCameraStarting =
          document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_NOTHING;
        if (isImageLoading || isCameraStarting) lastChangeTime = frameTime;
      }
      observer.disconnect();
    },
    { idleDurationMs, idleTimeoutMs },
  );
}

/** Returns the largest height, in points, that a scroll view of the focused screen hides. */
function measureVerticalOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

/** A virtualized list renders more rows as it grows, so the viewport is extended repeatedly. */
async function extendViewport(page: Page): Promise<void> {
  let previousOverflow = 0;
  let overflow = await measureVerticalOverflow(page);
  // An unchanged overflow belongs to a scroll view of fixed height.
  while (overflow > 0 && overflow !== previousOverflow) {
    const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
    await page.setViewportSize({ width, height: Math.min(height + overflow, maxViewportHeight) });
    await waitForIdleScreen(page);
    previousOverflow = overflow;
    overflow = await measureVerticalOverflow(page);
  }
}

export async function captureScreen(page: Page, filePath: string, isFullLength: boolean): Promise<void> {
  await waitForIdleScreen(page);
  if (isFullLength) await extendViewport(page);
  await page.screenshot({ path: filePath, animations: 'disabled', style: phoneStyle });
}
