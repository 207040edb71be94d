import type { RiskAssessment } from './assessment.ts';

const noSafetyConcern = {
  es: 'La autoridad europea de seguridad alimentaria (EFSA) lo evaluó y no encontró motivo de preocupación en los usos y cantidades que estudió.',
  en: 'The European Food Safety Authority (EFSA) assessed it and found no safety concern in the uses and amounts that it studied.',
};

export const noKnownRiskAssessments: readonly RiskAssessment[] = [
  {
    risk: 'none',
    codes: `E170 E260 E261 E262 E263 E267 E270 E290 E296 E300 E301 E302 E304 E306 E307 E308 E309 E322 E325
      E326 E327 E330 E331 E332 E333 E350 E351 E352 E380 E400 E401 E402 E403 E404 E406 E410 E412 E413
      E414 E415 E417 E418 E422 E426 E440 E460 E461 E462 E463 E464 E465 E469 E470 E470a E470b E472
      E472a E472b E472c E472d E472e E472f E500 E501 E503 E504 E507 E508 E509 E511 E513 E514 E515 E516
      E524 E525 E526 E527 E528 E529 E530 E570 E574 E575 E576 E577 E578 E640 E920 E938 E939 E941 E942
      E948 E949 E1103 E1200 E1404 E1410 E1412 E1413 E1414 E1420 E1422 E1440 E1442 E1450 E1451`,
    explanation: {
      es: 'La Unión Europea lo permite en muchos alimentos sin fijar una cantidad máxima: se usa solo lo necesario para que cumpla su función.',
      en: 'The European Union permits it in many foods without setting a maximum amount: only as much is used as its function needs.',
    },
    source: 'Reglamento (CE) 1333/2008, anexo II, grupo I',
  },
  {
    risk: 'none',
    codes: 'E101 E140 E141 E150a E150b E153 E160a E160c E162 E163 E172',
    explanation: {
      es: 'Está entre los colorantes que la Unión Europea permite sin fijar una cantidad máxima: se usa solo lo necesario para dar color.',
      en: 'It is one of the colors that the European Union permits without setting a maximum amount: only as much is used as coloring needs.',
    },
    source: 'Reglamento (CE) 1333/2008, anexo II, grupo II',
  },
  {
    risk: 'none',
    codes: 'E420 E421 E953 E965 E966 E967',
    explanation: {
      es: 'La Unión Europea permite este poliol en muchos alimentos sin fijar una cantidad máxima. En exceso puede tener efecto laxante.',
      en: 'The European Union permits this polyol in many foods without setting a maximum amount. In excess it can have a laxative effect.',
    },
    source: 'Reglamento (CE) 1333/2008, artículo 23 y anexo II',
  },
  {
    risk: 'none',
    codes: 'E200 E202',
    explanation: {
      es: 'En 2019, la autoridad europea de seguridad alimentaria (EFSA) estimó que el consumo está muy por debajo de la ingesta diaria admisible en todas las edades.',
      en: 'In 2019, the European Food Safety Authority (EFSA) estimated that consumption is well below the acceptable daily intake at every age.',
    },
    source: 'EFSA Journal 2019;17(3):5625',
  },
  {
    risk: 'none',
    codes: 'E551 E552 E553a',
    explanation: {
      es: 'El comité científico europeo de alimentación no vio necesario fijarle un límite de ingesta diaria en las cantidades en que se usa.',
      en: 'The European Scientific Committee for Food saw no need to set a daily intake limit for the amounts in which it is used.',
    },
    source: 'Reglamento (UE) 2015/1362, considerando 5',
  },
  {
    risk: 'none',
    codes: 'E960',
    explanation: {
      es: 'La autoridad europea de seguridad alimentaria (EFSA) estimó un consumo por debajo de la ingesta diaria admisible, salvo en los niños pequeños que más la consumían en un país.',
      en: 'The European Food Safety Authority (EFSA) estimated consumption to be below the acceptable daily intake, except in the highest-consuming toddlers of one country.',
    },
    source: 'EFSA Journal 2015;13(6):4146',
  },
  { risk: 'none', codes: 'E160b', explanation: noSafetyConcern, source: 'EFSA Journal 2019;17(3):5626' },
  {
    risk: 'none',
    codes: 'E280 E281 E282 E283',
    explanation: noSafetyConcern,
    source: 'EFSA Journal 2014;12(7):3779',
  },
  { risk: 'none', codes: 'E392', explanation: noSafetyConcern, source: 'EFSA Journal 2008;721:1-29' },
  { risk: 'none', codes: 'E468', explanation: noSafetyConcern, source: 'EFSA Journal 2018;16(1):5047' },
  { risk: 'none', codes: 'E475', explanation: noSafetyConcern, source: 'EFSA Journal 2017;15(12):5089' },
  { risk: 'none', codes: 'E476', explanation: noSafetyConcern, source: 'EFSA Journal 2022;20(5):7294' },
  {
    risk: 'none',
    codes: 'E903',
    explanation: noSafetyConcern,
    source: 'EFSA Journal 2012;10(10):2880',
  },
];
