import type { Product } from '@pilas/core/api';
import type { Queryable } from '../database/pool.ts';
import { getCurrentScoringRules } from '../reference-data/scoring-rules-repository.ts';
import { addSearchWords } from '../search/vocabulary-repository.ts';
import {
  derivedColumns,
  productJsonSql,
  recordColumns,
  recordSelectList,
  toColumnValues,
  type ProductRecord,
  type ProductJson,
} from './product-record.ts';

export type { ProductRecord };

export interface ImportCounts {
  inserted: number;
  updated: number;
  unchanged: number;
  /** Stored rows that a contributor or a moderator has changed. */
  protected: number;
}

const writtenColumns = [...recordColumns, ...derivedColumns];

function listColumns(table: string, columns: string[]): string {
  return columns.map((column) => `${table}.${column}`).join(', ');
}

/** Inserts or replaces the rows of the relation `incoming`, in the order that prevents deadlocks. */
const upsertSql = `
  INSERT INTO products (${writtenColumns.join(', ')})
  SELECT ${writtenColumns.join(', ')} FROM incoming ORDER BY barcode
  ON CONFLICT (barcode) DO UPDATE
  SET (${writtenColumns.join(', ')}, updated_at) = (${listColumns('excluded', writtenColumns)}, now())`;

const incomingSql = 'incoming AS (SELECT * FROM json_populate_recordset(NULL::products, $1))';

/** An imported product that nobody has changed, or the hidden row that a rejected contribution leaves. */
const isImportableSql = `(
  products.moderated_at IS NULL
  AND (products.source, products.status) IN (('curated', 'published'), ('community', 'rejected'))
)`;

/** Returns the product that the API shows, or null if it is unknown or rejected. */
export async function findProductJson(database: Queryable, barcode: string): Promise<ProductJson | null> {
  const { rows } = await database.query<{ json: ProductJson }>({
    name: 'find-product',
    text: `SELECT ${productJsonSql} AS json FROM products WHERE barcode = $1 AND status <> 'rejected'`,
    values: [barcode],
  });
  return rows[0]?.json ?? null;
}

export async function findProduct(database: Queryable, barcode: string): Promise<Product | null> {
  const json = await findProductJson(database, barcode);
  return json === null ? null : (JSON.parse(json) as Product);
}

/** Returns the stored facts, also of a rejected product. `forUpdate` locks the row until the transaction ends. */
export async function findProductRecord(
  database: Queryable,
  barcode: string,
  { forUpdate = false } = {},
): Promise<ProductRecord | null> {
  const { rows } = await database.query<ProductRecord>(
    `SELECT ${recordSelectList} FROM products WHERE barcode = $1 ${forUpdate ? 'FOR NO KEY UPDATE' : ''}`,
    [barcode],
  );
  return rows[0] ?? null;
}

/** Assesses `record` with the current rules, and inserts it or replaces the stored product. */
export async function saveProduct(database: Queryable, record: ProductRecord): Promise<Product> {
  const rules = await getCurrentScoringRules(database);
  await addSearchWords(database, [record]);
  const { rows } = await database.query<{ json: ProductJson }>(
    `WITH ${incomingSql} ${upsertSql} RETURNING ${productJsonSql} AS json`,
    [JSON.stringify([toColumnValues(record, rules)])],
  );
  if (!rows[0]) throw new Error('The product upsert returned no row');
  return JSON.parse(rows[0].json) as Product;
}

/**
 * Assesses and stores `records` atomically, except over community or moderated products and equal facts.
 * Of several records with one barcode the last is used, and the others count as unchanged.
 */
export async function importProducts(database: Queryable, records: ProductRecord[]): Promise<ImportCounts> {
  const rules = await getCurrentScoringRules(database);
  const uniqueRecords = [...new Map(records.map((record) => [record.barcode, record])).values()];
  await addSearchWords(database, uniqueRecords);
  const { rows } = await database.query<Omit<ImportCounts, 'unchanged'>>(
    `WITH ${incomingSql},
     written AS (
       ${upsertSql}
       WHERE ${isImportableSql}
         AND (${listColumns('products', recordColumns)}) IS DISTINCT FROM (${listColumns('excluded', recordColumns)})
       -- xmax is 0 in an inserted row, and holds the upsert's lock in an updated one.
       RETURNING xmax = 0 AS is_inserted
     )
     SELECT
       count(*) FILTER (WHERE is_inserted)::integer AS inserted,
       count(*) FILTER (WHERE NOT is_inserted)::integer AS updated,
       (SELECT count(*)::integer FROM products WHERE barcode = ANY($2) AND NOT ${isImportableSql}) AS protected
     FROM written`,
    [
      JSON.stringify(uniqueRecords.map((record) => toColumnValues(record, rules))),
      uniqueRecords.map(({ barcode }) => barcode),
    ],
  );
  const [counts] = rows;
  if (!counts) throw new Error('The product import returned no counts');
  return { ...counts, unchanged: records.length - counts.inserted - counts.updated - counts.protected };
}
