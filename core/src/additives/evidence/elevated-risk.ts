import type { RiskAssessment } from './assessment.ts';

export const elevatedRiskAssessments: readonly RiskAssessment[] = [
  {
    risk: 'high',
    codes: 'E171',
    explanation: {
      es: 'En 2021, la autoridad europea de seguridad alimentaria (EFSA) concluyó que ya no puede considerarse seguro como aditivo.',
      en: 'In 2021, the European Food Safety Authority (EFSA) concluded that it can no longer be considered safe as an additive.',
    },
    source: 'EFSA Journal 2021;19(5):6585',
  },
  {
    risk: 'high',
    codes: 'E249 E250',
    explanation: {
      es: 'Según la autoridad europea de seguridad alimentaria (EFSA), los niños que más nitritos consumen pueden superar la ingesta diaria admisible.',
      en: 'According to the European Food Safety Authority (EFSA), the children who eat the most nitrites may exceed the acceptable daily intake.',
    },
    source: 'EFSA Journal 2017;15(6):4786',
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
    source: 'IARC, grupo 2B',
  },
  {
    risk: 'moderate',
    codes: 'E102 E104 E110 E122 E124 E129',
    explanation: {
      es: 'Desde 2010, la Unión Europea exige advertir en la etiqueta que puede afectar la actividad y la atención de los niños.',
      en: "Since 2010, the European Union has required a label warning that it may affect children's activity and attention.",
    },
    source: 'Reglamento (CE) 1333/2008, anexo V',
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
    source: 'IARC, grupo 2B',
  },
  {
    risk: 'moderate',
    codes: 'E321',
    explanation: {
      es: 'Por precaución lo calificamos igual que al BHA, un antioxidante parecido que la agencia de investigación del cáncer de la OMS (IARC) considera posiblemente cancerígeno. Esa clasificación no incluye al BHT.',
      en: "As a precaution we rate it like BHA, a similar antioxidant that the WHO's cancer research agency (IARC) considers possibly carcinogenic. That classification does not cover BHT.",
    },
    source: 'IARC, grupo 2B (E320)',
  },
  {
    risk: 'moderate',
    codes: 'E951',
    explanation: {
      es: 'En 2023, la agencia de investigación del cáncer de la OMS (IARC) lo clasificó como posiblemente cancerígeno (grupo 2B). El comité de aditivos de la FAO y la OMS (JECFA) mantuvo su límite de ingesta diaria.',
      en: "In 2023, the WHO's cancer research agency (IARC) classified it as possibly carcinogenic (group 2B). The FAO/WHO additives committee (JECFA) kept its daily intake limit.",
    },
    source: 'IARC, 2023; JECFA, 2023',
  },
  {
    risk: 'moderate',
    codes: 'E211 E220 E221 E222 E223 E224 E225 E226 E227 E228 E338 E339 E340 E341 E343 E407 E450 E451 E452',
    explanation: {
      es: 'La autoridad europea de seguridad alimentaria (EFSA) advierte que quienes consumen muchos productos con aditivos de este tipo podrían superar el nivel de ingesta que se considera seguro.',
      en: 'The European Food Safety Authority (EFSA) notes that people who eat many products with additives of this kind could exceed the intake that is considered safe.',
    },
    source: 'EFSA, 2016-2022',
  },
  {
    risk: 'moderate',
    codes: 'E251 E252',
    explanation: {
      es: 'Como aditivo no supera la ingesta diaria admisible, pero sumado a los nitratos del resto de la dieta sí podría superarla.',
      en: 'As an additive it stays within the acceptable daily intake, but together with the nitrates in the rest of the diet it could exceed it.',
    },
    source: 'Reglamento (UE) 2023/2108, considerando 10',
  },
  {
    risk: 'moderate',
    codes: 'E952',
    explanation: {
      es: 'La Unión Europea solo lo permite en ciertos alimentos y con una cantidad máxima. Lo calificamos con precaución pensando en quienes lo consumen mucho.',
      en: 'The European Union permits it only in certain foods and up to a maximum amount. We rate it cautiously with high consumers in mind.',
    },
    source: 'Reglamento (CE) 1333/2008, anexo II',
  },
  {
    risk: 'limited',
    codes: 'E150 E150c E150d',
    explanation: {
      es: 'Algunos colorantes de caramelo se fabrican con amoníaco, que deja impurezas. Tienen un límite de ingesta diaria, y el consumo habitual suele estar por debajo.',
      en: 'Some caramel colors are made with ammonia, which leaves impurities. They have a daily intake limit, and usual consumption tends to be below it.',
    },
    source: 'EFSA Journal 2011;9(3):2004; 2012;10(12):3030',
  },
  {
    risk: 'limited',
    codes: 'E471',
    explanation: {
      es: 'La autoridad europea de seguridad alimentaria (EFSA) no vio riesgo en el aditivo, pero puede traer impurezas de la fabricación, que la Unión Europea limitó en 2023.',
      en: 'The European Food Safety Authority (EFSA) saw no concern in the additive itself, but it can carry manufacturing impurities, which the European Union limited in 2023.',
    },
    source: 'EFSA Journal 2017;15(11):5045; Reglamento (UE) 2023/1428',
  },
  {
    risk: 'limited',
    codes: 'E466',
    explanation: {
      es: 'La autoridad europea de seguridad alimentaria (EFSA) no vio riesgo en los usos habituales, pero le faltaron datos para evaluar algunos alimentos para bebés.',
      en: 'The European Food Safety Authority (EFSA) saw no concern in the usual uses, but lacked the data to assess some foods for infants.',
    },
    source: 'EFSA Journal 2018;16(1):5047',
  },
  {
    risk: 'limited',
    codes: 'E319 E433 E950 E954 E955',
    explanation: {
      es: 'Está permitido con cantidades máximas y el consumo habitual está dentro de los límites de ingesta. A nuestro juicio quedan preguntas abiertas sobre sus efectos.',
      en: 'It is permitted up to maximum amounts, and usual consumption is within intake limits. In our reading, questions about its effects remain open.',
    },
    source: 'Reglamento (CE) 1333/2008, anexo II',
  },
];
