/** The first word of each entry stands for the others: "benzoato sódico" is "benzoato de sodio". */
export const equivalentWords = `sodio/sódico/sódica, potasio/potásico/potásica, calcio/cálcico/cálcica,
  amonio/amónico, magnesio/magnésico, disódico/disódica/disodio, dióxido/bióxido,
  xantana/xantan/xanthan/xantano/xántica/xanthana/xantham/xantam/zantana`;

/** The allergenic sources that the name of an additive can state. */
export const sourceAllergenWords = ['soya', 'soja', 'soy', 'soybean', 'huevo', 'egg', 'trigo', 'wheat'];

/** Abbreviations and frequent misspellings, which the additive table does not list as names. */
export const additiveSpellings: Record<string, string> = {
  E319: 'tbho, tbqh',
  E322: 'lecticina, leticina',
  E900: 'silicona',
  E953: 'isomaltol, isomaltosa',
};
