import { normalizeAdditiveCode } from '@pilas/core/additives';
import { allergens, analyzeIngredients, type Allergen } from '@pilas/core/ingredients';
import type { DeclaredTags } from '@pilas/core/product';
import { readTags, type ExportRow } from './formats/export-row.ts';

const allergensByTag = new Map<string, Allergen>([
  ['en:gluten', 'gluten'],
  ['en:milk', 'milk'],
  ['en:eggs', 'egg'],
  ['en:peanuts', 'peanut'],
  ['en:nuts', 'treeNuts'],
  ['en:soybeans', 'soy'],
  ['en:fish', 'fish'],
  ['en:crustaceans', 'shellfish'],
  ['en:molluscs', 'shellfish'],
  ['en:sesame-seeds', 'sesame'],
  ['en:sulphur-dioxide-and-sulphites', 'sulfites'],
  ['fr:avoine', 'gluten'],
]);

const sweetenerLabelPattern = /^(?:en:with-sweeteners|es:contiene[- ]edulcorantes?)/i;

/** Reads what the source states about allergens and additives, under any of the export's column names. */
export function readDeclaredTags(row: ExportRow): DeclaredTags {
  const additiveCodes = readTags(row, 'additives_tags').flatMap((tag) => normalizeAdditiveCode(tag) ?? []);
  return {
    allergenTags: convertAllergenTags(readTags(row, 'allergens_tags', 'allergens', 'allergens_en')),
    traceTags: convertAllergenTags(readTags(row, 'traces_tags', 'traces', 'traces_en')),
    additiveCodes: [...new Set(additiveCodes)],
    hasSweeteners: readTags(row, 'labels_tags').some((tag) => sweetenerLabelPattern.test(tag)),
  };
}

function convertAllergenTags(tags: string[]): Allergen[] {
  const found = tags.flatMap((tag) => allergensByTag.get(tag.toLowerCase()) ?? analyzeFreeTextTag(tag));
  return allergens.filter((allergen) => found.includes(allergen));
}

/** A tag outside the source's taxonomy is what a contributor typed, such as "es:leche-y-soya". */
function analyzeFreeTextTag(tag: string): Allergen[] {
  const analysis = analyzeIngredients(tag.replace(/^(?:[a-z]{2}:)+/, '').replaceAll('-', ' '));
  return [...analysis.allergens, ...analysis.traces].map(({ allergen }) => allergen);
}
