/** In the row order of a Colombian nutrition table. */
export const nutrientKeys = [
  'energyKcal',
  'totalFatG',
  'satFatG',
  'transFatG',
  'carbohydratesG',
  'fiberG',
  'sugarsG',
  'addedSugarsG',
  'proteinG',
  'sodiumMg',
] as const;
export type NutrientKey = (typeof nutrientKeys)[number];

/** Amounts per 100 g or 100 ml. `null` means unknown, never zero. */
export type NutrientAmounts = Record<NutrientKey, number | null>;

export type Nutrients = NutrientAmounts & { hasSweeteners: boolean | null };

export const unknownNutrientAmounts: NutrientAmounts = {
  energyKcal: null,
  totalFatG: null,
  satFatG: null,
  transFatG: null,
  carbohydratesG: null,
  fiberG: null,
  sugarsG: null,
  addedSugarsG: null,
  proteinG: null,
  sodiumMg: null,
};

/** The largest physically possible amounts per 100 g. Pure salt is 40% sodium. */
export const maxNutrientAmounts: Record<NutrientKey, number> = {
  energyKcal: 950,
  totalFatG: 100,
  satFatG: 100,
  transFatG: 100,
  carbohydratesG: 100,
  fiberG: 100,
  sugarsG: 100,
  addedSugarsG: 100,
  proteinG: 100,
  sodiumMg: 40_000,
};

/** Sets the unknown parts of a total of 0 to 0: no fat implies no saturated fat. */
export function fillImpliedZeros<Amounts extends NutrientAmounts>(amounts: Amounts): Amounts {
  const impliedFat = amounts.totalFatG === 0 ? 0 : null;
  const impliedSugars = amounts.carbohydratesG === 0 ? 0 : null;
  return {
    ...amounts,
    satFatG: amounts.satFatG ?? impliedFat,
    transFatG: amounts.transFatG ?? impliedFat,
    sugarsG: amounts.sugarsG ?? impliedSugars,
  };
}
