import type { LeafCategoryId } from '@pilas/core/categories';

type CategorySet = ReadonlySet<LeafCategoryId | null>;

export const liquidCategories: CategorySet = new Set<LeafCategoryId>([
  'plainMilk',
  'flavoredMilk',
  'plantMilk',
  'water',
  'flavoredWater',
  'sodas',
  'maltDrinks',
  'juices',
  'icedTea',
  'energyDrinks',
  'sportsDrinks',
  'alcoholicDrinks',
]);

/** Sold by volume or by mass, so the label's unit decides. Every category in neither set is solid. */
export const liquidOrSolidCategories: CategorySet = new Set<LeafCategoryId>([
  'plainYogurt',
  'flavoredYogurt',
  'kumis',
  'cream',
  'coffee',
  'coffeeDrinks',
  'tea',
  'syrups',
  'sweeteners',
  'oils',
  'hotSauces',
  'soySauces',
  'vinegar',
  'soups',
  'infantFormula',
  'babyFood',
]);

/** Products that become a drink. Their values per 100 ml describe the prepared drink. */
export const drinkBaseCategories: CategorySet = new Set<LeafCategoryId>([
  'milkPowder',
  'drinkMixes',
  'drinkingChocolate',
  'cocoaPowder',
  'cerealMixes',
  'proteinPowders',
]);

/** No ready-to-eat product of these categories has this much energy: it is the dry form. */
export const minPowderEnergyKcal = 250;
export const powderCategoryIds: Partial<Record<LeafCategoryId, LeafCategoryId>> = {
  plainMilk: 'milkPowder',
  flavoredMilk: 'cocoaPowder',
  flavoredWater: 'drinkMixes',
  juices: 'drinkMixes',
  icedTea: 'drinkMixes',
  sportsDrinks: 'drinkMixes',
  desserts: 'dessertMixes',
};

/** The category of a product that is sold by volume, although its name or tags suggest a solid. */
export const readyToDrinkCategoryIds: Partial<Record<LeafCategoryId, LeafCategoryId>> = {
  tea: 'icedTea',
  coffee: 'coffeeDrinks',
  oats: 'flavoredMilk',
  cocoaPowder: 'flavoredMilk',
};

/** Less energy per 100 g than this shows that the values are per serving, or for the prepared food. */
export const minEnergyKcal: Partial<Record<LeafCategoryId, number>> = {
  plainMilk: 20,
  flavoredMilk: 20,
  milkPowder: 250,
  agedCheese: 180,
  meltingCheese: 130,
  drinkingChocolate: 250,
  cocoaPowder: 180,
  bread: 140,
  toast: 250,
  cakes: 180,
  breakfastCereals: 220,
  granola: 250,
  oats: 250,
  cerealMixes: 250,
  cerealBars: 220,
  cookies: 280,
  crackers: 280,
  potatoChips: 300,
  plantainChips: 300,
  cornSnacks: 300,
  bakedSnacks: 250,
  porkRinds: 300,
  popcorn: 250,
  plainNuts: 300,
  seasonedNuts: 300,
  driedFruit: 180,
  chocolates: 280,
  gummies: 150,
  candies: 150,
  bocadillo: 180,
  arequipe: 150,
  nutButters: 350,
  chocolateSpreads: 300,
  rice: 250,
  flours: 250,
  bakingMixes: 250,
  oils: 700,
  butter: 200,
  proteinPowders: 250,
};

/** Always made with salt: a near-zero sodium value was typed in the wrong unit, or stands for "unknown". */
export const saltedCategories: CategorySet = new Set<LeafCategoryId>([
  'meltingCheese',
  'agedCheese',
  'creamCheese',
  'sausages',
  'coldCuts',
  'curedMeats',
  'burgersAndNuggets',
  'soySauces',
  'mayonnaise',
  'mustard',
  'pickles',
  'porkRinds',
  'readyMeals',
]);

/** The only categories in which a very high sodium value can be true. */
export const concentratedCategories: CategorySet = new Set<LeafCategoryId>([
  'salt',
  'seasonings',
  'soups',
  'soySauces',
  'hotSauces',
  'cookingSauces',
  'drinkMixes',
]);

/** The only solids whose label can state 0 kcal. */
export const energyFreeCategories: CategorySet = new Set<LeafCategoryId>([
  'salt',
  'sweeteners',
  'syrups',
  'coffee',
  'tea',
  'drinkMixes',
  'seasonings',
  'vinegar',
  'hotSauces',
  'mustard',
  'soySauces',
  'pickles',
]);

/** Never made of a single ingredient. */
export const compositeCategories: CategorySet = new Set<LeafCategoryId>([
  'flavoredMilk',
  'flavoredYogurt',
  'flavoredWater',
  'sodas',
  'maltDrinks',
  'energyDrinks',
  'sportsDrinks',
  'drinkMixes',
  'bread',
  'toast',
  'cakes',
  'pastries',
  'granola',
  'cerealBars',
  'cookies',
  'crackers',
  'potatoChips',
  'cornSnacks',
  'gummies',
  'candies',
  'arequipe',
  'iceCream',
  'desserts',
  'jams',
  'chocolateSpreads',
  'bakingMixes',
  'ketchup',
  'mayonnaise',
  'sausages',
  'coldCuts',
  'soups',
  'readyMeals',
  'frozenSnacks',
  'meltingCheese',
  'agedCheese',
]);
