import type { Product } from '../api/products.ts';
import { removeFloatError } from '../nutrients/index.ts';
import { parseQuantity, type Quantity } from '../quantity/index.ts';

const sugarsGramsPerTeaspoon = 4;
const dailySodiumLimitMg = 2000;

export interface Portion extends Quantity {
  kind: 'per100' | 'serving' | 'package';
}

type PortionInput = Pick<Product, 'isLiquid' | 'preparation' | 'quantity' | 'servingSize'>;

/** Returns 100 g or ml, followed by the serving and the package where the nutrients can be scaled to them. */
export function listPortions(product: PortionInput): [Portion, ...Portion[]] {
  const unit = product.isLiquid ? 'ml' : 'g';
  const portions: [Portion, ...Portion[]] = [{ kind: 'per100', amount: 100, unit }];
  const isAsSold = product.preparation === 'asSold';

  // A prepared solid's serving size may be its dry weight, whereas a serving in ml is the prepared drink.
  if (product.servingSize && (isAsSold || product.isLiquid)) {
    portions.push({ kind: 'serving', amount: product.servingSize, unit });
  }
  // The net content is as sold, and converting between g and ml would need the density.
  const netContent = isAsSold && product.quantity ? parseQuantity(product.quantity) : null;
  if (netContent?.unit === unit) portions.push({ kind: 'package', ...netContent });
  return portions;
}

export function scaleToPortion(amountPer100: number, portion: Portion): number {
  return removeFloatError((amountPer100 * portion.amount) / 100);
}

export function convertSugarsToTeaspoons(sugarsG: number): number {
  return sugarsG / sugarsGramsPerTeaspoon;
}

export function computeDailySodiumPercent(sodiumMg: number): number {
  return (sodiumMg * 100) / dailySodiumLimitMg;
}
