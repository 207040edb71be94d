import type { Product } from '../api/products.ts';
import { removeFloatError } from '../nutrients/index.ts';
import type { Factor } from '../scoring/index.ts';

export type Improvement =
  | { kind: 'lessNutrient'; key: 'sugars' | 'saturatedFat' | 'sodium'; percent: number }
  | { kind: 'moreNutrient'; key: 'fiber' | 'protein' }
  | { kind: 'fewerSeals'; count: number }
  | { kind: 'lowerRiskAdditives' }
  | { kind: 'higherScore' };

/** Returns the known difference that earns `alternative` the most points over `product`. */
export function findImprovement(product: Product, alternative: Product): Improvement {
  const alternativeFactors = listFactors(alternative);
  const candidates = listFactors(product).flatMap((factor) => {
    const alternativeFactor = alternativeFactors.find(({ key }) => key === factor.key);
    if (!alternativeFactor || alternativeFactor.points <= factor.points) return [];
    const improvement = compareFactor(factor, alternativeFactor, product, alternative);
    return improvement ? [{ improvement, pointGain: alternativeFactor.points - factor.points }] : [];
  });
  candidates.sort((left, right) => right.pointGain - left.pointGain);
  return candidates[0]?.improvement ?? { kind: 'higherScore' };
}

function listFactors({ scoreResult }: Product): Factor[] {
  return scoreResult.status === 'scored' ? scoreResult.factors : [];
}

/** Returns null when the difference may come from unknown data, or from amounts on different bases. */
function compareFactor(
  { key, value }: Factor,
  alternativeFactor: Factor,
  product: Product,
  alternative: Product,
): Improvement | null {
  if (key === 'additives') {
    return alternative.scoreDetails.isProvisional ? null : { kind: 'lowerRiskAdditives' };
  }
  if (key === 'seals') {
    const { unknownSeals } = alternative.scoreResult;
    const unconfirmedCount = product.scoreResult.seals.filter((seal) => unknownSeals.includes(seal)).length;
    const count = value - alternativeFactor.value - unconfirmedCount;
    return count > 0 ? { kind: 'fewerSeals', count } : null;
  }

  if (product.isLiquid !== alternative.isLiquid || product.preparation !== alternative.preparation)
    return null;
  if (key === 'fiber' || key === 'protein') return { kind: 'moreNutrient', key };
  // Rounding down keeps 100% for an amount of 0.
  const percent = Math.floor(removeFloatError((1 - alternativeFactor.value / value) * 100));
  return percent > 0 ? { kind: 'lessNutrient', key, percent } : null;
}
