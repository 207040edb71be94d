import type { VocabularyGroup } from '../term.ts';

const foreign = { kind: 'food', isForeign: true } as const;

/** Portuguese, French, Italian and German. They raise alerts, and never help to make a list usable. */
export const foreignAllergens: VocabularyGroup[] = [
  {
    ...foreign,
    allergens: ['gluten'],
    phrases: `centeio, de aveia, de blé, froment, seigle, avoine, épeautre, frumento, grano tenero, grano duro, orzo,
      segale, glutine, weizen, weizenmehl, gerste, gerstenmalz, roggen, hafer, dinkel`,
  },
  {
    ...foreign,
    allergens: ['milk'],
    animal: 'product',
    phrases: `leite, queijo, manteiga, soro, iogurte, requeijão, lait, beurre, fromage, lactosérum, latte, formaggio, panna,
      lattosio, milch, vollmilch, magermilch, milchpulver, vollmilchpulver, magermilchpulver, sahne, käse, molke`,
  },
  { ...foreign, allergens: ['egg'], animal: 'product', phrases: 'ovo, oeuf, œuf, uova, uovo, eier, vollei' },
  { ...foreign, allergens: ['peanut'], phrases: 'amendoim, arachide, arachidi, erdnuss, erdnüsse' },
  {
    ...foreign,
    allergens: ['treeNuts'],
    phrases: `amêndoa, castanha, nozes, amande, noisette, noix, fruits à coque, mandorle, nocciole, noci,
      frutta a guscio, mandeln, haselnüsse, schalenfrüchte`,
  },
  { ...foreign, allergens: ['soy'], phrases: 'di soia, sojalecithin' },
  { ...foreign, allergens: ['sesame'], phrases: 'gergelim' },
  { ...foreign, allergens: ['fish'], animal: 'flesh', phrases: 'peixe, atum, poisson, thon, tonno, fisch' },
  {
    ...foreign,
    allergens: ['shellfish'],
    animal: 'flesh',
    phrases: 'camarão, crevette, moule, gamberi, crostacei',
  },
  {
    // Each is one letter away from a Spanish or English word, which would otherwise be taken as recognized.
    kind: 'descriptor',
    isForeign: true,
    phrases: `açúcar, farinha, óleo, amido, gordura, xarope, corante, fermento químico, milho, cacau, sucre, huile, eau, sel,
       amidon, farine, poudre,  gomme, tournesol, massa, émulsifiant, zucchero, acqua, olio, aromi, emulsionanti, zucker, wasser, salz,
      beurre de cacao, manteiga de cacau, leite de coco, lait de coco, noix de coco`,
  },
];
