import type { Product } from '@pilas/core/api';
import { analyzerVersion, assessProduct, type ProductFacts } from '@pilas/core/product';
import type { ScoringRules } from '@pilas/core/scoring';
import { buildSearchVector } from '../search/search-vector.ts';

/** Everything that is stored about a product and is not derived: its label facts and their origin. */
export type ProductRecord = ProductFacts &
  Pick<
    Product,
    | 'barcode'
    | 'name'
    | 'brand'
    | 'quantity'
    | 'servingSize'
    | 'imageUrl'
    | 'preparation'
    | 'hasUnmoderatedIngredients'
    | 'source'
    | 'attribution'
    | 'status'
    | 'moderatedAt'
  >;

const columnsByField = {
  barcode: 'barcode',
  name: 'name',
  brand: 'brand',
  categoryId: 'category_id',
  quantity: 'quantity',
  servingSize: 'serving_size',
  imageUrl: 'image_url',
  isLiquid: 'is_liquid',
  preparation: 'preparation',
  nutrients: 'nutrients',
  ingredientsText: 'ingredients_text',
  hasUnmoderatedIngredients: 'has_unmoderated_ingredients',
  declaredTags: 'declared_tags',
  source: 'source',
  attribution: 'attribution',
  status: 'status',
  moderatedAt: 'moderated_at',
} as const satisfies Record<keyof ProductRecord, string>;

type RecordColumn = (typeof columnsByField)[keyof ProductRecord];

const recordFields = Object.keys(columnsByField) as (keyof ProductRecord)[];

export const recordColumns = Object.values(columnsByField);
export const derivedColumns = ['assessment', 'score', 'search_vector', 'analyzer_version', 'rules_version'];

/** The SQL expression that formats a timestamptz column as `Date.prototype.toISOString` does. */
function selectTimestamp(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function selectField(field: keyof ProductRecord): string {
  const column = columnsByField[field];
  return `${field === 'moderatedAt' ? selectTimestamp(column) : column} AS "${field}"`;
}

/** The select list whose rows are `ProductRecord`s. */
export const recordSelectList = recordFields.map(selectField).join(', ');

/** The select list of the fields of `Product` that are not in the assessment. */
export const labelSelectList = [
  ...recordFields.filter((field) => field !== 'nutrients' && field !== 'declaredTags').map(selectField),
  `${selectTimestamp('created_at')} AS "createdAt"`,
  `${selectTimestamp('updated_at')} AS "updatedAt"`,
].join(', ');

/** A serialized `Product`. The routes send it as it is, since parsing and serializing it would dominate their time. */
export type ProductJson = string;

/** The SQL expression for the `ProductJson` of a row: its two JSON objects, joined at their braces. */
export const productJsonSql = `(
  SELECT left(row_to_json(label)::text, -1) || ',' || substr(assessment::text, 2)
  FROM (SELECT ${labelSelectList}) AS label
)`;

/** Assesses `record` and returns the values of `derivedColumns`. */
export function deriveColumnValues(record: ProductRecord, rules: ScoringRules) {
  const assessment = assessProduct(record, rules);
  const { scoreResult } = assessment;
  return {
    assessment,
    score: scoreResult.status === 'scored' ? scoreResult.score : null,
    search_vector: buildSearchVector(record, scoreResult.status === 'scored'),
    analyzer_version: analyzerVersion,
    rules_version: rules.version,
  };
}

/** Returns the values of `recordColumns` and `derivedColumns`, for `json_populate_recordset`. */
export function toColumnValues(record: ProductRecord, rules: ScoringRules): Record<string, unknown> {
  // A literal is faster to build and to serialize than an object that is filled in a loop.
  return {
    barcode: record.barcode,
    name: record.name,
    brand: record.brand,
    category_id: record.categoryId,
    quantity: record.quantity,
    serving_size: record.servingSize,
    image_url: record.imageUrl,
    is_liquid: record.isLiquid,
    preparation: record.preparation,
    nutrients: record.nutrients,
    ingredients_text: record.ingredientsText,
    has_unmoderated_ingredients: record.hasUnmoderatedIngredients,
    declared_tags: record.declaredTags,
    source: record.source,
    attribution: record.attribution,
    status: record.status,
    moderated_at: record.moderatedAt,
    ...deriveColumnValues(record, rules),
  } satisfies Record<RecordColumn, unknown>;
}
