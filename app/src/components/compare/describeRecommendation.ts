import type { Product } from '@pilas/core/api';
import type { RankedProduct, Recommendation } from '@pilas/core/comparison';
import type { FactorKey } from '@pilas/core/scoring';
import type { TFunction } from 'i18next';
import { getProductName, getRuleName } from '../../i18n/describeProduct';
import { joinList } from '../../i18n/joinList';
import { summarizeAlerts } from '../summary/AlertMarker';

export interface RecommendationText {
  tone: 'winner' | 'caution' | 'alert' | 'tie' | 'undecided';
  sentence: string;
  /** Qualifications that `sentence` does not already state. */
  notes: string[];
}

const maxNameWordCount = 7;

function getShortName(t: TFunction, product: Product): string {
  const words = getProductName(t, product).split(' ');
  return words.slice(0, maxNameWordCount).join(' ') + (words.length > maxNameWordCount ? '…' : '');
}

/** Adds the brand, or else the barcode, when another of `products` has the same name. */
export function getDistinctName(t: TFunction, product: Product, products: Product[]): string {
  const name = getShortName(t, product);
  const namesakes = products.filter((other) => other !== product && getShortName(t, other) === name);
  if (namesakes.length === 0) return name;
  const hasDistinctBrand = product.brand !== null && namesakes.every(({ brand }) => brand !== product.brand);
  return `${name} (${hasDistinctBrand ? product.brand : product.barcode})`;
}

export function describeRecommendation(
  t: TFunction,
  recommendation: Recommendation,
  products: Product[],
): RecommendationText {
  const getName = (product: Product) => getDistinctName(t, product, products);
  const unscoredNames = joinList(t, recommendation.unscoredProducts.map(getName));
  if (recommendation.kind === 'undecided') {
    return {
      tone: 'undecided',
      sentence: t('compare.recommendation.undecided', { names: unscoredNames }),
      notes: [],
    };
  }

  const text =
    recommendation.kind === 'tie'
      ? describeTie(t, recommendation.leaders, recommendation.score, getName)
      : describeWinner(
          t,
          recommendation.winner,
          recommendation.reasons,
          getName(recommendation.winner.product),
        );
  const notes = [...text.notes];
  if (recommendation.productWithoutAlerts) {
    notes.push(
      t('compare.recommendation.notes.withoutAlerts', { name: getName(recommendation.productWithoutAlerts) }),
    );
  }
  if (unscoredNames) notes.push(t('compare.recommendation.notes.unscored', { names: unscoredNames }));
  return { ...text, notes };
}

function describeTie(
  t: TFunction,
  leaders: RankedProduct[],
  score: number,
  getName: (product: Product) => string,
): RecommendationText {
  const names = joinList(
    t,
    leaders.map(({ product }) => getName(product)),
  );
  const notes = leaders.flatMap(({ product, alerts }) => {
    const name = getName(product);
    const alert = summarizeAlerts(t, alerts)?.text;
    const alertNotes = alert ? [t('compare.recommendation.notes.alert', { name, alert })] : [];
    return [...alertNotes, ...listProvisionalNotes(t, product, name)];
  });
  const hasAlerts = leaders.some(({ alerts }) => alerts.length > 0);
  return {
    tone: hasAlerts ? 'caution' : 'tie',
    sentence: t('compare.recommendation.tie', { names, score }),
    notes,
  };
}

/** A winner with an alert or a provisional score is never called the better choice. */
function describeWinner(
  t: TFunction,
  winner: RankedProduct,
  reasons: FactorKey[],
  name: string,
): RecommendationText {
  const { product, score, alerts } = winner;
  const status = summarizeAlerts(t, alerts)?.status;
  if (status) {
    const ruleNames = alerts
      .filter((alert) => alert.status === status)
      .map(({ rule }) => getRuleName(t, rule).toLowerCase());
    return {
      tone: status === 'contains' ? 'alert' : 'caution',
      sentence: t(`compare.recommendation.${status}`, { name, rules: joinList(t, ruleNames) }),
      notes: listProvisionalNotes(t, product, name),
    };
  }
  if (product.scoreDetails.isProvisional) {
    return { tone: 'caution', sentence: t('compare.recommendation.provisional', { name }), notes: [] };
  }

  const reasonList = joinList(
    t,
    reasons.map((key) => t(`compare.recommendation.reasons.${key}`)),
  );
  const sealCount = product.scoreResult.seals.length;
  return {
    tone: 'winner',
    sentence: reasonList
      ? t('compare.recommendation.byReasons', { name, reasons: reasonList })
      : t('compare.recommendation.byScore', { name, score }),
    notes: sealCount > 0 ? [t('compare.recommendation.notes.seals', { count: sealCount })] : [],
  };
}

function listProvisionalNotes(t: TFunction, product: Product, name: string): string[] {
  return product.scoreDetails.isProvisional ? [t('compare.recommendation.notes.provisional', { name })] : [];
}
