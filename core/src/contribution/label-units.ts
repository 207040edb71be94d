import {
  convertKilojoulesToKcal,
  convertSaltGramsToSodiumMg,
  nutrientKeys,
  removeFloatError,
  type NutrientKey,
} from '../nutrients/index.ts';

/** The unit of each row on a Colombian label. It is the stored unit, except for trans fat. */
export const labelUnits = {
  energyKcal: 'kcal',
  totalFatG: 'g',
  satFatG: 'g',
  transFatG: 'mg',
  carbohydratesG: 'g',
  fiberG: 'g',
  sugarsG: 'g',
  addedSugarsG: 'g',
  proteinG: 'g',
  sodiumMg: 'mg',
} as const satisfies Record<NutrientKey, string>;

/** `saltG` is grams of salt, which imported labels state instead of sodium. */
export type AmountUnit = 'kcal' | 'kJ' | 'g' | 'mg' | 'saltG';

/** Converts an amount in `unit` to the stored unit of `key`. Returns null if `unit` cannot measure `key`. */
export function convertToStoredUnit(key: NutrientKey, amount: number, unit: AmountUnit): number | null {
  if (key === 'energyKcal') {
    if (unit === 'kJ') return convertKilojoulesToKcal(amount);
    return unit === 'kcal' ? amount : null;
  }
  if (key === 'sodiumMg') {
    if (unit === 'saltG') return convertSaltGramsToSodiumMg(amount);
    if (unit === 'g') return removeFloatError(amount * 1000);
    return unit === 'mg' ? amount : null;
  }
  if (unit === 'mg') return removeFloatError(amount / 1000);
  return unit === 'g' ? amount : null;
}

/** Converts a stored amount to `labelUnits[key]`. */
export function convertToLabelUnit(key: NutrientKey, storedAmount: number): number {
  return key === 'transFatG' ? removeFloatError(storedAmount * 1000) : storedAmount;
}

/** Keeps 15 significant digits, because rounding further could move a ratio across a seal threshold. */
export function convertServingToPer100(amount: number, servingSize: number): number {
  return Number(((amount * 100) / servingSize).toPrecision(15));
}

export function mapNutrients<Value>(getValue: (key: NutrientKey) => Value): Record<NutrientKey, Value> {
  const values = {} as Record<NutrientKey, Value>;
  for (const key of nutrientKeys) values[key] = getValue(key);
  return values;
}
