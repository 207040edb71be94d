import type { IngredientAnalysis, TextSpan } from '../ingredients/index.ts';

export interface IngredientSegment {
  /** The offset in the original text. */
  start: number;
  text: string;
  allergenStatus: 'contains' | 'traces' | null;
  additiveCode: string | null;
}

/** Splits `text` at the edges of the findings in `analysis`. A segment can be an allergen and an additive. */
export function segmentIngredients(text: string, analysis: IngredientAnalysis): IngredientSegment[] {
  const { allergens, traces, additives } = analysis;
  const findingOffsets = [...allergens, ...traces, ...additives].flatMap(({ start, end }) => [start, end]);
  const startOffsets = [...new Set([0, ...findingOffsets])]
    .filter((offset) => offset < text.length)
    .sort((left, right) => left - right);

  return startOffsets.map((start, index) => {
    const containsStart = (span: TextSpan) => span.start <= start && start < span.end;
    const traceStatus = traces.some(containsStart) ? 'traces' : null;
    return {
      start,
      // Open Food Facts marks allergens with underscores.
      text: text.slice(start, startOffsets[index + 1]).replaceAll('_', ''),
      allergenStatus: allergens.some(containsStart) ? 'contains' : traceStatus,
      additiveCode: additives.find(containsStart)?.code ?? null,
    };
  });
}
