import type { LocalizedText } from '../../language/index.ts';

export const functionNames = {
  acid: { es: 'Acidulante', en: 'Acid' },
  acidityRegulator: { es: 'Regulador de acidez', en: 'Acidity regulator' },
  anticakingAgent: { es: 'Antiaglomerante', en: 'Anticaking agent' },
  antifoamingAgent: { es: 'Antiespumante', en: 'Antifoaming agent' },
  antioxidant: { es: 'Antioxidante', en: 'Antioxidant' },
  bulkingAgent: { es: 'Agente de volumen', en: 'Bulking agent' },
  carrier: { es: 'Portador', en: 'Carrier' },
  color: { es: 'Colorante', en: 'Color' },
  colorRetentionAgent: { es: 'Fijador de color', en: 'Color retention agent' },
  emulsifier: { es: 'Emulsificante', en: 'Emulsifier' },
  enzyme: { es: 'Enzima', en: 'Enzyme' },
  firmingAgent: { es: 'Endurecedor', en: 'Firming agent' },
  flavorEnhancer: { es: 'Resaltador de sabor', en: 'Flavor enhancer' },
  flourTreatmentAgent: { es: 'Mejorador de harina', en: 'Flour treatment agent' },
  gas: { es: 'Gas', en: 'Gas' },
  glazingAgent: { es: 'Agente de brillo', en: 'Glazing agent' },
  humectant: { es: 'Humectante', en: 'Humectant' },
  modifiedStarch: { es: 'Almidón modificado', en: 'Modified starch' },
  preservative: { es: 'Conservante', en: 'Preservative' },
  raisingAgent: { es: 'Leudante', en: 'Raising agent' },
  sequestrant: { es: 'Secuestrante', en: 'Sequestrant' },
  stabilizer: { es: 'Estabilizante', en: 'Stabilizer' },
  sweetener: { es: 'Edulcorante', en: 'Sweetener' },
  thickener: { es: 'Espesante', en: 'Thickener' },
} satisfies Record<string, LocalizedText>;

export type AdditiveFunction = keyof typeof functionNames;
