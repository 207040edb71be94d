import type { Scenario, ScenarioInstall } from '../scenario.ts';

const searchPath = /^\/products\?/;

function typeQuery({ page }: ScenarioInstall, query: string) {
  return page.getByRole('searchbox').fill(query);
}

async function captureResults(install: ScenarioInstall) {
  const { page, t, getText, delayResponses, capture } = install;
  const restoreResponses = delayResponses(searchPath);
  await typeQuery(install, 'galletas');
  await capture('loading');

  restoreResponses();
  await getText('Galletas de leche').waitFor();
  await capture('results');

  await typeQuery(install, 'amaranto quinua');
  await getText('Galletas de leche').waitFor({ state: 'hidden' });
  await capture('long-name');

  await typeQuery(install, 'zzyzx');
  await getText(t('search.none.scan')).waitFor();
  await capture('none');

  await page.getByRole('radio', { name: /Bebidas|Beverages/ }).click();
  await getText(t('search.none.searchEverywhere')).waitFor();
  await capture('none-in-category');

  await typeQuery(install, '');
  await getText('Agua sin gas').waitFor();
  await capture('category');
}

async function captureFailures(install: ScenarioInstall, firstPage: object) {
  const { t, getText, goOffline, failResponses, stubResponses, capture } = install;
  stubResponses(searchPath, { ...firstPage, nextCursor: 'second-page' });
  failResponses(/cursor=second-page/);
  await typeQuery(install, 'gaseosa');
  await getText(t('search.nextPageFailed')).waitFor();
  await capture('next-page-failed', { isFullLength: true });

  failResponses(searchPath);
  await typeQuery(install, 'jugo');
  await getText(t('search.failed.title')).waitFor();
  await capture('server-error');

  goOffline();
  await typeQuery(install, 'agua');
  await getText(t('common.noConnection')).waitFor();
  await capture('offline');
}

export const scenario: Scenario = async ({ openInstall, server }) => {
  const install = await openInstall();
  const { t, getText, openTab, updateStore, restartApp, capture } = install;
  await openTab('Search');
  await getText(t('search.locked.title')).waitFor();
  await capture('locked');

  await updateStore({ isSubscribed: true });
  await restartApp();
  await openTab('Search');
  await getText(t('search.browse')).waitFor();
  await capture('browse');
  await capture('browse-full', { isFullLength: true });
  await captureResults(install);

  const headers = { 'x-install-id': crypto.randomUUID() };
  const response = await fetch(`${server.url}/products?q=gaseosa`, { headers });
  await captureFailures(install, await response.json());
};
