import { computeCheckDigit } from '@pilas/core/barcode';
import { convertRow } from '../src/catalog-import/convert-row.ts';
import type { ExportRow } from '../src/catalog-import/formats/export-row.ts';
import type { ProductRecord } from '../src/products/product-record.ts';

export function createColombianBarcode(serialNumber: number): string {
  const digits = `770${String(serialNumber).padStart(9, '0')}`;
  return `${digits}${computeCheckDigit(digits)}`;
}

/** Builds a Colombian export row whose name identifies no category. */
export function buildExportRow(overrides: ExportRow = {}): ExportRow {
  return { code: createColombianBarcode(1), product_name: 'Producto', ...overrides };
}

/** Builds the `nutriments` field from amounts per 100 g, keyed by Open Food Facts nutrient id. */
export function buildNutriments(amounts: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(Object.entries(amounts).map(([id, amount]) => [`${id}_100g`, amount]));
}

export function convertExportRow(overrides: ExportRow): ProductRecord {
  const result = convertRow(buildExportRow(overrides), { allCountries: true });
  if (result.status === 'skipped') throw new Error(`The row was skipped: ${result.reason}`);
  return result.record;
}

export function formatJsonLines(rows: ExportRow[]): string {
  return rows.map((row) => `${JSON.stringify(row)}\n`).join('');
}
