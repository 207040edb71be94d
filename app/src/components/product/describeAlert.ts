import type { Alert, AlertEvidence } from '@pilas/core/alerts';
import type { TFunction } from 'i18next';
import { getRuleName } from '../../i18n/describeProduct';
import type { Formatters } from '../../i18n/formatters';
import { describeBasis, formatNutrientAmount } from '../../i18n/formatAmounts';
import { joinList } from '../../i18n/joinList';

/** An alert that has something to report. */
export type ReportedAlert = Exclude<Alert, { status: 'noMatch' }>;

function describeAlertTitle(t: TFunction, { rule, status }: ReportedAlert): string {
  const name = getRuleName(t, rule).toLowerCase();
  const namesIngredient = rule.kind === 'allergen' || rule.kind === 'avoidedIngredient';
  if (namesIngredient || status === 'cannotVerify') return t(`product.alerts.${status}`, { name });
  return t(status === 'contains' ? 'product.alerts.ruleContains' : 'product.alerts.ruleTraces', { name });
}

function describeAlertEvidence(
  t: TFunction,
  formatters: Formatters,
  alert: ReportedAlert,
  isLiquid: boolean,
): string {
  return alert.status === 'cannotVerify'
    ? t(`product.alerts.cannotVerifyReasons.${alert.reason}`)
    : describeEvidence(t, formatters, alert.evidence, isLiquid);
}

/** Returns one entry for each triggered alert, then one for each reason that rules cannot be verified. */
export function listAlertEntries(t: TFunction, formatters: Formatters, alerts: Alert[], isLiquid: boolean) {
  const reportedAlerts = alerts.filter((alert) => alert.status !== 'noMatch');
  const unverifiedAlerts = reportedAlerts.filter((alert) => alert.status === 'cannotVerify');

  const triggeredEntries = reportedAlerts
    .filter(({ status }) => status !== 'cannotVerify')
    .map((alert) => ({
      key: `${alert.rule.kind}:${alert.rule.id}`,
      status: alert.status,
      title: describeAlertTitle(t, alert),
      evidence: describeAlertEvidence(t, formatters, alert, isLiquid),
    }));
  const unverifiedEntries = [...new Set(unverifiedAlerts.map(({ reason }) => reason))].map((reason) => {
    const ruleNames = unverifiedAlerts
      .filter((alert) => alert.reason === reason)
      .map(({ rule }) => getRuleName(t, rule).toLowerCase());
    return {
      key: reason,
      status: 'cannotVerify' as const,
      title: t('product.alerts.cannotVerify', { name: joinList(t, ruleNames) }),
      evidence: t(`product.alerts.cannotVerifyReasons.${reason}`),
    };
  });
  return [...triggeredEntries, ...unverifiedEntries];
}

function describeEvidence(t: TFunction, formatters: Formatters, evidence: AlertEvidence, isLiquid: boolean) {
  switch (evidence.kind) {
    case 'text': {
      const phrases = evidence.phrases.map((phrase) => t('product.quotedPhrase', { phrase }));
      return t('product.alerts.evidence.text', { phrases: joinList(t, phrases) });
    }
    case 'tag':
      return t('product.alerts.evidence.tag');
    case 'seal': {
      const sealNames = evidence.seals.map((seal) => t(`common.seals.${seal}`).toLowerCase());
      return t('product.alerts.evidence.seal', { seals: joinList(t, sealNames) });
    }
    case 'nutrient':
      return t('product.alerts.evidence.nutrient', {
        nutrient: t(`common.nutrients.${evidence.nutrient}`),
        value: formatNutrientAmount(formatters, evidence.nutrient, evidence.value),
        limit: formatNutrientAmount(formatters, evidence.nutrient, evidence.limit),
        basis: describeBasis(t, isLiquid),
      });
  }
}
