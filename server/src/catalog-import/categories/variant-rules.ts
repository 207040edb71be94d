import type { LeafCategoryId } from '@pilas/core/categories';
import type { PhrasesByCategory } from './name-rules.ts';

const nuts = 'mani, nuez, nueces, almendra, maranon, frutos secos';
const fermentedMilk = 'yogur, yogurt, yogo, yurt, yagur, fermentado, fermentada';
const powder = 'polvo, para preparar';

/** Leading words that need a second phrase anywhere in the name. The first matching entry wins. */
export const genericNouns: Record<string, PhrasesByCategory> = {
  queso: {
    meltingCheese:
      'doble crema, mozzarella, mozarella, mozzarela, pera, siete cueros, oaxaca, americano, fundido, tajado, tajadas',
    creamCheese: 'crema, untable, para untar, esparcible, mascarpone',
    agedCheese: `parmesano, madurado, maduro, holandes, gouda, cheddar, manchego, gruyere, provolone, emmental,
      brie, camembert, azul, paipa, tilsit, edam, colby, muenster, sabana`,
    freshCheese: 'campesino, fresco, costeno, blanco, panela, ricotta, cottage, feta, cuajada',
  },
  salsa: {
    mayonnaise: 'mayonesa, rosada, rosa, tartara, ranch, cesar, de ajo',
    ketchup: 'bbq, barbacoa, ketchup, catsup',
    mustard: 'mostaza',
    soySauces: 'soya, soja, negra, inglesa, teriyaki',
    cookingSauces: 'pasta, bolonesa, bolognesa, napolitana, alfredo, carbonara, bechamel, pesto, pomodoro',
    hotSauces: 'picante, aji, habanero, chipotle, jalapeno, sriracha',
    dips: 'queso',
    syrups: 'chocolate, caramelo, arequipe',
  },
  avena: {
    oats: 'hojuelas, molida, instantanea, integral, sin gluten',
    flavoredMilk: 'vaso, bolsa, botella, alpina, alqueria, colanta',
  },
  mezcla: {
    bakingMixes: 'pancake, hot cake, waffle, torta, brownie, galleta, bunuelo, pandebono, pandeyuca',
    dessertMixes: 'natilla, gelatina, flan, pudin, postre',
    soups: 'sopa',
    cocoaPowder: 'milo, achocolatada',
    drinkMixes: 'bebida, refresco, te',
    seasonedNuts: nuts,
  },
  mix: { seasonedNuts: nuts },
  barra: { cerealBars: 'cereal, granola, proteina, avena, quinua' },
  'alimento lacteo': { flavoredYogurt: fermentedMilk },
  'bebida lactea': { flavoredYogurt: fermentedMilk, flavoredMilk: 'uht, uat, ultra alta, avena' },
  papas: { potatoChips: 'sabor, limon, pollo, bbq, mayonesa, picante, fritas' },
  paleta: { iceCream: 'helado, helada, de agua', candies: 'de caramelo' },
};

/** Moves a product from its category to a neighboring one when its name contains a phrase. */
export const categoryVariants: Partial<Record<LeafCategoryId, PhrasesByCategory>> = {
  plainMilk: {
    arequipe: 'condensada',
    milkPowder: 'polvo, polv',
    flavoredMilk: 'sabor, saborizada, chocolate, fresa, vainilla, achocolatada',
  },
  flavoredYogurt: { kumis: 'kumis, kefir', plainYogurt: 'natural, plain, sin dulce' },
  water: { flavoredWater: 'sabor, saborizada, limon, limonada, manzana, maracuya, frutos, fresa, jamaica' },
  sodas: { maltDrinks: 'malta' },
  energyDrinks: { sportsDrinks: 'gatorade, powerade, hidratante' },
  juices: { drinkMixes: powder, sodas: 'con gas, cola', icedTea: 'te' },
  icedTea: { drinkMixes: powder },
  sportsDrinks: { drinkMixes: powder },
  tea: { drinkMixes: 'ice, instantaneo, polvo' },
  coffee: { coffeeDrinks: 'capuchino, cappuccino, capuccino, mocaccino, latte, con leche' },
  chocolates: {
    cocoaPowder: 'polvo, instantaneo',
    drinkingChocolate: 'mesa, taza, pastilla, clavos, corona, luker, sol',
  },
  cakes: { bakingMixes: 'mezcla, premezcla', iceCream: 'helado' },
  pastries: { bakingMixes: 'mezcla, premezcla' },
  breakfastCereals: { cerealBars: 'barra', babyFood: 'infantil', granola: 'granola, muesli' },
  granola: { cerealBars: 'barra, bar' },
  oats: { cerealMixes: 'sabor, saborizada, vainilla, fresa, canela, chocolate, manzana, azucarada' },
  cookies: {
    crackers: `salada, salad, soda, saltin, saltinas, cracker, ducales, club social, ritz, dux, queso, de arroz,
      de maiz`,
  },
  potatoChips: { frozenSnacks: 'congelada, francesa, precocida' },
  plainNuts: {
    chocolates: 'chocolate',
    seasonedNuts: `sal, salado, salada, salted, confitado, confitada, recubierto, japones, limon, picante,
      enchilado, caramelizado, pasas, miel, dulce, sabor, mezcla, mix`,
  },
  driedFruit: { seasonedNuts: nuts },
  candies: { chewingGum: 'goma de mascar', gummies: 'gomas, gomitas, masmelo' },
  dessertMixes: { bakingMixes: 'pancake, hot cake, waffle, torta, brownie' },
  cannedVegetables: { freshVegetables: 'congelado, congelada' },
  desserts: { dessertMixes: `${powder}, mezcla` },
  honey: { syrups: 'maple, agave, cana, maiz' },
  sugar: { sweeteners: 'stevia, estevia, sucralosa' },
  dryLegumes: {
    cannedVegetables: 'lata, enlatado, antioquenos, con tocino, refritos, salsa, conserva, cocidos',
  },
  flours: { bakingMixes: 'pancakes, hot cakes, leudante, polvo de hornear, mezcla' },
  pasta: { soups: 'instantanea, ramen' },
  ketchup: { cookingSauces: 'pasta, albahaca, napolitana' },
  salt: { seasonings: 'ajo, cebolla, hierbas, especias, apio' },
  burgersAndNuggets: {
    chocolates: 'chocolate',
    meatSubstitutes: 'vegetal, vegana, vegano, veggie, lenteja, quinua, garbanzo',
  },
  sausages: { meatSubstitutes: 'vegetal, vegana, vegano, veggie' },
  readyMeals: { pasta: 'precocida, laminas, doria, monticello' },
};
