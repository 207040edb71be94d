import type { VocabularyGroup } from '../term.ts';
import { additiveTerms } from './additives.ts';
import { animals } from './animals.ts';
import { cereals } from './cereals.ts';
import { descriptors } from './descriptors.ts';
import { foreignAllergens } from './foreign-allergens.ts';
import { grammar } from './grammar.ts';
import { milkAndEgg } from './milk-and-egg.ts';
import { nutrients } from './nutrients.ts';
import { nutsAndLegumes } from './nuts-and-legumes.ts';
import { plantFoods } from './plant-foods.ts';
import { saltSugarFat } from './salt-sugar-fat.ts';

export const vocabulary: VocabularyGroup[] = [
  ...descriptors,
  ...foreignAllergens,
  ...grammar,
  ...plantFoods,
  ...nutrients,
  ...saltSugarFat,
  ...additiveTerms,
  ...cereals,
  ...milkAndEgg,
  ...nutsAndLegumes,
  ...animals,
];
