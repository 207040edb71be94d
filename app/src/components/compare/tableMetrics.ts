/** Shared by the pinned product header and the cards, so that their columns line up. */
export const tableMetrics = { cardPadding: 8, columnGap: 6 } as const;

/** Three columns on a 320 pt screen are 83 pt wide, which larger text would break inside words. */
export function getCellFontScaleLimit(columnCount: number): number {
  return columnCount > 2 ? 1.2 : 1.6;
}
