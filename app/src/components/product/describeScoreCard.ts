import type { Product } from '@pilas/core/api';
import { findMainReasons } from '@pilas/core/explanation';
import type { TFunction } from 'i18next';
import { describeScore, getProductName } from '../../i18n/describeProduct';
import { joinList } from '../../i18n/joinList';

/** One sentence with the main reasons for the score, or with the reason that there is none. */
export function describeMainReasons(t: TFunction, { scoreResult, scoreDetails }: Product): string {
  if (scoreDetails.notRatedReason) return t(`product.reasons.notRated.${scoreDetails.notRatedReason}`);
  if (scoreResult.status !== 'scored') {
    const nutrients = scoreDetails.missingNutrients.map((key) => t(`common.nutrients.${key}`).toLowerCase());
    return t('product.reasons.missing', { nutrients: joinList(t, nutrients) });
  }

  const reasons = findMainReasons(scoreResult);
  if (scoreDetails.isProvisional && reasons?.kind !== 'penalties') return t('product.reasons.provisional');
  if (!reasons) return t('product.reasons.none');
  const factors = reasons.keys.map((key) => t(`product.reasons.factors.${key}`));
  return t(`product.reasons.${reasons.kind}`, { factors: joinList(t, factors) });
}

/** Omits the personal alerts, which would disclose the health profile. */
export function createShareText(t: TFunction, product: Product): string {
  return [
    [getProductName(t, product), product.brand].filter(Boolean).join(' · '),
    describeScore(t, product),
    ...product.scoreResult.seals.map((seal) => `• ${t(`common.seals.${seal}`)}`),
    t('product.header.shareFooter', { barcode: product.barcode }),
  ].join('\n');
}
