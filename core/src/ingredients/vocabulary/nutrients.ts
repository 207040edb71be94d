import type { VocabularyGroup } from '../term.ts';
import { combinePhrases } from './notation.ts';

/** Additives that are also sources of a vitamin or a mineral. */
export const fortificantCodes = new Set(
  `E160a E170 E300 E301 E302 E304 E306 E307 E327 E333 E341 E343 E345 E375 E381 E504 E511 E518 E528 E529 E530
  E578 E579 E580 E585`.split(/\s+/),
);

/** Those that fortify wherever they stand in a list with nutrients, unless a class is stated. */
export const usualFortificantCodes = new Set(['E170', 'E343', 'E345', 'E375', 'E381', 'E530']);

export const nutrients: VocabularyGroup[] = [
  { kind: 'nutrient', additiveCode: 'E300', requiredClass: 'any', phrases: 'vitamina c/vitamin c/vit c' },
  {
    kind: 'nutrient',
    phrases: `vitamina/vitamin/vit, ${combinePhrases('vitamina/vitamin/vit', 'a, b, d, e, k')}, vitamínico/vitamínica,
      minerales/minerals, micronutrientes, nutrientes, fortificado/fortificada/fortified, enriquecido/enriquecida/enriched,
      niacina/niasina/niacin/niacinamida/niacinamide/nicotinamida/ácido nicotínico, tiamina/thiamin/thiamine,
      ácido fólico/folic acid/folato/folate/folacina, piridoxina/pyridoxine, biotina/biotin,
      cianocobalamina/cobalamina/cyanocobalamin, colecalciferol/cholecalciferol/ergocalciferol, retinol/retinilo/retinyl,
      pantotenato/pantothenate/ácido pantoténico/pantotenato de calcio, fitomenadiona/filoquinona/fitonadiona,
      acetato de tocoferol/acetato de alfa tocoferol/acetato de dl alfa tocoferol/tocoferil/tocoferilo/tocopheryl/alfa tocoferol acetato/dl alfa tocoferol acetato,
      hierro/iron/ferroso/ferrous/férrico/ferric, zinc/cinc, calcio/calcium, magnesio/magnesium, potasio/potassium,
      fósforo/phosphorus, yodo/iodine/yoduro/yodato/yodato de potasio/potassium iodate/iodide, flúor/fluoruro/floruro, selenio/selenito/selenato/selenium,
      cobre/copper/cúprico, manganeso/manganese, cromo/chromium, molibdeno/molibdato, colina/choline, inositol,
      ${combinePhrases('sulfato, fumarato, pirofosfato, ortofosfato, fosfato, citrato, bisglicinato', 'ferroso, férrico, de hierro')},
      ${combinePhrases('sulfato de, óxido de, gluconato de, citrato de, lactato de, acetato de', 'zinc, cobre, manganeso')},
      hierro pirofosfato, ferric pyrophosphate, ferric orthophosphate, ferric phosphate, ferrous sulfate, ferrous fumarate, zinc oxide`,
  },
];
