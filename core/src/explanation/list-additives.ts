import {
  additiveRisks,
  findAdditive,
  getAdditiveRisk,
  type Additive,
  type AdditiveRisk,
} from '../additives/index.ts';

export interface ListedAdditive {
  code: string;
  risk: AdditiveRisk;
  /** Undefined for a code that the additive table lacks. */
  entry: Additive | undefined;
}

export function resolveAdditive(code: string): ListedAdditive {
  return { code, risk: getAdditiveRisk(code), entry: findAdditive(code) };
}

/** Sorts by descending risk, and keeps the order of `codes` within one risk. */
export function listAdditivesByRisk(codes: readonly string[]): ListedAdditive[] {
  return codes
    .map(resolveAdditive)
    .sort((left, right) => additiveRisks.indexOf(right.risk) - additiveRisks.indexOf(left.risk));
}
