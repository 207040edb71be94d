import type { LocalizedText } from '../language/index.ts';

/** In ascending order of severity. `notAssessed` carries no penalty and is never shown as safe. */
export const additiveRisks = ['notAssessed', 'none', 'limited', 'moderate', 'high'] as const;
export type AdditiveRisk = (typeof additiveRisks)[number];

export interface AdditiveEvidence {
  explanation: LocalizedText;
  /** The citation, such as "EFSA Journal 2021;19(5):6585". */
  source: string;
}

export interface Additive {
  /** Written `E102` or `E150d`. */
  code: string;
  name: LocalizedText;
  /** Other names on Colombian and imported labels. */
  synonyms: readonly string[];
  /** The main technological function, such as "Colorante". */
  functionName: LocalizedText;
  risk: AdditiveRisk;
  /** Null only when `risk` is `notAssessed`. */
  evidence: AdditiveEvidence | null;
  isSweetener: boolean;
}
