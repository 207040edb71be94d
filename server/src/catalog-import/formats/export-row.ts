import type { Preparation } from '@pilas/core/api';

/** The fields of one exported product under their Open Food Facts names. No value can be trusted. */
export type ExportRow = Record<string, unknown>;

export interface ExportFormat {
  /** Returns true only for a line whose parsed row would not be Colombian. It does not parse the line. */
  isForeignLine(line: Buffer): boolean;
  /** Returns null for a malformed line. */
  parseLine(line: string): ExportRow | null;
}

export interface NutritionTable {
  preparation: Preparation;
  isPerVolume: boolean;
  /** False where the format mixes estimates with label values. */
  marksEstimates: boolean;
  /** Returns the amount of an Open Food Facts nutrient id per 100 g or ml, in g, kcal or kJ. */
  getAmount(nutrientId: string): number | null;
}

export const colombiaTag = 'en:colombia';

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Reads a JSON number, or a decimal string with a point or a comma. */
export function readNumber(value: unknown): number | null {
  if (typeof value === 'number') return value;
  if (typeof value !== 'string' || !/^ *-?\d*[.,]?\d+(e[-+]?\d+)? *$/i.test(value)) return null;
  return Number(value.replace(',', '.'));
}

/** Reads the tags of all `fields`, each a JSON array or a comma-separated column. */
export function readTags(row: ExportRow, ...fields: string[]): string[] {
  const tags: string[] = [];
  for (const field of fields) {
    const value = row[field];
    const items: unknown[] = typeof value === 'string' ? value.split(',') : Array.isArray(value) ? value : [];
    for (const item of items) if (typeof item === 'string' && item !== '') tags.push(item.trim());
  }
  return tags;
}

export function readCode(row: ExportRow): string {
  return typeof row.code === 'string' || typeof row.code === 'number' ? String(row.code) : '';
}
