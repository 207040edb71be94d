import { sampleBarcodes } from '../../sample-catalog/sample-barcodes.ts';
import type { Scenario, ScenarioInstall } from '../scenario.ts';

const barcodeWithWrongCheckDigit = '9520001000019';

async function captureCamera({ t, getText, openTab, enterBarcode, capture }: ScenarioInstall) {
  await capture('camera', {
    // Returning to the tab restarts the timer that replaces the caption with the hint.
    async prepareState() {
      await openTab('Settings');
      await openTab('Scanner');
      await getText(t('scanner.aim')).waitFor();
    },
  });

  await getText(t('scanner.hint')).waitFor();
  await capture('hint');

  await enterBarcode(barcodeWithWrongCheckDigit);
  await getText(t('scanner.errors.invalidCheckDigit')).waitFor();
  await capture('invalid-code');
}

async function captureOffline({ t, getText, goOffline, enterBarcode, capture }: ScenarioInstall) {
  goOffline();
  await enterBarcode(sampleBarcodes.filledCookies);
  await getText(t('common.noConnection')).waitFor();
  await capture('offline');
}

export const scenario: Scenario = async ({ openInstall }) => {
  const install = await openInstall();
  await captureCamera(install);
  await captureOffline(install);

  for (const camera of ['undecided', 'denied'] as const) {
    const { t, getText, capture } = await openInstall({ camera });
    await getText(t(`scanner.camera.${camera}.title`)).waitFor();
    await capture(`permission-${camera}`);
  }
};
