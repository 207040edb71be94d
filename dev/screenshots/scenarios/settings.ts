import type { Scenario, ScenarioInstall } from '../scenario.ts';

async function captureSheets({ t, getButton, getText, capture }: ScenarioInstall) {
  const sheets = [
    { stateName: 'language', rowKey: 'settings.language', contentKey: 'settings.languages.en' },
    { stateName: 'delete', rowKey: 'settings.deletion.action', contentKey: 'settings.deletion.title' },
  ];
  for (const { stateName, rowKey, contentKey } of sheets) {
    await getText(t(rowKey)).click();
    await getText(t(contentKey)).waitFor();
    await capture(stateName);
    await getButton(t('common.close')).click();
  }
}

async function captureDocuments({ t, getButton, capture }: ScenarioInstall) {
  for (const document of ['privacy', 'terms', 'disclaimer', 'about']) {
    await getButton(t(`legal.${document}.title`)).click();
    await getButton(t('common.back')).waitFor();
    await capture(document, { isFullLength: true });
    await getButton(t('common.back')).click();
  }
}

export const scenario: Scenario = async ({ openInstall }) => {
  const install = await openInstall();
  const { t, getButton, getText, openTab, updateStore, capture } = install;
  await openTab('Settings');
  await getText(t('settings.subscription.freeScanLeft.message')).waitFor();
  await capture('free');

  await updateStore({ isSubscribed: true });
  await capture('restored', {
    async prepareState() {
      await getButton(t('paywall.restore')).click();
      await getText(t('paywall.outcomes.restored')).waitFor();
    },
  });
  await getText(t('paywall.outcomes.restored')).waitFor({ state: 'hidden' });
  await capture('subscriber', { isFullLength: true });
  await captureSheets(install);
  await captureDocuments(install);
};
