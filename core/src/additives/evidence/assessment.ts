import type { AdditiveEvidence, AdditiveRisk } from '../types.ts';

/** One risk level and its evidence, shared by a group of additives. */
export interface RiskAssessment extends AdditiveEvidence {
  risk: Exclude<AdditiveRisk, 'notAssessed'>;
  /** Separated by whitespace. */
  codes: string;
}
