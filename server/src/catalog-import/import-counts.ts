export const storedOutcomes = {
  inserted: 'new',
  updated: 'updated',
  unchanged: 'unchanged',
} as const;

export const skipReasons = {
  otherCountry: 'not Colombian (--all-countries keeps them)',
  malformed: 'malformed line',
  invalidEncoding: 'not valid UTF-8',
  invalidBarcode: 'invalid barcode',
  storeInternal: 'store-internal barcode',
  notFood: 'not food',
  noData: 'no name, ingredients, allergens or nutrients',
  protected: 'community or moderated product, left as it is',
} as const;

export type SkipReason = keyof typeof skipReasons;

/** Each product line of a file has exactly one outcome. */
export type OutcomeCounts = Record<keyof typeof storedOutcomes | SkipReason, number>;

export function createOutcomeCounts(): OutcomeCounts {
  const outcomes = Object.keys({ ...storedOutcomes, ...skipReasons });
  return Object.fromEntries(outcomes.map((outcome) => [outcome, 0])) as OutcomeCounts;
}

function sumCounts(counts: OutcomeCounts, labels: Partial<Record<keyof OutcomeCounts, string>>): number {
  return Object.entries(counts).reduce((sum, [outcome, count]) => sum + (outcome in labels ? count : 0), 0);
}

export function formatProgress(counts: OutcomeCounts, progress: number): string {
  const storedCount = sumCounts(counts, storedOutcomes);
  return `${Math.floor(progress * 100)}%: ${storedCount} imported, ${sumCounts(counts, skipReasons)} skipped`;
}

/** Formats the totals, each followed by its outcomes that occurred. */
export function formatSummary(counts: OutcomeCounts): string {
  const sections = Object.entries({ Imported: storedOutcomes, Skipped: skipReasons });
  return sections
    .flatMap(([title, labels]) => [
      `${title}: ${sumCounts(counts, labels)}`,
      ...Object.entries(labels).flatMap(([outcome, label]) => {
        const count = counts[outcome as keyof OutcomeCounts];
        return count > 0 ? `  ${label}: ${count}` : [];
      }),
    ])
    .join('\n');
}
