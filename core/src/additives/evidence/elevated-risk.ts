import type { RiskAssessment } from './assessment.ts';

export const elevatedRiskAssessments: readonly RiskAssessment[] = [
  {
    risk: 'high',
    codes: 'E171',
    explanation: {
      es: 'En 2021, la autoridad europea de seguridad alimentaria (EFSA) concluyó que ya no puede considerarse seguro como aditivo.',
      en: 'In 2021, the European Food Safety Authority (EFSA) concluded that it can no longer be considered safe as an additive.',
    },
    source: 'EFSA, 2021',
  },
  {
    risk: 'high',
    codes: 'E249 E250',
    explanation: {
      es: 'Según la autoridad europea de seguridad alimentaria (EFSA), los niños que más nitritos consumen pueden superar la ingesta diaria admisible.',
      en: 'According to the European Food Safety Authority (EFSA), the children who eat the most nitrites may exceed the acceptable daily intake.',
    },
    source: 'EFSA, 2017',
  },
  {
    risk: 'high',
    codes: 'E443',
    explanation: {
      es: 'En 2024, la agencia de alimentos de Estados Unidos (FDA) revocó la autorización para usarlo en alimentos.',
      en: 'In 2024, the US Food and Drug Administration (FDA) revoked its authorization for use in food.',
    },
    source: 'FDA, 2024',
  },
  {
    risk: 'high',
    codes: 'E924',
    explanation: {
      es: 'La agencia de investigación del cáncer de la OMS (IARC) lo clasifica como posiblemente cancerígeno para las personas (grupo 2B).',
      en: "The WHO's cancer research agency (IARC) classifies it as possibly carcinogenic to humans (group 2B).",
    },
    source: 'IARC, 2B',
  },
  {
    risk: 'moderate',
    codes: 'E102 E104 E110 E122 E124 E129',
    explanation: {
      es: 'Desde 2010, la Unión Europea exige advertir en la etiqueta que puede afectar la actividad y la atención de los niños.',
      en: "Since 2010, the European Union has required a label warning that it may affect children's activity and attention.",
    },
    source: 'Regulation (EC) 1333/2008',
  },
  {
    risk: 'moderate',
    codes: 'E127',
    explanation: {
      es: 'En 2025, la agencia de alimentos de Estados Unidos (FDA) revocó la autorización para usarlo en alimentos.',
      en: 'In 2025, the US Food and Drug Administration (FDA) revoked its authorization for use in food.',
    },
    source: 'FDA, 2025',
  },
  {
    risk: 'moderate',
    codes: 'E320',
    explanation: {
      es: 'La agencia de investigación del cáncer de la OMS (IARC) lo clasifica como posiblemente cancerígeno para las personas (grupo 2B).',
      en: "The WHO's cancer research agency (IARC) classifies it as possibly carcinogenic to humans (group 2B).",
    },
    source: 'IARC, 2B',
  },
  {
    risk: 'moderate',
    codes: 'E321',
    explanation: {
      es: 'Por precaución lo calificamos igual que al BHA, un antioxidante parecido que la agencia de investigación del cáncer de la OMS (IARC) considera posiblemente cancerígeno. Esa clasificación no incluye al BHT.',
      en: "As a precaution we rate it like BHA, a similar antioxidant that the WHO's cancer research agency (IARC) considers possibly carcinogenic. That classification does not cover BHT.",
    },
    source: 'IARC, 2B (E320)',
  },
  {
    risk: 'moderate',
    codes: 'E951',
    explanation: {
      es: 'En 2023, la agencia de investigación del cáncer de la OMS (IARC) lo clasificó como posiblemente cancerígeno (grupo 2B). El comité de aditivos de la FAO y la OMS (JECFA) mantuvo su límite de ingesta diaria.',
      en: "In 2023, the WHO's cancer research agency (IARC) classified it as possibly carcinogenic (group 2B). The FAO/WHO additives committee (JECFA) kept its daily intake limit.",
    },
    source: 'IARC, JECFA, 2023',
  },
  {
    risk: 'moderate',
    codes: `E211 E220 E221 E222 E223 E224 E225 E226 E227 E228 E251 E252 E338 E339 E340 E341 E343 E407
      E450 E451 E452 E952`,
    explanation: {
      es: 'Tiene un límite de ingesta diaria, y quienes consumen muchos productos que lo contienen podrían acercarse a ese límite o superarlo.',
      en: 'It has a daily intake limit, and people who eat many products that contain it could approach or exceed that limit.',
    },
    source: 'EFSA, 2016-2022',
  },
  {
    risk: 'limited',
    codes: 'E150 E150c E150d E319 E433 E466 E471 E950 E954 E955',
    explanation: {
      es: 'El consumo habitual está dentro de los límites de ingesta, pero quedan preguntas abiertas sobre sus efectos.',
      en: 'Usual consumption is within intake limits, but questions about its effects remain open.',
    },
    source: 'Pilas',
  },
];
