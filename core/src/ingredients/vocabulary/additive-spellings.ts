import { combinePhrases } from './notation.ts';

/** The first word of each entry stands for the others: "benzoato sódico" is "benzoato de sodio". */
export const equivalentWords = `sodio/sódico/sódica, potasio/potásico/potásica, calcio/cálcico/cálcica,
  amonio/amónico, magnesio/magnésico, disódico/disódica/disodio, dióxido/bióxido, ácido/acid,
  xantana/xantan/xanthan/xantano/xántica/xanthana/xantham/xantam/zantana`;

/** The allergenic sources that the name of an additive can state. */
export const sourceAllergenWords = ['soya', 'soja', 'soy', 'soybean', 'huevo', 'egg', 'trigo', 'wheat'];

const caramelColorNames = 'color caramelo, colorante caramelo';

/** Color Index names and numbers, abbreviations and frequent misspellings, which the additive table omits. */
export const additiveSpellings: Record<string, string> = {
  E100: '75300',
  E102: 'amarillo alimentos 4, 19140, amarillo laca 5',
  E110: 'amarillo alimentos 3, 15985, amarillo laca 6',
  E120: 'rojo 4 natural, 75470',
  E122: 'rojo alimentos 3, 14720',
  E123: 'rojo alimentos 9, 16185',
  E124: 'rojo alimentos 7, 16255, red punzó',
  E127: 'rojo alimentos 14, 45430, rojo laca 3',
  E129: 'rojo alimentos 17, rojo 17, 16035, rojo laca 40',
  E132: 'azul alimentos 1, 73015, azul laca 2',
  E133: 'azul alimentos 2, 42090, azul laca 1, bright blue',
  E150a: combinePhrases(caramelColorNames, 'i, clase i, tipo i, clase 1'),
  E150b: combinePhrases(caramelColorNames, 'ii, clase ii, tipo ii, clase 2'),
  E150c: combinePhrases(caramelColorNames, 'iii, clase iii, tipo iii, clase 3'),
  E150d: combinePhrases(caramelColorNames, 'iv, clase iv, tipo iv, clase 4, tipo 4'),
  E160a: 'anaranjado alimentos 5, 40800',
  E160b: '75120',
  E160e: 'anaranjado alimentos 6',
  E171: '77891',
  E220: 'dióxido de sulfuro, so2',
  E290: 'gas carbónico, co2',
  E319: 'tbho, tbqh',
  E322: 'lecticina, leticina',
  E336: 'tartrato monopotásico',
  E385: 'edetato',
  E471: 'mono glicéridos, mono diglicéridos, monopalmitato de glicerilo, mono y glicéridos',
  E472a: 'ésteres acéticos',
  E472b: 'ésteres lácticos',
  E472c: 'ésteres cítricos',
  E472e: 'diacetiltartárico, diacetil tartárico',
  E475: 'ácidos grasos de poliglicerol, grasos de poliglicerol, ésteres poliglicerol, poliglicéridos',
  E476: 'ricinoleato de poliglicerol, poliglicerol de ricinoleato, poliglicerol del ácido ricinoleico',
  E481: 'lactilato, lactilato de estearoilo',
  E541: 'fosfato de aluminio',
  E554: 'silicio aluminato de sodio, silico aluminato de sodio',
  E621: 'monoglutamato',
  E900: 'silicona, dimeticona',
  E953: 'isomaltol, isomaltosa',
};
