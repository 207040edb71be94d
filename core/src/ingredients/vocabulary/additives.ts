import type { Term, VocabularyGroup } from '../term.ts';

const sulfite = { allergens: ['sulfites'] } as const;

/** What an additive implies, whether the label gives its name or its code. */
export const additiveTraits: Record<string, Partial<Term>> = {
  E120: { animal: 'flesh' },
  E220: sulfite,
  E221: sulfite,
  E222: sulfite,
  E223: sulfite,
  E224: sulfite,
  E225: sulfite,
  E226: sulfite,
  E227: sulfite,
  E228: sulfite,
  E428: { animal: 'flesh' },
  E441: { animal: 'flesh' },
  E542: { animal: 'flesh' },
  E901: { animal: 'product' },
  E904: { animal: 'product' },
  E913: { animal: 'product' },
  E966: { animal: 'product' },
  E1105: { animal: 'product', allergens: ['egg'] },
};

function describeColorSource(kind: Term['kind'], additiveCode: string, phrases: string): VocabularyGroup {
  return { kind, additiveCode, phrases, requiredClass: 'color' };
}

export const additiveTerms: VocabularyGroup[] = [
  {
    kind: 'additiveClass',
    isColorClass: true,
    phrases: 'colorante/color/colour/coloring/colouring/colorant/pigmento, laca/lake',
  },
  {
    kind: 'additiveClass',
    phrases: `aditivo/additive, conservante/conservador/preservante/preservativo/preservative/conservativo, antioxidante,
      acidulante/acidificante, regulador/corrector/regulator, emulsificante/emulsionante/emulgente/emulsivo/emulsifier,
      estabilizante/estabilizador/stabilizer/stabiliser, espesante/thickener/thickening, gelificante/gelling,
      humectante, leudante/gasificante/leavening/raising agent, antiaglomerante/anticompactante/antiaglutinante/
      antihumectante/antiapelmazante/anticaking, antiespumante, espumante, secuestrante/sequestrant, endurecedor/
      reafirmante/afirmante/firming, mejorador/mejorante/acondicionador/conditioner, enturbiante, glaseante, abrillantador, aglutinante, antiadherente, coagulante, endulzante,
      acentuador de sabor/acentuador del sabor/resaltador de sabor/resaltador del sabor/potenciador de sabor/
      potenciador del sabor/realzador de sabor/realzador del sabor/intensificador de sabor/exaltador de sabor/
      flavor enhancer/flavour enhancer, agente/agent, incrementador, propelente, texturizante, blanqueador, antimoho,
      fijador de color/retenedor de color/estabilizador de color/retención de color, sales fundentes/sal fundente,
      goma/gum, ácido/acid`,
  },
  {
    kind: 'processed',
    allergens: ['sulfites'],
    isAllergenName: true,
    coversAllergen: true,
    phrases: 'sulfito/sulfite/sulphite/sulfitante/sulfitado/sulfitada/sulfiting',
  },

  {
    // Each resembles the name of an additive, and is not one.
    kind: 'descriptor',
    phrases: `ácidos grasos, grasos de glicerol, ácidos grasos de glicerol, ácido graso omega, ácido linoleico, ácido oleico, fatty acids,
      glycerides, glicéridos, arábiga, ésteres`,
  },

  {
    // Without its cation or number, each could be any of several additives.
    kind: 'additive',
    phrases: 'fosfato/phosphate, polisorbato, citrato, lactato, carbonato, gluconato, hemicelulosa',
  },

  // Each is a food or a vitamin unless the label presents it as a color.
  describeColorSource('food', 'E100', 'cúrcuma/turmeric'),
  describeColorSource('nutrient', 'E101', 'riboflavina/riboflavin'),
  describeColorSource('food', 'E123', 'amaranto/amaranth'),
  { ...describeColorSource('processed', 'E150', 'caramelo/caramel/caramelina'), adds: ['sugar'] },
  describeColorSource('food', 'E160b', 'achiote/achote'),
  describeColorSource('food', 'E160c', 'páprika/pimentón'),
  describeColorSource('food', 'E162', 'remolacha/betabel/beet/beetroot'),
];
