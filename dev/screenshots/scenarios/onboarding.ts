import type { Scenario } from '../scenario.ts';

export const scenario: Scenario = async ({ openInstall }) => {
  const { page, t, getButton, capture } = await openInstall({ isOnboarded: false });

  for (const pageName of ['scan', 'score', 'privacy', 'disclaimer']) {
    await page.getByRole('heading', { name: t(`onboarding.pages.${pageName}.title`) }).waitFor();
    await capture(pageName);
    if (pageName !== 'disclaimer') await getButton(t('onboarding.next')).click();
  }
};
