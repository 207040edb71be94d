import type { CDPSession, Page } from 'playwright-core';

/** Heights and safe-area insets, in points, of the smallest supported iPhone and of a common one. */
export const phoneScreens = {
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
};

export type ScreenWidth = keyof typeof phoneScreens;

/** react-native-safe-area-context reads the CSS function env() at the end of a transition. */
async function waitForInsets(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    const transitions = document.getAnimations().filter((animation) => animation instanceof CSSTransition);
    await Promise.allSettled(transitions.map(({ finished }) => finished));
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

export async function emulatePhoneScreen(page: Page, session: CDPSession, width: ScreenWidth): Promise<void> {
  const { height, insets } = phoneScreens[width];
  if (page.viewportSize()?.width !== width) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await waitForInsets(page);
  }
  // The resize comes last because react-native-web fires no onLayout for a change of padding alone.
  await page.setViewportSize({ width, height });
}
