import { additiveTraits } from './vocabulary/additives.ts';

/** Returns undefined for an additive that is not always of animal origin. */
export function getAdditiveAnimalOrigin(code: string): { isVegetarian: boolean } | undefined {
  const animal = additiveTraits[code]?.animal;
  return animal && { isVegetarian: animal === 'product' };
}
