export interface ComparisonCell<Value> {
  value: Value;
  isBest: boolean;
}

/** Lower is better. `min` and `max` differ when missing label data could raise the cost. */
export interface CostRange {
  min: number;
  max: number;
}

export function createExactCost(cost: number): CostRange {
  return { min: cost, max: cost };
}

/**
 * Marks each entry that no other entry can beat and that certainly beats at least one.
 * An entry whose `cost` is null is unknown: it is neither marked nor compared with.
 */
export function markBest<Value>(
  entries: readonly { value: Value; cost: CostRange | null }[],
): ComparisonCell<Value>[] {
  return entries.map(({ value, cost }, index) => {
    const otherMinCosts = entries.flatMap((other, otherIndex) =>
      otherIndex !== index && other.cost ? [other.cost.min] : [],
    );
    const isBest =
      cost !== null &&
      otherMinCosts.every((minCost) => cost.max <= minCost) &&
      otherMinCosts.some((minCost) => cost.max < minCost);
    return { value, isBest };
  });
}
