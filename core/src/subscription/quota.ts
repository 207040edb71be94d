const freeScanLimit = 1;

export interface QuotaInput {
  isSubscriber: boolean;
  freeScansUsed: number;
  isInHistory: boolean;
  isOwnContribution: boolean;
}

export type QuotaDecision = 'open' | 'openAndCount' | 'paywall';

export function countRemainingFreeScans(freeScansUsed: number): number {
  return Math.max(0, freeScanLimit - freeScansUsed);
}

/** Decides whether a found product opens, and whether opening it consumes a free scan. */
export function decideQuota(input: QuotaInput): QuotaDecision {
  if (input.isSubscriber || input.isInHistory || input.isOwnContribution) return 'open';
  return countRemainingFreeScans(input.freeScansUsed) > 0 ? 'openAndCount' : 'paywall';
}
