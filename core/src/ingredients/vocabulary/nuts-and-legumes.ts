import type { VocabularyGroup } from '../term.ts';
import type { Allergen } from '../types.ts';
import { combinePhrases } from './notation.ts';

const peanut = { allergens: ['peanut'] } as const;
const treeNuts = { allergens: ['treeNuts'] } as const;
const soy = { allergens: ['soy'] } as const;
const sesame = { allergens: ['sesame'] } as const;
const allergenName = { kind: 'food', isAllergenName: true, coversAllergen: true } as const;

/** "Leche de almendras" and "peanut butter" have the allergen of their plant, and no milk. */
function describePlantDairy(
  spanishNames: string,
  englishNames: string,
  allergen?: Allergen,
): VocabularyGroup {
  return {
    kind: 'processed',
    allergens: allergen && [allergen],
    hasAllergenFreeVariant: allergen === 'gluten',
    phrases: `${combinePhrases('leche de, leche en polvo de, crema de leche de, mantequilla de', spanishNames)},
      ${combinePhrases(englishNames, 'milk, butter')}`,
  };
}

export const nutsAndLegumes: VocabularyGroup[] = [
  { ...peanut, ...allergenName, phrases: 'maní/cacahuate/cacahuete/manía/peanut/groundnut/arachis' },
  {
    ...treeNuts,
    ...allergenName,
    phrases: `frutos secos/frutas secas de cáscara/frutos de cáscara/frutos con cáscara/nueces de árbol/
      nueces de árboles/tree nuts/treenuts/nuts`,
  },
  {
    ...treeNuts,
    kind: 'food',
    isAllergenName: true,
    phrases: `nuez/nueces/walnut/nuez de nogal/nogal/nuez de castilla, almendra/almond/almendrado/almendrada/amygdalus,
      avellana/hazelnut/filbert/corylus, marañón/anacardo/cashew/merey/nuez de la india/nuez de marañón/castaña de cajú,
      pistacho/pistache/pistachio, macadamia/nuez de macadamia, pecana/pecan/pacana/pecano/nuez pecana,
      nuez del brasil/nuez de brasil/brazil nut/coquito de brasil, piñón/pine nut, castaña/chestnut`,
  },
  { ...treeNuts, kind: 'processed', isGeneric: true, phrases: 'nougat' },
  // Not an allergen's name, because typos of "cuajo" and "cacao" would be corrected to it.
  { ...treeNuts, kind: 'food', phrases: 'cajú' },
  {
    ...treeNuts,
    kind: 'processed',
    phrases: 'mazapán/marzipan, praliné, gianduja/gianduia, nutella, turrón, pesto, frangipane, amaretto',
  },
  {
    ...soy,
    ...allergenName,
    phrases: 'soya/soja/sova/soy/soybean/soyabean/frijol de soya/frijol soya/soy bean/glycine max',
  },
  { ...soy, kind: 'food', phrases: 'edamame, okara' },
  {
    ...soy,
    kind: 'processed',
    phrases: 'tofu, tempeh, natto, isoflavona/isoflavone, carne de soya, queso de soya',
  },
  { ...soy, kind: 'processed', adds: ['salt'], phrases: 'miso, tamari, shoyu, teriyaki, sillao' },
  { ...sesame, ...allergenName, phrases: 'ajonjolí/sésamo/sesame/sesamum' },
  { ...sesame, kind: 'processed', phrases: 'tahini/tahina/tahine, gomasio, halva, hummus/humus, zaatar' },

  describePlantDairy('maní/cacahuate/cacahuete', 'peanut', 'peanut'),
  describePlantDairy(
    'almendra, marañón/anacardo, avellana, nuez, macadamia, pistacho, frutos secos',
    'almond, cashew, hazelnut, nut, macadamia',
    'treeNuts',
  ),
  describePlantDairy('soya/soja', 'soy/soya', 'soy'),
  describePlantDairy('ajonjolí/sésamo', 'sesame', 'sesame'),
  describePlantDairy('avena', 'oat', 'gluten'),
  describePlantDairy('coco, arroz, quinua, girasol, cáñamo, arveja', 'coconut, rice, sunflower, hemp, seed'),
  { ...soy, kind: 'processed', phrases: 'soymilk' },
  { ...treeNuts, kind: 'processed', phrases: 'almondmilk, queso de almendra, queso de marañón' },
  {
    // Each contains the name of an allergen, and is not that allergen.
    kind: 'food',
    phrases: `nuez moscada/nutmeg/nuez de moscada, nuez de coco, nuez de cola/nuez de kola/kola nut, chufa/tiger nut/
      tigernut, castaña de agua/water chestnut, almendra de palma/nuez de palma, almendra de cacao, butternut,
      butter bean, cardo mariano/milk thistle`,
  },
  {
    kind: 'processed',
    phrases: `leche vegetal, queso vegano, crema vegetal, mantequilla vegetal, carne vegetal, coconut cream, creamer,
      crema no láctea, non dairy/nondairy, leche de tigre, leche materna/breast milk`,
  },
];
