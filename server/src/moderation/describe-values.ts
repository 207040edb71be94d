import { findCategory } from '@pilas/core/categories';
import {
  convertToLabelUnit,
  draftFields,
  findPlausibilityWarnings,
  formatDecimal,
  getDraftValue,
  isNutrientKey,
  labelUnits,
  type DraftField,
  type PartialDraft,
  type PlausibilityWarning,
  type ServingColumn,
} from '@pilas/core/contribution';
import { assessProduct } from '@pilas/core/product';
import { toDraft } from '../contributions/product-changes.ts';
import type { Queryable } from '../database/pool.ts';
import type { ProductRecord } from '../products/product-record.ts';
import { getCurrentScoringRules } from '../reference-data/scoring-rules-repository.ts';
import { allergenLabels, fieldLabels, warningTexts } from './texts.ts';

interface DescriptionOptions {
  /** The record to compare with. */
  previous?: ProductRecord | null;
  servingColumn?: ServingColumn | null;
}

/** Builds what views/values.eta shows: each field as text, its changes and warnings, and the resulting score. */
export async function describeValues(
  database: Queryable,
  record: ProductRecord,
  { previous, servingColumn }: DescriptionOptions = {},
) {
  const rules = await getCurrentScoringRules(database);
  const { scoreResult, allergenTags, traceTags } = assessProduct(record, rules);
  const previousTags = previous ? assessProduct(previous, rules) : null;
  const warnings = findPlausibilityWarnings(record.nutrients, servingColumn);

  const rows = draftFields.map((field) => {
    const text = formatField(toDraft(record), field);
    const previousText = previous ? formatField(toDraft(previous), field) : text;
    const warning = warnings.find((candidate) => candidate.field === field);
    return {
      label: fieldLabels[field],
      isNutrient: isNutrientKey(field),
      text,
      isFilled: previousText === null && text !== null,
      replacedText: previousText === text ? null : previousText,
      warning: warning && formatWarning(warning),
    };
  });

  const removedAllergens = [
    ...(previousTags?.allergenTags.filter((tag) => !allergenTags.includes(tag)) ?? []),
    ...(previousTags?.traceTags.filter((tag) => !traceTags.includes(tag) && !allergenTags.includes(tag)) ??
      []),
  ];
  return {
    rows,
    scoreResult,
    basis: record.isLiquid ? 'por 100 ml' : 'por 100 g',
    allergens: allergenTags.map((tag) => allergenLabels[tag]),
    traces: traceTags.map((tag) => allergenLabels[tag]),
    removedAllergens: removedAllergens.map((tag) => allergenLabels[tag]),
  };
}

function formatField(draft: PartialDraft, field: DraftField): string | null {
  const value = getDraftValue(draft, field);
  if (value === null) return null;
  if (isNutrientKey(field)) {
    return `${formatDecimal(convertToLabelUnit(field, Number(value)))} ${labelUnits[field]}`;
  }
  const basisUnit = draft.isLiquid ? 'ml' : 'g';
  switch (field) {
    case 'categoryId':
      return findCategory(draft.categoryId)?.name.es ?? null;
    case 'servingSize':
      return `${formatDecimal(draft.servingSize)} ${basisUnit}`;
    case 'isLiquid':
      return `Por 100 ${basisUnit}`;
    case 'preparation':
      return draft.preparation === 'prepared' ? 'Ya preparado' : 'Como se vende';
    case 'hasSweeteners':
      return 'Sí';
    default:
      return String(value);
  }
}

function formatWarning({ field, code, referenceAmount }: PlausibilityWarning): string {
  const unit = code === 'servingColumnMismatch' || code === 'energyMismatch' ? labelUnits[field] : 'g';
  return `${warningTexts[code]} ${formatDecimal(referenceAmount)} ${unit}.`;
}
