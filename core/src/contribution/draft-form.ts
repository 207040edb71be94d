import { z } from 'zod';
import { preparations } from '../api/products.ts';
import { nutrientKeys, type NutrientAmounts, type NutrientKey } from '../nutrients/index.ts';
import {
  amountBases,
  moderatorDraftSchema,
  productDraftSchema,
  type AmountBasis,
  type PartialDraft,
} from './draft.ts';
import {
  convertServingToPer100,
  convertToLabelUnit,
  convertToStoredUnit,
  labelUnits,
  mapNutrients,
  type AmountUnit,
} from './label-units.ts';
import { formatDecimal, parseDecimal } from './parse-decimal.ts';

const draftFormValuesSchema = z.object({
  name: z.string(),
  brand: z.string(),
  /** Empty when no category is chosen. */
  categoryId: z.string(),
  quantity: z.string(),
  isLiquid: z.boolean(),
  preparation: z.enum(preparations),
  /** The column that `nutrients` are typed from. */
  basis: z.enum(amountBases),
  /** For a prepared product, the size of the prepared serving. Required when `basis` is `perServing`. */
  servingSize: z.string(),
  energyUnit: z.enum(['kcal', 'kJ']),
  sodiumUnit: z.enum(['mg', 'saltG']),
  /** Typed text, in the unit that `getFormUnit` returns. */
  nutrients: z.object(mapNutrients(() => z.string())),
  hasSweeteners: z.boolean(),
  ingredientsText: z.string(),
});
export type DraftFormValues = z.infer<typeof draftFormValuesSchema>;

/** Validates a form and outputs a `ProductDraft`. Issue paths are form fields; messages are `DraftIssueCode`s. */
export const draftFormSchema = createFormSchema(productDraftSchema);
export const moderatorFormSchema = createFormSchema(moderatorDraftSchema);

function createFormSchema<Draft>(draftSchema: z.ZodType<Draft>) {
  return draftFormValuesSchema.transform((values, context) => {
    const numberIssues = findNumberIssues(values);
    const result = draftSchema.safeParse({
      ...values,
      servingSize: readNumber(values.servingSize),
      nutrients: { ...readFormAmounts(values), hasSweeteners: values.hasSweeteners || null },
    });
    if (result.success && numberIssues.length === 0) return result.data;

    const reportedPaths = new Set(numberIssues.map(({ path }) => path.join('.')));
    // Without a serving size, typed energy cannot be converted, but it is not missing.
    if (readNumber(values.nutrients.energyKcal) !== null && readFormAmounts(values).energyKcal === null) {
      reportedPaths.add('nutrients.energyKcal');
    }
    const draftIssues = result.error?.issues.filter(({ path }) => !reportedPaths.has(path.join('.'))) ?? [];
    for (const { path, message } of [...numberIssues, ...draftIssues]) {
      context.addIssue({ code: 'custom', path, message });
    }
    return z.NEVER;
  });
}

interface DraftFormOptions {
  basis?: AmountBasis;
  decimalSeparator?: ',' | '.';
}

export function createDraftForm(draft: PartialDraft, options: DraftFormOptions = {}): DraftFormValues {
  const servingSize = options.basis === 'perServing' ? draft.servingSize : null;
  const scale = servingSize ? servingSize / 100 : 1;
  return {
    name: draft.name ?? '',
    brand: draft.brand ?? '',
    categoryId: draft.categoryId ?? '',
    quantity: draft.quantity ?? '',
    isLiquid: draft.isLiquid ?? false,
    preparation: draft.preparation ?? 'asSold',
    basis: servingSize ? 'perServing' : 'per100',
    servingSize: formatDecimal(draft.servingSize, options.decimalSeparator),
    energyUnit: 'kcal',
    sodiumUnit: 'mg',
    nutrients: mapNutrients((key) => {
      const amount = draft.nutrients[key];
      const labelAmount = amount === null ? null : convertToLabelUnit(key, amount) * scale;
      return formatDecimal(labelAmount, options.decimalSeparator);
    }),
    hasSweeteners: draft.nutrients.hasSweeteners ?? false,
    ingredientsText: draft.ingredientsText ?? '',
  };
}

export function getFormUnit(
  key: NutrientKey,
  { energyUnit, sodiumUnit }: Pick<DraftFormValues, 'energyUnit' | 'sodiumUnit'>,
): AmountUnit {
  if (key === 'energyKcal') return energyUnit;
  return key === 'sodiumMg' ? sodiumUnit : labelUnits[key];
}

/** Returns the per-100 amounts of a form that is still being edited. An unparsable field is null. */
export function readFormAmounts(values: DraftFormValues): NutrientAmounts {
  const servingSize = readNumber(values.servingSize) ?? 0;
  return mapNutrients((key) => {
    const typedAmount = readNumber(values.nutrients[key]);
    if (typedAmount === null) return null;
    const amount = convertToStoredUnit(key, typedAmount, getFormUnit(key, values));
    if (amount === null || values.basis === 'per100') return amount;
    return servingSize > 0 ? convertServingToPer100(amount, servingSize) : null;
  });
}

function readNumber(text: string): number | null {
  const result = parseDecimal(text);
  return result.status === 'valid' ? result.value : null;
}

function findNumberIssues({ nutrients, servingSize, basis }: DraftFormValues) {
  const fields = [
    { path: ['servingSize'], text: servingSize, isRequired: basis === 'perServing' },
    ...nutrientKeys.map((key) => ({ path: ['nutrients', key], text: nutrients[key], isRequired: false })),
  ];
  return fields.flatMap(({ path, text, isRequired }) => {
    const { status } = parseDecimal(text);
    if (status === 'invalid') return { path, message: 'invalidNumber' };
    if (status === 'ambiguous') return { path, message: 'ambiguousNumber' };
    return status === 'empty' && isRequired ? { path, message: 'required' } : [];
  });
}
