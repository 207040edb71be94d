import type { Scenario, ScenarioInstall } from '../scenario.ts';

async function openProfile({ t, openTab, getText }: ScenarioInstall) {
  await openTab('Settings');
  await getText(t('profile.title')).click();
}

async function captureEditing({ page, t, getButton, getText, capture }: ScenarioInstall) {
  for (const ruleId of ['milk', 'peanut', 'lowSugar', 'hypertension']) {
    await page
      .getByRole('switch', { name: t(`common.rules.${ruleId}`) })
      .first()
      .click();
  }
  const field = page.getByRole('textbox', { name: t('profile.avoided.label') });
  for (const term of ['jengibre', 'tartrazina']) {
    await getButton(t('profile.avoided.add')).click();
    await field.fill(term);
    await capture(`add-${term}`);
    await getButton(t('profile.avoided.submit')).click();
    await field.waitFor({ state: 'hidden' });
  }
  await capture('editing', { isFullLength: true });

  await getButton(t('profile.avoided.add')).click();
  await field.fill('Amarillo 5');
  await getButton(t('profile.avoided.submit')).click();
  await getText(t('profile.avoided.errors.duplicate', { existingTerm: 'tartrazina' })).waitFor();
  await capture('duplicate');
}

export const scenario: Scenario = async ({ openInstall }) => {
  const install = await openInstall();
  const { t, getText, updateStore, restartApp, capture } = install;
  await openProfile(install);
  await getText(t('profile.locked.title')).waitFor();
  await capture('locked');

  await updateStore({ isSubscribed: true });
  await restartApp();
  await openProfile(install);
  await getText(t('profile.introduction')).waitFor();
  await capture('empty');
  await captureEditing(install);

  await updateStore({ isSubscribed: false });
  await restartApp();
  await openProfile(install);
  await getText(t('profile.inactive.message')).waitFor();
  await capture('expired');
};
