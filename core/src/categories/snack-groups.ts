import type { CategoryGroup } from './category-group.ts';

export const snackGroups = [
  {
    id: 'bakery',
    name: { es: 'Panadería y arepas', en: 'Bakery and arepas' },
    illustration: 'bread',
    leaves: {
      bread: { es: 'Panes', en: 'Bread' },
      toast: { es: 'Tostadas y calados', en: 'Toast and rusks' },
      arepas: { es: 'Arepas', en: 'Arepas', illustration: 'arepa' },
      tortillas: { es: 'Tortillas', en: 'Tortillas and wraps', illustration: 'arepa' },
      cakes: { es: 'Ponqués y brownies', en: 'Cakes and brownies', illustration: 'cake' },
      pastries: { es: 'Hojaldres y amasijos', en: 'Pastries and cheese breads' },
    },
  },
  {
    id: 'cerealsAndCookies',
    name: { es: 'Cereales y galletas', en: 'Cereals and cookies' },
    illustration: 'cereal',
    leaves: {
      breakfastCereals: { es: 'Cereales para el desayuno', en: 'Breakfast cereals' },
      granola: { es: 'Granolas', en: 'Granola' },
      oats: { es: 'Avena', en: 'Oats', illustration: 'grains', minimallyProcessedKind: 'grains' },
      cerealMixes: {
        es: 'Coladas y avenas con sabor',
        en: 'Flavored oats and porridge mixes',
        illustration: 'sachet',
      },
      cerealBars: { es: 'Barras de cereal y proteína', en: 'Cereal and protein bars', illustration: 'bar' },
      cookies: { es: 'Galletas dulces', en: 'Cookies', illustration: 'cookie' },
      crackers: { es: 'Galletas saladas', en: 'Crackers', illustration: 'cracker' },
    },
  },
  {
    id: 'snacks',
    name: { es: 'Pasabocas', en: 'Snacks' },
    illustration: 'chips',
    leaves: {
      potatoChips: { es: 'Papas fritas', en: 'Potato chips' },
      plantainChips: { es: 'Platanitos y chips de vegetales', en: 'Plantain and vegetable chips' },
      cornSnacks: { es: 'Pasabocas de maíz', en: 'Corn snacks' },
      bakedSnacks: { es: 'Rosquitas, achiras y horneados', en: 'Baked snacks' },
      porkRinds: { es: 'Chicharrones', en: 'Pork rinds' },
      popcorn: { es: 'Crispetas', en: 'Popcorn' },
      plainNuts: {
        es: 'Nueces y semillas naturales',
        en: 'Plain nuts and seeds',
        illustration: 'nuts',
        minimallyProcessedKind: 'nuts',
      },
      seasonedNuts: {
        es: 'Maní y mezclas de nueces',
        en: 'Seasoned nuts and trail mixes',
        illustration: 'nuts',
      },
      driedFruit: { es: 'Frutas deshidratadas', en: 'Dried fruit', illustration: 'fruit' },
    },
  },
  {
    id: 'sweets',
    name: { es: 'Dulces y postres', en: 'Sweets and desserts' },
    illustration: 'candy',
    leaves: {
      chocolates: {
        es: 'Chocolatinas y bombones',
        en: 'Chocolate bars and bonbons',
        illustration: 'chocolate',
      },
      gummies: { es: 'Gomitas y masmelos', en: 'Gummies and marshmallows' },
      candies: { es: 'Caramelos y chupetas', en: 'Candies and lollipops' },
      chewingGum: { es: 'Chicles', en: 'Chewing gum' },
      bocadillo: { es: 'Bocadillos y dulces típicos', en: 'Guava paste and traditional sweets' },
      arequipe: { es: 'Arequipe y leche condensada', en: 'Arequipe and condensed milk', illustration: 'jar' },
      iceCream: { es: 'Helados y paletas', en: 'Ice cream and popsicles', illustration: 'iceCream' },
      desserts: { es: 'Gelatinas y postres', en: 'Gelatin and desserts', illustration: 'yogurt' },
      dessertMixes: {
        es: 'Gelatinas y postres en polvo',
        en: 'Gelatin and dessert mixes',
        illustration: 'sachet',
      },
    },
  },
  {
    id: 'spreads',
    name: { es: 'Untables y endulzantes', en: 'Spreads and sweeteners' },
    illustration: 'jar',
    leaves: {
      jams: { es: 'Mermeladas', en: 'Jams' },
      nutButters: { es: 'Cremas de maní y nueces', en: 'Peanut and nut butters' },
      chocolateSpreads: { es: 'Cremas de chocolate', en: 'Chocolate spreads' },
      syrups: { es: 'Siropes y salsas dulces', en: 'Syrups and dessert sauces', illustration: 'honey' },
      honey: { es: 'Miel de abejas', en: 'Honey', illustration: 'honey', notRatedReason: 'honey' },
      sugar: { es: 'Azúcar', en: 'Sugar', illustration: 'flour', notRatedReason: 'sugar' },
      panela: { es: 'Panela', en: 'Panela', illustration: 'panela', notRatedReason: 'panela' },
      sweeteners: { es: 'Endulzantes', en: 'Tabletop sweeteners', illustration: 'sachet' },
    },
  },
] as const satisfies CategoryGroup[];
