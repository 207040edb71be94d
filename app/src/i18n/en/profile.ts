import type { profile as spanish } from '../es/profile';

export const profile: typeof spanish = {
  title: 'Profile & Alerts',
  introduction: 'Choose what you avoid and we flag it on every product. It is stored only on your phone.',
  caution: 'A product with no alert may still be unsafe for you: recipes change. Always read the package.',
  groups: {
    allergens: { title: 'Allergies', description: 'We also alert you when the label declares traces.' },
    diets: { title: 'Diets', description: 'We alert you when a product has:' },
    conditions: { title: 'Health conditions', description: 'We alert you when a product has:' },
    avoidedIngredients: {
      title: 'Ingredients to avoid',
      description: 'Add your own words and we look for them in the ingredient list.',
    },
  },
  triggers: {
    gluten: 'Wheat, barley, rye, oats, malt',
    milk: 'Milk, whey, casein, cheese, butter',
    egg: 'Egg, egg white, yolk, albumin',
    peanut: 'Peanuts and peanut products',
    treeNuts: 'Almond, walnut, cashew, hazelnut',
    soy: 'Soy, soy lecithin, tofu',
    fish: 'Tuna, sardine, anchovy and other fish',
    shellfish: 'Shrimp, crab, squid, clam',
    sesame: 'Sesame, tahini',
    sulfites: 'Sulfites and metabisulfites (E220 to E228)',
    vegan: 'Animal ingredients, including milk, egg and honey',
    vegetarian: 'Meat, fish, gelatin, rennet or carmine',
    lowSodium: 'Over {{solid}}\u00a0mg of sodium per 100\u00a0g or ml',
    lowSugar: 'Over {{solid}}\u00a0g of sugars per 100\u00a0g, or {{liquid}}\u00a0g per 100\u00a0ml',
    keto: 'Over {{solid}}\u00a0g of carbohydrates per 100\u00a0g, or {{liquid}}\u00a0g per 100\u00a0ml',
    diabetes: 'A sugars or sweeteners seal, or high sugars if exempt from seals',
    hypertension: 'A sodium seal, or high sodium if exempt from seals',
    highCholesterol: 'A saturated or trans fat seal, or high saturated fat if exempt from seals',
    celiac: 'Gluten or traces of gluten',
  },
  avoided: {
    add: 'Add an ingredient',
    sheetTitle: 'Avoid an ingredient',
    label: 'Ingredient or additive',
    placeholder: 'For example, jengibre',
    hint: 'One at a time, as labels print it. Most labels are in Spanish.',
    submit: 'Add',
    remove: 'Remove {{term}}',
    knownAdditive: 'Additive {{code}}: {{name}}. We also look for its other names.',
    listFull: 'You have reached the limit of {{maxCount}}. Remove one to add another.',
    errors: {
      empty: 'Type the name of an ingredient.',
      tooLong: 'Use at most {{maxLength}} characters.',
      unmatchable: 'Type only the name of one ingredient, such as “jengibre”.',
      duplicate: 'It is already on your list as “{{existingTerm}}”.',
    },
  },
  locked: {
    title: 'Alerts made for you',
    message: 'With a subscription, we tell you when a product conflicts with your allergies, diet or health.',
  },
  inactive: {
    title: 'Your alerts are off',
    message:
      'Your subscription is not active, so we are not checking any product for you. Your profile is kept.',
    action: 'Turn my alerts back on',
  },
};
