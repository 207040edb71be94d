import type { LeafCategoryId } from '@pilas/core/categories';
import type { NutrientKey } from '@pilas/core/nutrients';
import type { PhraseList } from './phrases.ts';

export type NutrientRanges = Partial<Record<NutrientKey, [min: number, max: number]>>;

export interface PlainFoodRule {
  /** The words that a plain product's name may have, besides its brand and `neutralWords`. */
  words: PhraseList;
  /** A known amount outside its range shows that the product is not the plain food. */
  ranges: NutrientRanges;
  /** The category of a product whose label shows additions. */
  processedCategoryId?: LeafCategoryId;
  /** True where most products have additions, so that an unconfirmed one is in `processedCategoryId`. */
  isUsuallyProcessed?: true;
}

export const neutralWords: PhraseList = `de, del, la, el, en, y, con, sin, para, tipo, x, g, gr, grs, kg, lb, ml, l,
  lt, litro, oz, cc, und, unidades, gramos, bolsa, caja, botella, vaso, frasco, paquete, pack, sixpack, marca,
  exclusiva, premium, natural, organico, organica, organic, ecologico, puro, pura, pure, original, tradicional,
  clasico, clasica, extra, selecto, seleccion, especial, familiar, grande, mini, gluten, free, libre, bio`;

/** In the name of any plain food, these phrases show an addition or a different product. */
export const additionPhrases: PhraseList = `con azucar, con dulce, con sal, azucarada, endulzado, sabor, salsa, almibar,
  frito, frita, apanado, chocolate, cacao, vainilla, crema, cream, queso, cheese, lactea, lacteo, untable,
  rehidratacion, cosmetico, corporal, capilar, facial, micelar, rosas, esencial, inflado, inflada, krispy`;

const dairyWords = `entera, entero, descremada, descremado, semidescremada, semidescremado, semi, parcialmente,
  deslactosada, deslactosado, lactosa, light, grasa, baja, bajo, cabra, vaca, bufala, whole, skim, fat, low`;
const milkWords = `${dairyWords}, leche, milk, uht, uat, larga, vida, pasteurizada, ultrapasteurizada, ultra, alta,
  temperatura, fresca, maxilitro, vitaminas, calcio, fibra, hierro, fortificada, proteina`;
const cerealWords = `arroz, maiz, trigo, avena, quinua, quinoa, cebada, centeno, integral, blanco, blanca, amarillo,
  amarilla, precocida, precocido, fortificada, fortificado, rice, whole, white, brown, grain`;
const dryFoodRanges: NutrientRanges = { energyKcal: [250, 700], sodiumMg: [0, 100], sugarsG: [0, 10] };

/**
 * These categories exempt a product from seals or withhold its score, so they need more evidence than the
 * others: see `confirmPlainFood`.
 */
export const plainFoodRules: Partial<Record<LeafCategoryId, PlainFoodRule>> = {
  plainMilk: {
    words: milkWords,
    ranges: { energyKcal: [25, 110], sugarsG: [0, 6], sodiumMg: [0, 120] },
    processedCategoryId: 'flavoredMilk',
  },
  milkPowder: {
    words: `${milkWords}, polvo, instantanea, klim`,
    ranges: { sugarsG: [25, 60], proteinG: [15, 40] },
  },
  plainYogurt: {
    words: `${dairyWords}, yogur, yogurt, yoghurt, griego, greek, plain, dulce, azucar, anadido, estilo,
      probioticos, cuchareable, bebible, endulzar, artesanal`,
    ranges: { energyKcal: [25, 150], sugarsG: [0, 7] },
    processedCategoryId: 'flavoredYogurt',
    isUsuallyProcessed: true,
  },
  eggs: {
    words: 'huevo, egg, a, aa, aaa, b, jumbo, rojo, blanco, gallina, codorniz, campesino, fresco, pastoreo',
    ranges: { energyKcal: [100, 200], sugarsG: [0, 2], sodiumMg: [0, 200] },
  },
  water: {
    words: `agua, water, gas, mineral, manantial, potable, tratada, purificada, carbonatada, gasificada, carbonico,
      alcalina, sparkling, spring, cristal`,
    ranges: { energyKcal: [0, 1], sugarsG: [0, 0] },
    processedCategoryId: 'flavoredWater',
  },
  oats: {
    words: `${cerealWords}, hojuelas, molida, instantanea, salvado, oats, rolled, quick`,
    ranges: { ...dryFoodRanges, sugarsG: [0, 5] },
    processedCategoryId: 'cerealMixes',
  },
  plainNuts: {
    words: `mani, cacahuate, almendra, nuez, nueces, pistacho, maranon, macadamia, pecan, nogal, brasil, semilla,
      chia, linaza, girasol, calabaza, entera, cruda, crudo, tostado, tostada, molida, laminada, almonds`,
    ranges: { energyKcal: [400, 800], sodiumMg: [0, 50], sugarsG: [0, 10] },
    processedCategoryId: 'seasonedNuts',
    isUsuallyProcessed: true,
  },
  rice: {
    words: `${cerealWords}, semilla, grano, largo, parbolizado, parboiled, basmati, jazmin, arborio, sushi, perlada,
      pira, crispetas, roja, real, super`,
    ranges: dryFoodRanges,
  },
  dryLegumes: {
    words: `frijol, lenteja, garbanzo, arveja, seca, seco, cargamanto, bola, roja, rojo, blanco, blanquillo, negro,
      verde, lima, radical, calima, zaragoza, cabecita, negra, nima`,
    ranges: dryFoodRanges,
  },
  flours: {
    words: `${cerealWords}, harina, flour, fecula, almidon, yuca, almendra, coco, garbanzo, platano, sagu`,
    ranges: dryFoodRanges,
  },
  oils: {
    words: `aceite, oil, oliva, olive, virgen, virgin, extravirgen, girasol, sunflower, canola, soya, maiz, palma,
      coco, coconut, aguacate, avocado, ajonjoli, vegetal, mezcla, refinado, comestible, cocina, spray`,
    ranges: { totalFatG: [80, 100], sodiumMg: [0, 50] },
  },
  freshFruit: {
    words: 'fruta, fresca, congelada',
    ranges: { energyKcal: [0, 200], sodiumMg: [0, 50], sugarsG: [0, 20] },
  },
  freshVegetables: {
    words: 'verdura, vegetales, fresca, congelada',
    ranges: { energyKcal: [0, 150], sodiumMg: [0, 100], totalFatG: [0, 3] },
  },
  honey: {
    words: 'miel, honey, abeja, multifloral, flores, cruda, raw, virgen, silvestre',
    ranges: { energyKcal: [250, 420], totalFatG: [0, 1] },
  },
  sugar: {
    words: `azucar, sugar, blanco, blanca, moreno, morena, refinado, refinada, cana, pulverizada, mascabado, crudo,
      estandar, glass, coco`,
    ranges: { carbohydratesG: [85, 100], totalFatG: [0, 1] },
  },
  panela: {
    words:
      'panela, pulverizada, granulada, molida, polvo, redonda, cuadrada, pastilla, bloque, partida, cubos',
    ranges: { carbohydratesG: [75, 100], totalFatG: [0, 2] },
  },
  salt: {
    words: `sal, salt, refisal, marina, mar, sea, rosada, pink, himalaya, refinada, yodada, fluorada, fina, gruesa,
      mesa, alta, pureza, parrillera, origen`,
    ranges: { energyKcal: [0, 20] },
  },
};
