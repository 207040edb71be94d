import { findAdditive } from '../additives/index.ts';
import { createTerm, type Term } from './term.ts';
import { additiveTraits } from './vocabulary/additives.ts';

export function createAdditiveTerm(additiveCode: string): Term {
  const additive = findAdditive(additiveCode);
  const adds = [
    ...(additive?.isSweetener ? (['sweetener'] as const) : []),
    ...(/s[oó]di/i.test(additive?.name.es ?? '') ? (['salt'] as const) : []),
  ];
  return createTerm({ kind: 'additive', additiveCode, adds, ...additiveTraits[additiveCode] });
}

/** Returns undefined for an additive that is not always of animal origin. */
export function getAdditiveAnimalOrigin(code: string): { isVegetarian: boolean } | undefined {
  const animal = additiveTraits[code]?.animal;
  return animal && { isVegetarian: animal === 'product' };
}
