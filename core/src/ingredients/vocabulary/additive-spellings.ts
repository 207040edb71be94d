import { combinePhrases } from './notation.ts';

/** The first word of each entry stands for the others: "benzoato sódico" is "benzoato de sodio". */
export const equivalentWords = `sodio/sódico/sódica, potasio/potásico/potásica, calcio/cálcico/cálcica,
  amonio/amónico, magnesio/magnésico, disódico/disódica/disodio, dióxido/bióxido, ácido/acid, amarillo/amarelo,
  rojo/vermelho, carmín/carmim,
  xantana/xantan/xanthan/xantano/xántica/xanthana/xantham/xantam/xanta/xhanta/zantana`;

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
  E124: 'rojo alimentos 7, 16255, red punzó, red 4r',
  E127: 'rojo alimentos 14, 45430, rojo laca 3',
  E129: 'rojo alimentos 17, rojo 17, 16035, rojo laca 40',
  E132: 'azul alimentos 1, 73015, azul laca 2',
  E133: 'azul alimentos 2, 42090, azul laca 1, bright blue',
  E150a: combinePhrases(caramelColorNames, 'i, clase i, tipo i, clase 1'),
  E150b: combinePhrases(caramelColorNames, 'ii, clase ii, tipo ii, clase 2'),
  E150c: combinePhrases(caramelColorNames, 'iii, clase iii, tipo iii, clase 3'),
  E150d: combinePhrases(caramelColorNames, 'iv, clase iv, tipo iv, clase 4, tipo 4, sulfito amónico'),
  E160a: 'anaranjado alimentos 5, 40800',
  E160b: '75120',
  E160e: 'anaranjado alimentos 6',
  E171: '77891',
  E220: 'dióxido de sulfuro, anhídrido sulfúrico, so2',
  E250: 'nitral, sal de praga, polvo de praga',
  E290: 'gas carbónico, co2',
  E319: 'tbho, tbqh, tehq, tbhd',
  E321: 'bth',
  E322: 'lecticina, leticina',
  E336: 'tartrato monopotásico',
  E341: 'fosfato bicálcico, fosfato diácido de calcio, trifosfato de calcio',
  E385: 'edetato',
  E445: 'rosin glycerol ester, éster de glicerol de resina',
  E471: 'mono glicéridos, mono diglicéridos, monopalmitato de glicerilo, mono y glicéridos, ésteres de glicerol',
  E472a: 'ésteres acéticos',
  E472b: 'ésteres lácticos',
  E472c: 'ésteres cítricos',
  E472e: 'diacetiltartárico, diacetil tartárico',
  E475: 'ácidos grasos de poliglicerol, grasos de poliglicerol, ésteres poliglicerol, poliglicéridos',
  E476: 'ricinoleato de poliglicerol, poliglicerol de ricinoleato, poliglicerol del ácido ricinoleico',
  E477: 'propylene glycol mono and diesters, mono y diésteres de propilenglicol',
  E481: 'lactilato, lactilato de estearoilo',
  E521: 'sulfato de sodio aluminio, sulfato de aluminio sodio',
  E541: 'fosfato de aluminio, fosfato de sodio aluminio, fosfato de aluminio sodio',
  E554: 'silicio aluminato de sodio, silico aluminato de sodio',
  E621: 'monoglutamato',
  E900: 'silicona, dimeticona',
  E904: 'cera laca',
  E950: 'ace k',
  E953: 'isomaltol, isomaltosa',
  E955: 'splenda',
};

/** The additives that are frequent on Colombian labels. Only their names are recovered from heavy OCR damage. */
export const frequentAdditiveCodes = new Set(
  `E100 E102 E110 E120 E127 E129 E133 E160a E171 E200 E202 E211 E223 E250 E260 E270 E282 E296 E297 E300 E304 E306
  E316 E322 E330 E331 E338 E340 E341 E407 E412 E414 E415 E420 E421 E422 E450 E451 E452 E466 E471 E476 E481 E500
  E503 E508 E509 E551 E621 E627 E631 E950 E951 E955 E960 E965 E967 E968 E1200`.split(/\s+/),
);
