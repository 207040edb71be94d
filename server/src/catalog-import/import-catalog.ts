import { isUtf8 } from 'node:buffer';
import type { Queryable } from '../database/pool.ts';
import type { ProductRecord } from '../products/product-repository.ts';
import { createBatchWriter } from './batch-writer.ts';
import { convertRow } from './convert-row.ts';
import type { ExportFormat } from './formats/export-row.ts';
import { readExport } from './formats/read-export.ts';
import { createOutcomeCounts, type OutcomeCounts, type SkipReason } from './import-counts.ts';

export interface ImportOptions {
  allCountries?: boolean;
  /** Called after each chunk of the file. `progress` is the share that has been read, from 0 to 1. */
  onProgress?: (counts: OutcomeCounts, progress: number) => void;
}

type LineResult = { status: 'kept'; record: ProductRecord } | { status: 'skipped'; reason: SkipReason };

/** Imports an Open Food Facts export. After a failure, every stored product is complete. */
export async function importCatalog(
  database: Queryable,
  filePath: string,
  { allCountries = false, onProgress }: ImportOptions = {},
): Promise<OutcomeCounts> {
  const counts = createOutcomeCounts();
  const writer = createBatchWriter(database, counts);
  try {
    for await (const { format, lines, progress } of readExport(filePath)) {
      for (const line of lines) {
        const result = convertLine(line, format, allCountries);
        if (result.status === 'kept') await writer.add(result.record);
        else counts[result.reason]++;
      }
      onProgress?.(counts, progress);
    }
  } finally {
    await writer.flush();
  }
  return counts;
}

function convertLine(line: Buffer, format: ExportFormat, allCountries: boolean): LineResult {
  if (!allCountries && format.isForeignLine(line)) return { status: 'skipped', reason: 'otherCountry' };
  // A replacement character inside "maní" would hide an allergen.
  if (!isUtf8(line)) return { status: 'skipped', reason: 'invalidEncoding' };
  const row = format.parseLine(line.toString());
  return row ? convertRow(row, { allCountries }) : { status: 'skipped', reason: 'malformed' };
}
