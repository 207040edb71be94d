import { z } from 'zod';
import { allergens } from '../ingredients/types.ts';
import { conditions, diets, type HealthProfile } from './types.ts';

export const maxAvoidedIngredientCount = 30;
export const maxAvoidedIngredientLength = 60;

export const emptyHealthProfile: HealthProfile = {
  allergens: [],
  diets: [],
  conditions: [],
  avoidedIngredients: [],
};

export const avoidedIngredientSchema = z.string().trim().min(1).max(maxAvoidedIngredientLength);

export const healthProfileSchema = z.object({
  allergens: z.array(z.enum(allergens)).max(allergens.length),
  diets: z.array(z.enum(diets)).max(diets.length),
  conditions: z.array(z.enum(conditions)).max(conditions.length),
  avoidedIngredients: z.array(avoidedIngredientSchema).max(maxAvoidedIngredientCount).default([]),
}) satisfies z.ZodType<HealthProfile>;

export function isProfileEmpty(profile: HealthProfile): boolean {
  return [profile.allergens, profile.diets, profile.conditions, profile.avoidedIngredients].every(
    (entries) => entries.length === 0,
  );
}
