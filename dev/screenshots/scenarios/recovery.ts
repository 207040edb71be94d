import { runLocalStatements } from '../../../test/e2e/support/local-history.ts';
import { sampleBarcodes } from '../../sample-catalog/sample-barcodes.ts';
import type { Scenario } from '../scenario.ts';

const failHistoryWrites =
  "CREATE TRIGGER fail_insert BEFORE INSERT ON scan_records BEGIN SELECT RAISE(FAIL, 'disk full'); END";

export const scenario: Scenario = async ({ openInstall }) => {
  const install = await openInstall();
  await runLocalStatements(install, [[failHistoryWrites, []]]);

  await install.enterBarcode(sampleBarcodes.filledCookies);
  await install.getText(install.t('common.recovery.title')).waitFor();
  await install.capture('failed-write');

  // React logs the error that the boundary caught, which would fail the scenario.
  install.pageErrors.length = 0;
};
