import type { AlertRule } from '@pilas/core/alerts';
import type { Product } from '@pilas/core/api';
import type { ScoreResult } from '@pilas/core/scoring';
import type { TFunction } from 'i18next';

export function getProductName(t: TFunction, { name }: Pick<Product, 'name'>): string {
  return name ?? t('common.unnamedProduct');
}

export function getRuleName(t: TFunction, rule: AlertRule): string {
  return rule.kind === 'avoidedIngredient' ? rule.id : t(`common.rules.${rule.id}`);
}

/** The rating word, or the reason that there is none. */
export function describeRating(t: TFunction, result: ScoreResult): string {
  return result.status === 'scored'
    ? t(`common.ratings.${result.rating}`)
    : t(`common.scoreStatus.${result.status}`);
}

/** Says "no seals" only when every seal could be checked. */
export function describeSealCount(t: TFunction, { seals, unknownSeals }: ScoreResult): string {
  if (seals.length > 0) return t('common.sealCount', { count: seals.length });
  return unknownSeals.length > 0 ? t('common.noKnownSeals') : t('common.noSeals');
}

/** The score, the rating and the seal count, in the order in which a screen reader says them. */
export function describeScore(t: TFunction, { scoreResult, scoreDetails }: Product): string {
  const parts = [describeRating(t, scoreResult), describeSealCount(t, scoreResult)];
  if (scoreResult.status === 'scored') {
    parts.unshift(t('common.scoreOutOf100', { score: scoreResult.score }));
    if (scoreDetails.isProvisional) parts.push(t('common.scoreStatus.provisional'));
  }
  return parts.join(', ');
}
