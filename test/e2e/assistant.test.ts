import { sampleBarcodes } from '../../dev/sample-catalog/index.ts';
import { sampleReplyLabels } from '../fakes/fake-assistant.ts';
import { expect, it } from './support/fixtures.ts';
import type { Install } from './support/install.ts';

async function askSuggestedQuestion({ enterBarcode, getButton }: Install) {
  await enterBarcode(sampleBarcodes.filledCookies);
  await getButton('Ask the assistant').click();
  await getButton('Why does it have the sodium seal?').click();
  await getButton('Accept and send').click();
}

it('keeps a reply readable offline after a restart', async ({ openInstall }) => {
  const install = await openInstall({ isSubscribed: true });
  await askSuggestedQuestion(install);
  await install.getText(sampleReplyLabels.en).waitFor();

  install.goOffline();
  await install.restartApp();
  await install.enterBarcode(sampleBarcodes.filledCookies);
  await install.getButton('Ask the assistant').click();

  await expect(install.getText(sampleReplyLabels.en)).toBeVisible();
});

it('sends a reported reply to the moderation queue', async ({ openInstall, server }) => {
  const install = await openInstall({ isSubscribed: true });
  await askSuggestedQuestion(install);

  await install.getButton('Report reply').click();
  await install.page.getByRole('radio', { name: 'It has wrong facts' }).click();
  await install.getButton(install.t('report.send')).click();
  await install.getText(install.t('report.thanksTitle')).waitFor();

  const { rows } = await server.pool.query('SELECT kind, reason, reply FROM reports');
  expect(rows).toEqual([
    { kind: 'assistantReply', reason: 'incorrect', reply: expect.stringContaining(sampleReplyLabels.en) },
  ]);
});
