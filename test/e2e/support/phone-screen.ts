import type { CDPSession, Page } from 'playwright-core';

/** Heights and safe-area insets, in points, of the smallest supported iPhone and of a common one. */
export const phoneScreens = {
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
};

export type ScreenWidth = keyof typeof phoneScreens;

export async function emulatePhoneScreen(page: Page, session: CDPSession, width: ScreenWidth): Promise<void> {
  const { height, insets } = phoneScreens[width];
  await page.setViewportSize({ width, height });
  // react-native-safe-area-context reads these through the CSS function env().
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
