import { evaluateAlerts, type Alert, type HealthProfile } from '../alerts/index.ts';
import type { Product } from '../api/products.ts';
import type { Factor, FactorKey } from '../scoring/index.ts';
import { hasMixedBases } from './nutrient-basis.ts';

const maxReasonCount = 2;
const minReasonPoints = 1;

/** These factors are counts, which remain comparable between 100 g and 100 ml. */
const basisIndependentFactors: readonly FactorKey[] = ['additives', 'seals'];

export interface RankedProduct {
  product: Product;
  score: number;
  factors: Factor[];
  /** The rules that the product triggers or that cannot be verified for it, most severe first. */
  alerts: Alert[];
}

export type RecommendationOutcome =
  /** Fewer than two products have a score. */
  | { kind: 'undecided' }
  | { kind: 'tie'; score: number }
  /** `reasons` are the factors in which the winner beats every other scored product, largest lead first. */
  | { kind: 'winner'; winner: RankedProduct; reasons: FactorKey[] };

export type Recommendation = RecommendationOutcome & {
  /** The products with the highest score; empty when undecided. */
  leaders: RankedProduct[];
  unscoredProducts: Product[];
  /** When a leader has alerts: the best-scored product that has none. */
  productWithoutAlerts: Product | null;
};

export function decideRecommendation(products: readonly Product[], profile: HealthProfile): Recommendation {
  const ranking = rankProducts(products, profile);
  const unscoredProducts = products.filter(({ scoreResult }) => scoreResult.status !== 'scored');
  const [first, ...others] = ranking;
  if (!first || others.length === 0) {
    return { kind: 'undecided', leaders: [], unscoredProducts, productWithoutAlerts: null };
  }

  const leaders = ranking.filter(({ score }) => score === first.score);
  const hasLeaderAlerts = leaders.some(({ alerts }) => alerts.length > 0);
  const fallback = hasLeaderAlerts ? ranking.find(({ alerts }) => alerts.length === 0) : undefined;
  const outcome: RecommendationOutcome =
    leaders.length > 1
      ? { kind: 'tie', score: first.score }
      : { kind: 'winner', winner: first, reasons: listReasons(first, others) };
  return { ...outcome, leaders, unscoredProducts, productWithoutAlerts: fallback?.product ?? null };
}

function rankProducts(products: readonly Product[], profile: HealthProfile): RankedProduct[] {
  return products
    .flatMap((product) => {
      if (product.scoreResult.status !== 'scored') return [];
      const { score, factors } = product.scoreResult;
      const alerts = evaluateAlerts(product, profile).filter(({ status }) => status !== 'noMatch');
      return [{ product, score, factors, alerts }];
    })
    .sort((left, right) => right.score - left.score);
}

function listReasons(winner: RankedProduct, others: RankedProduct[]): FactorKey[] {
  const areAmountsComparable = !hasMixedBases([winner, ...others].map(({ product }) => product));
  return winner.factors
    .filter(({ key }) => areAmountsComparable || basisIndependentFactors.includes(key))
    .map((factor) => ({
      key: factor.key,
      lead: Math.min(...others.map((other) => computeLead(factor, other))),
    }))
    .filter(({ lead }) => lead >= minReasonPoints)
    .sort((left, right) => right.lead - left.lead)
    .slice(0, maxReasonCount)
    .map(({ key }) => key);
}

/** Returns 0 when `other` lacks the factor, since an unknown amount is not a worse one. */
function computeLead({ key, points }: Factor, other: RankedProduct): number {
  const otherFactor = other.factors.find((factor) => factor.key === key);
  return otherFactor ? points - otherFactor.points : 0;
}
