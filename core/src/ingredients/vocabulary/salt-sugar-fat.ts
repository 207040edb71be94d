import type { VocabularyGroup } from '../term.ts';
import { combinePhrases } from './notation.ts';

export const saltSugarFat: VocabularyGroup[] = [
  { kind: 'food', adds: ['salt'], phrases: 'sal/salt/cloruro de sodio/sodium chloride/nacl' },
  {
    kind: 'processed',
    adds: ['salt'],
    phrases: 'salmuera/brine, salado/salada/salted,  consomé, encurtido/pickle',
  },
  {
    kind: 'food',
    adds: ['sugar'],
    phrases: `azúcar/sugar/sacarosa/sucrose/azúcar de caña/cane sugar, panela/piloncillo/chancaca/panela de caña,
      miel de caña/miel de panela/melado/melao/melaza/molasses`,
  },
  {
    kind: 'processed',
    adds: ['sugar'],
    phrases: `jarabe/sirope/syrup, almíbar, glucosa/glucose, dextrosa/dextrose, fructosa/fructose/fructuosa/levulosa,
      maltosa/maltose, galactosa, trehalosa, isomaltulosa/palatinose, cocada, jmaf, agave, maple/arce, ${combinePhrases('miel de', 'agave, maple, arce, maíz, yacón')},
      azucarado/azucarada/endulzado/endulzada/sweetened, caramelizado/caramelizada/garapiñado, confitado/confitada/candied,
      cristalizado/cristalizada, glaseado/glaseada, mermelada/jam/confitura, jalea/jelly, bocadillo, con dulce, dulce de,
      acaramelado/acaramelada, tagatosa, ${combinePhrases('preparado de, salsa de', 'fruta, fresa, mora, melocotón, durazno')},
      néctar, masmelo/malvavisco/marshmallow, fondant, grajea/gragea, candy, confite, jugo de caña/cane juice/guarapo,
      ${combinePhrases('jugo, zumo', 'concentrado')}, concentrado de jugo, concentrado de fruta, juice concentrate`,
  },
  {
    kind: 'processed',
    adds: ['sugar'],
    isCompound: true,
    phrases: 'chocolate/chocolatina, cobertura/coating',
  },
  {
    kind: 'processed',
    adds: ['sweetener'],
    phrases: `poliol/polialcohol/alcohol polihídrico/alcohol de azúcar/sugar alcohol,
      fruto del monje/fruta del monje/monk fruit/luo han guo/siraitia/mogrósido, fenilcetonúricos/phenylketonurics,
      ${combinePhrases('endulzante', 'artificial/no calórico/sin calorías')}`,
  },
  { kind: 'additiveClass', adds: ['sweetener'], phrases: 'edulcorante/sweetener' },
  { kind: 'form', adds: ['fat'], phrases: 'aceite/oil, grasa/fat, oleína/olein, estearina/stearin' },
  {
    kind: 'processed',
    adds: ['fat'],
    phrases: `margarina/margarine, shortening, manteca vegetal, manteca de cacao/mantequilla de cacao/cocoa butter/
      cacao butter, manteca de karité/shea butter, frito/frita/fried/prefrito/prefrita, triglicéridos/mct,
      en aceite/in oil, hidrogenado/hidrogenada/hydrogenated, interesterificado/interesterificada`,
  },
  {
    kind: 'descriptor',
    phrases: `${combinePhrases('0, cero, zero, bajo en, baja en, reducido en, reducida en, low, reduced', 'grasa, azúcar, sal, sodio, fat, sugar, sodium')},
      materia grasa, nonfat, lowfat, unsalted, unsweetened, aceite esencial, essential oil`,
  },
];
