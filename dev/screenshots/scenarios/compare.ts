import { emptyHealthProfile } from '@pilas/core/alerts';
import type { Product } from '@pilas/core/api';
import {
  fetchCatalogProduct,
  runLocalStatements,
  seedHistory,
} from '../../../test/e2e/support/local-history.ts';
import { sampleBarcodes } from '../../sample-catalog/sample-barcodes.ts';
import type { Scenario, ScenarioInstall } from '../scenario.ts';

const { filledCookies, milkAlternative, milkFreeAlternative, longName, good, incomplete, provisional } =
  sampleBarcodes;

async function openComparison({ page, t, getButton, openTab }: ScenarioInstall, products: Product[]) {
  await openTab('History');
  await getButton(t('history.selection.compare')).click();
  for (const { name } of products) await page.getByRole('checkbox', { name: name ?? '' }).click();
  await getButton(t('history.selection.compare')).click();
}

export const scenario: Scenario = async ({ openInstall, server }) => {
  const install = await openInstall({ isSubscribed: true });
  const { t, getButton, getText, capture } = install;
  const fetchProducts = (barcodes: string[]) =>
    Promise.all(barcodes.map((barcode) => fetchCatalogProduct(server.url, barcode)));

  async function captureComparison(stateName: string, barcodes: string[], isFullLength = false) {
    await openComparison(install, await fetchProducts(barcodes));
    await getText(t('compare.sections.nutrients')).waitFor();
    await capture(stateName, { isFullLength });
    await getButton(t('common.back')).click();
  }

  const products = await fetchProducts([
    filledCookies,
    milkAlternative,
    milkFreeAlternative,
    longName,
    good,
    incomplete,
    provisional,
  ]);
  await seedHistory(
    install,
    products.map((product, index) => ({ product, scannedAt: Date.now() - index })),
  );
  await captureComparison('two-products', [filledCookies, milkFreeAlternative]);
  await captureComparison('undecided', [filledCookies, incomplete]);
  await captureComparison('provisional', [good, provisional]);
  await captureComparison('mixed-bases', [longName, good, incomplete], true);

  const profile = { ...emptyHealthProfile, allergens: ['milk', 'peanut'] };
  await runLocalStatements(install, [
    ["INSERT OR REPLACE INTO settings (key, value) VALUES ('healthProfile', ?)", [JSON.stringify(profile)]],
  ]);
  await captureComparison('winner-with-alert', [filledCookies, milkAlternative]);
  await captureComparison('three-products', [filledCookies, milkAlternative, milkFreeAlternative], true);

  // A product without a readable snapshot is looked up, as an alternative is.
  await runLocalStatements(install, [
    ["UPDATE scan_records SET product_snapshot = '{' WHERE barcode = ?", [good]],
  ]);
  const restoreResponses = install.delayResponses(/^\/products\//);
  await openComparison(install, await fetchProducts([filledCookies, good]));
  await capture('loading');

  install.goOffline();
  restoreResponses();
  await getText(t('common.noConnection')).waitFor();
  await capture('offline');

  install.goOnline();
  install.failResponses(/^\/products\//, 404, 'productNotFound');
  await getButton(t('common.retry')).click();
  await getText(t('compare.notFound.title')).waitFor();
  await capture('not-found');
};
