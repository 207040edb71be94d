import type { VocabularyGroup } from '../term.ts';
import { combinePhrases } from './notation.ts';

const gluten = { allergens: ['gluten'] } as const;

export const cereals: VocabularyGroup[] = [
  { ...gluten, kind: 'processed', isAllergenName: true, coversAllergen: true, phrases: 'gluten/tacc' },
  {
    ...gluten,
    kind: 'food',
    isAllergenName: true,
    phrases: `trigo/wheat/harina de trigo/sémola de trigo/salvado de trigo/germen de trigo/gluten de trigo/wheat flour/
      wholewheat/triticum, cebada/barley, centeno/rye`,
  },
  {
    ...gluten,
    kind: 'food',
    phrases: `espelta/spelt/escanda, kamut/khorasan, triticale, farro/emmer/einkorn, bulgur/burgol, freekeh,
      cuscús/couscous/cous cous, durum, tritordeum, cuchuco, farina, graham, wheatgrass`,
  },
  {
    ...gluten,
    kind: 'food',
    hasAllergenFreeVariant: true,
    phrases: 'avena/oat/oatmeal/hojuela de avena/harina de avena/salvado de avena/oat flour/oat bran',
  },
  {
    ...gluten,
    kind: 'form',
    isGeneric: true,
    phrases: 'harina/flour, sémola/semolina/semolín/semolato, salvado/bran/afrecho/salvadillo, germen/germ',
  },
  {
    ...gluten,
    kind: 'processed',
    isGeneric: true,
    phrases: `pasta, fideo/noodle, tallarín, espagueti/spaghetti, macarrón/macaroni, lasaña/lasagna, malteado/malteada`,
  },
  {
    ...gluten,
    kind: 'processed',
    phrases: `malta/malt/malted/maltas/extracto de malta/harina de malta, seitán/seitan, gliadina, harina de fuerza,
      no apto para celíacos/not gluten free, multicereal, oreo,
      ${combinePhrases('pasta de, fideos de', 'espinaca, sémola')}`,
  },
  {
    ...gluten,
    kind: 'processed',
    isCompound: true,
    hasAllergenFreeVariant: true,
    phrases: `pan/bread, miga de pan/pan rallado/breadcrumb/panko, apanado/apanada/apanadura/empanizado/empanizador/
      rebozado/breaded/breading, galleta/galletita/cookie/biscuit/cracker, oblea/barquillo/wafer, bizcocho/bizcochuelo,
      ponqué/torta/cake, brownie, hojaldre/hojaldrado, crutón/crotón/crouton, pretzel, calado, mogolla, tempura, waffle,
      masa madre/sourdough, cerveza/beer, granola, muesli, ravioli, bienestarina, pan de maíz, miga, croissant,
      pita, bagel, brioche, muffin, churro, dona/donut, cono, masa de pizza, ramen, udon, ñoqui/gnocchi, canelón`,
  },
  {
    kind: 'processed',
    allergens: ['gluten', 'egg'],
    animal: 'product',
    phrases: `${combinePhrases('pasta/fideo/tallarín', 'al huevo/de huevo')}/egg noodle/egg pasta`,
  },
  {
    kind: 'food',
    phrases: `trigo sarraceno/sarraceno/alforfón/buckwheat/trigo negro/harina de trigo sarraceno/sémola de trigo sarraceno,
      maíz/corn/maize/mais/choclo/elote/mazorca/cornmeal, arroz/rice, quinua/quinoa, mijo/millet, sorgo/sorghum, teff,
      kiwicha, cañihua, sagú, achira, tapioca, árbol del pan/fruta de pan`,
  },
  {
    kind: 'processed',
    phrases: `${combinePhrases('gluten de, malta de', 'maíz, arroz, sorgo')}, corn gluten, masa,
      nixtamal, maicena/maizena/cornstarch, almidón/fécula/starch, dextrina/dextrin, maltodextrina/maltodextrin, maltol,
      etilmaltol, pan de abeja, pasta de, en pasta`,
  },
];
