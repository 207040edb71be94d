import type { RiskAssessment } from './assessment.ts';

export const noKnownRiskAssessments: readonly RiskAssessment[] = [];
