import type { CategoryGroup } from './category-group.ts';

export const drinkAndDairyGroups = [
  {
    id: 'dairy',
    name: { es: 'Lácteos y huevos', en: 'Dairy and eggs' },
    illustration: 'milk',
    leaves: {
      plainMilk: { es: 'Leche', en: 'Milk', minimallyProcessedKind: 'milk' },
      flavoredMilk: { es: 'Leches saborizadas y avenas', en: 'Flavored milk and oat drinks' },
      milkPowder: {
        es: 'Leche en polvo',
        en: 'Milk powder',
        illustration: 'sachet',
        minimallyProcessedKind: 'milk',
      },
      plantMilk: { es: 'Bebidas vegetales', en: 'Plant-based drinks' },
      plainYogurt: {
        es: 'Yogur natural',
        en: 'Plain yogurt',
        illustration: 'yogurt',
        minimallyProcessedKind: 'yogurt',
      },
      flavoredYogurt: { es: 'Yogur con sabor', en: 'Flavored yogurt', illustration: 'yogurt' },
      kumis: { es: 'Kumis y kéfir', en: 'Kumis and kefir', illustration: 'yogurt' },
      freshCheese: { es: 'Quesos frescos', en: 'Fresh cheese', illustration: 'cheese' },
      meltingCheese: {
        es: 'Quesos mozzarella y tajados',
        en: 'Mozzarella and sliced cheese',
        illustration: 'cheese',
      },
      agedCheese: { es: 'Quesos madurados', en: 'Aged cheese', illustration: 'cheese' },
      creamCheese: { es: 'Quesos para untar', en: 'Cheese spreads', illustration: 'cheese' },
      cream: { es: 'Crema de leche y suero', en: 'Cream and sour cream' },
      eggs: { es: 'Huevos', en: 'Eggs', illustration: 'egg', minimallyProcessedKind: 'eggs' },
    },
  },
  {
    id: 'beverages',
    name: { es: 'Bebidas', en: 'Beverages' },
    illustration: 'soda',
    leaves: {
      water: { es: 'Agua', en: 'Water', illustration: 'water', minimallyProcessedKind: 'water' },
      flavoredWater: { es: 'Aguas saborizadas', en: 'Flavored water', illustration: 'water' },
      sodas: { es: 'Gaseosas', en: 'Sodas' },
      maltDrinks: { es: 'Bebidas de malta', en: 'Malt drinks' },
      juices: { es: 'Jugos y refrescos de fruta', en: 'Juices and fruit drinks', illustration: 'juice' },
      icedTea: { es: 'Té listo para tomar', en: 'Ready-to-drink tea', illustration: 'tea' },
      energyDrinks: { es: 'Bebidas energizantes', en: 'Energy drinks' },
      sportsDrinks: { es: 'Bebidas hidratantes', en: 'Sports drinks', illustration: 'water' },
      drinkMixes: { es: 'Refrescos en polvo', en: 'Drink mixes', illustration: 'sachet' },
      alcoholicDrinks: {
        es: 'Bebidas alcohólicas',
        en: 'Alcoholic drinks',
        illustration: 'beer',
        notRatedReason: 'alcohol',
      },
    },
  },
  {
    id: 'hotDrinks',
    name: { es: 'Café, té y chocolate', en: 'Coffee, tea and cocoa' },
    illustration: 'coffee',
    leaves: {
      coffee: { es: 'Café', en: 'Coffee' },
      coffeeDrinks: { es: 'Capuchinos y bebidas de café', en: 'Coffee drinks and mixes' },
      tea: { es: 'Té y aromáticas', en: 'Tea and herbal infusions', illustration: 'tea' },
      drinkingChocolate: { es: 'Chocolate de mesa', en: 'Drinking chocolate', illustration: 'chocolate' },
      cocoaPowder: { es: 'Cocoa y achocolatados', en: 'Cocoa and chocolate powders', illustration: 'sachet' },
    },
  },
] as const satisfies CategoryGroup[];
