export const kcalPerGram = { carbohydrate: 4, protein: 4, fat: 9 } as const;

const kilojoulesPerKcal = 4.184;
const sodiumMgPerSaltGram = 400;

/** Removes binary floating-point error, so that 1.1 * 9 equals 9.9. */
export function removeFloatError(value: number): number {
  return Math.round(value * 1e9) / 1e9;
}

/** Rounds to whole kcal, the precision at which labels state energy. */
export function convertKilojoulesToKcal(kilojoules: number): number {
  return Math.round(kilojoules / kilojoulesPerKcal);
}

export function convertSaltGramsToSodiumMg(saltGrams: number): number {
  return removeFloatError(saltGrams * sodiumMgPerSaltGram);
}
