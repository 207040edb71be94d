import {
  fetchCatalogProduct,
  runLocalStatements,
  seedHistory,
} from '../../../test/e2e/support/local-history.ts';
import { sampleBarcodes } from '../../sample-catalog/sample-barcodes.ts';
import type { Scenario, ScenarioInstall } from '../scenario.ts';

const dayMs = 86_400_000;

const scans = [
  { barcode: sampleBarcodes.filledCookies, ageDays: 0 },
  { barcode: sampleBarcodes.excellent, ageDays: 0, isFavorite: true },
  { barcode: sampleBarcodes.poor, ageDays: 1 },
  { barcode: sampleBarcodes.good, ageDays: 1 },
  { barcode: sampleBarcodes.milkFreeAlternative, ageDays: 1, isFavorite: true },
  { barcode: sampleBarcodes.fiveSeals, ageDays: 4 },
  { barcode: sampleBarcodes.longName, ageDays: 4 },
  { barcode: sampleBarcodes.incomplete, ageDays: 4 },
  { barcode: sampleBarcodes.provisional, ageDays: 9 },
  { barcode: sampleBarcodes.withoutName, ageDays: 40 },
];

async function captureList({ page, t, getButton, getText, capture }: ScenarioInstall) {
  await getText(t('history.today')).waitFor();
  await capture('list');
  await capture('list-full', { isFullLength: true });

  await page.getByRole('radio', { name: t('history.filters.favorites') }).click();
  await capture('favorites');

  await page.getByRole('searchbox', { name: t('history.search') }).fill('tamal');
  await getText(t('history.noMatch.title')).waitFor();
  await capture('no-match');
  await getButton(t('history.noMatch.action')).click();
}

async function captureActions({ page, t, getButton, getText, capture }: ScenarioInstall) {
  await getButton(t('history.clearAll')).click();
  await capture('clear-confirmation');
  await getButton(t('common.cancel')).click();

  const menuButton = getButton(t('history.actions.openMenu', { name: 'Yogur natural' }));
  await menuButton.click();
  await capture('menu');

  await getButton(t('history.actions.compare')).click();
  await page.getByRole('checkbox', { name: 'Galletas rellenas' }).click();
  await capture('selection');
  await getButton(t('common.cancel')).click();

  await capture('undo', {
    async prepareState() {
      await getButton(new RegExp(t('history.actions.openMenu', { name: '' })))
        .first()
        .click();
      await getButton(t('history.actions.delete')).click();
      await getText(t('history.undo')).waitFor();
    },
  });
}

async function captureSummary({ t, getButton, getText, capture }: ScenarioInstall, stateName: string) {
  await getButton(new RegExp(t('history.summary.title'))).click();
  await getText(
    new RegExp(`${t('history.summary.sealsTitle')}|${t('history.summary.empty.title')}`),
  ).waitFor();
  await capture(stateName, { isFullLength: true });
  await getButton(t('common.back')).click();
}

export const scenario: Scenario = async ({ openInstall, server }) => {
  const install = await openInstall();
  const { t, getText, openTab, capture } = install;
  await openTab('History');
  await getText(t('history.empty.title')).waitFor();
  await capture('empty');

  const seeds = await Promise.all(
    scans.map(async ({ barcode, ageDays, isFavorite }, index) => ({
      product: await fetchCatalogProduct(server.url, barcode),
      scannedAt: Date.now() - ageDays * dayMs - index * 120_000,
      isFavorite,
    })),
  );
  await seedHistory(install, seeds);
  await openTab('History');
  await captureList(install);
  await captureSummary(install, 'summary');
  await captureActions(install);

  await runLocalStatements(install, [
    ['UPDATE scan_records SET scanned_at = scanned_at - ?', [31 * dayMs]],
    [
      "UPDATE scan_records SET product_snapshot = '{' WHERE barcode = ?",
      [sampleBarcodes.milkFreeAlternative],
    ],
  ]);
  await openTab('History');
  await capture('unreadable', {
    prepareState: () =>
      getText(t('history.unreadable.message')).evaluate((element) =>
        element.scrollIntoView({ block: 'center' }),
      ),
  });
  await captureSummary(install, 'summary-empty');
};
