import type { CategoryGroup } from './category-group.ts';

export const groceryGroups = [
  {
    id: 'pantry',
    name: { es: 'Granos y despensa', en: 'Grains and pantry' },
    illustration: 'grains',
    leaves: {
      rice: {
        es: 'Arroz y cereales en grano',
        en: 'Rice and whole grains',
        minimallyProcessedKind: 'grains',
      },
      dryLegumes: {
        es: 'Fríjoles, lentejas y garbanzos secos',
        en: 'Dry beans, lentils and chickpeas',
        minimallyProcessedKind: 'grains',
      },
      pasta: { es: 'Pastas', en: 'Pasta', illustration: 'pasta' },
      flours: { es: 'Harinas', en: 'Flours', illustration: 'flour', minimallyProcessedKind: 'grains' },
      bakingMixes: { es: 'Mezclas para hornear', en: 'Baking mixes', illustration: 'flour' },
      oils: { es: 'Aceites', en: 'Oils', illustration: 'oil', minimallyProcessedKind: 'oils' },
      butter: { es: 'Mantequillas y margarinas', en: 'Butter and margarine', illustration: 'butter' },
    },
  },
  {
    id: 'condiments',
    name: { es: 'Salsas y condimentos', en: 'Sauces and condiments' },
    illustration: 'sauce',
    leaves: {
      ketchup: { es: 'Salsa de tomate y BBQ', en: 'Ketchup and barbecue sauce' },
      mayonnaise: { es: 'Mayonesas y aderezos', en: 'Mayonnaise and dressings' },
      mustard: { es: 'Mostazas', en: 'Mustard' },
      hotSauces: { es: 'Ajíes y salsas picantes', en: 'Hot sauces' },
      cookingSauces: {
        es: 'Salsas para pasta y guisos',
        en: 'Pasta and cooking sauces',
        illustration: 'jar',
      },
      soySauces: { es: 'Salsas de soya y negra', en: 'Soy and Worcestershire sauces' },
      dips: { es: 'Hummus y dips', en: 'Hummus and dips', illustration: 'jar' },
      vinegar: { es: 'Vinagres', en: 'Vinegar', illustration: 'oil' },
      seasonings: { es: 'Caldos y condimentos', en: 'Bouillon and seasonings', illustration: 'sachet' },
      salt: { es: 'Sal', en: 'Salt', illustration: 'salt', notRatedReason: 'salt' },
    },
  },
  {
    id: 'meatAndFish',
    name: { es: 'Carnes y pescados', en: 'Meat and fish' },
    illustration: 'meat',
    leaves: {
      sausages: { es: 'Salchichas y chorizos', en: 'Sausages', illustration: 'sausage' },
      coldCuts: { es: 'Jamones y mortadelas', en: 'Ham and cold cuts', illustration: 'sausage' },
      curedMeats: { es: 'Tocinetas y carnes maduradas', en: 'Bacon and cured meats' },
      meat: { es: 'Carnes y pollo', en: 'Meat and poultry' },
      burgersAndNuggets: { es: 'Hamburguesas y apanados', en: 'Burgers and breaded foods' },
      cannedFish: { es: 'Atún y sardinas', en: 'Canned tuna and sardines', illustration: 'can' },
      seafood: { es: 'Pescados y mariscos', en: 'Fish and seafood', illustration: 'fish' },
      meatSubstitutes: {
        es: 'Tofu y proteínas vegetales',
        en: 'Tofu and meat substitutes',
        illustration: 'vegetable',
      },
    },
  },
  {
    id: 'fruitAndVegetables',
    name: { es: 'Frutas y verduras', en: 'Fruit and vegetables' },
    illustration: 'vegetable',
    leaves: {
      freshFruit: {
        es: 'Frutas frescas y congeladas',
        en: 'Fresh and frozen fruit',
        illustration: 'fruit',
        minimallyProcessedKind: 'produce',
      },
      freshVegetables: {
        es: 'Verduras frescas y congeladas',
        en: 'Fresh and frozen vegetables',
        minimallyProcessedKind: 'produce',
      },
      cannedFruit: { es: 'Frutas en conserva', en: 'Canned fruit', illustration: 'can' },
      cannedVegetables: {
        es: 'Verduras y granos en conserva',
        en: 'Canned vegetables and beans',
        illustration: 'can',
      },
      pickles: { es: 'Aceitunas y encurtidos', en: 'Olives and pickles', illustration: 'jar' },
    },
  },
  {
    id: 'preparedFoods',
    name: { es: 'Comidas listas', en: 'Prepared foods' },
    illustration: 'soup',
    leaves: {
      soups: { es: 'Sopas y cremas', en: 'Soups' },
      readyMeals: { es: 'Platos listos y pizzas', en: 'Ready meals and pizza', illustration: 'pasta' },
      frozenSnacks: {
        es: 'Empanadas y pasabocas congelados',
        en: 'Empanadas and frozen snacks',
        illustration: 'arepa',
      },
    },
  },
  {
    id: 'specialNutrition',
    name: { es: 'Bebés y nutrición especial', en: 'Baby and special nutrition' },
    illustration: 'formula',
    leaves: {
      infantFormula: { es: 'Fórmulas infantiles', en: 'Infant formula', notRatedReason: 'infantFormula' },
      babyFood: { es: 'Compotas y cereales infantiles', en: 'Baby food', illustration: 'jar' },
      proteinPowders: { es: 'Proteínas en polvo', en: 'Protein powders', illustration: 'sachet' },
    },
  },
] as const satisfies CategoryGroup[];
