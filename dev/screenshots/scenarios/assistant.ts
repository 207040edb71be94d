import { sampleBarcodes } from '../../sample-catalog/sample-barcodes.ts';
import type { Scenario, ScenarioInstall } from '../scenario.ts';

const assistantPath = /^\/assistant/;

async function openChat({ t, getButton, enterBarcode }: ScenarioInstall, barcode: string) {
  await enterBarcode(barcode);
  await getButton(t('product.actions.askAssistant')).click();
  await getButton(t('assistant.composer.send')).waitFor();
}

function typeQuestion({ page, t }: ScenarioInstall, text: string) {
  return page.getByRole('textbox', { name: t('assistant.composer.label') }).fill(text);
}

async function askQuestion(install: ScenarioInstall, text: string, expectedText: string) {
  await typeQuestion(install, text);
  await install.getButton(install.t('assistant.composer.send')).click();
  await install.getText(expectedText).waitFor();
}

async function captureFirstQuestion(install: ScenarioInstall) {
  const { page, t, getButton, getText, delayResponses, capture } = install;
  await getButton(t('assistant.suggestions.alternatives')).waitFor();
  await capture('empty');

  await getButton(t('assistant.suggestions.seals.sodium')).click();
  await getText(t('assistant.notice.title')).waitFor();
  await capture('notice');

  const restoreResponses = delayResponses(assistantPath);
  await getButton(t('assistant.notice.accept')).click();
  await page.getByRole('progressbar', { name: t('assistant.typing') }).waitFor();
  await capture('typing');

  restoreResponses();
  await getButton(t('assistant.report.action')).waitFor();
  await capture('reply');

  await getButton(t('assistant.report.action')).click();
  await getText(t('assistant.report.reasons.unsafe')).waitFor();
  await capture('report');
  await getButton(t('common.close')).click();
}

async function captureLongReply(install: ScenarioInstall) {
  const { t, stubResponses, capture } = install;
  const reply = Array.from({ length: 12 }, (_, index) => `${index + 1}. ${t('common.disclaimer')}`).join(
    '\n\n',
  );
  const restoreResponses = stubResponses(assistantPath, { reply, referral: null, remainingMessageCount: 38 });
  await askQuestion(install, t('assistant.suggestions.alternatives'), `12. ${t('common.disclaimer')}`);
  await capture('long-reply');
  restoreResponses();
}

async function captureReferrals(install: ScenarioInstall) {
  const { t, capture } = install;
  await askQuestion(
    install,
    '¿Cuánta insulina me pongo si me las como?',
    t('assistant.referralTitles.medical'),
  );
  await capture('medical-referral');

  await askQuestion(install, 'A mi hijo se le hincharon los labios', t('assistant.referralTitles.emergency'));
  await capture('emergency');
}

async function captureFailures(install: ScenarioInstall) {
  const { t, goOffline, goOnline, getButton, getText, stubResponses, failResponses, capture } = install;
  goOffline();
  await askQuestion(install, t('assistant.suggestions.lunchbox'), t('common.noConnection'));
  await capture('offline');

  goOnline();
  stubResponses(assistantPath, { reply: t('common.disclaimer'), remainingMessageCount: 3 });
  await getButton(t('common.retry')).click();
  await getText(t('assistant.quota.remaining', { count: 3 })).waitFor();
  await capture('few-messages-left');

  failResponses(assistantPath, 429, 'installLimitReached');
  await askQuestion(install, t('assistant.suggestions.allergens'), t('assistant.quota.limitReached'));
  await capture('limit-reached');
}

async function captureOptions({ t, getButton, getText, capture }: ScenarioInstall) {
  await getButton(t('assistant.options.title')).click();
  await getText(t('assistant.profile.title')).waitFor();
  await capture('options');

  await getButton(t('assistant.options.deleteChat')).click();
  await getText(t('assistant.options.deleteTitle')).waitFor();
  await capture('delete');
}

export const scenario: Scenario = async ({ openInstall }) => {
  const install = await openInstall({ isSubscribed: true });
  const { page, t, getButton, getText, capture } = install;
  await openChat(install, sampleBarcodes.longName);
  await typeQuestion(install, `${t('assistant.suggestions.alternatives')} `.repeat(40).slice(0, 950));
  await capture('long-name-and-draft');

  await install.restartApp();
  await openChat(install, sampleBarcodes.filledCookies);
  await captureFirstQuestion(install);
  await captureLongReply(install);
  await captureReferrals(install);
  await captureFailures(install);
  await captureOptions(install);

  await install.updateStore({ isSubscribed: false });
  await install.restartApp();
  await install.openTab('History');
  await page.getByRole('button', { name: /^Galletas rellenas de chocolate/ }).click();
  await getButton(t('product.actions.askAssistant')).click();
  await getText(t('assistant.subscriptionEnded')).waitFor();
  await capture('subscription-ended');
};
