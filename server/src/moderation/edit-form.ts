import { categories, parentCategories } from '@pilas/core/categories';
import {
  copyDraftFields,
  createDraftForm,
  labelUnits,
  mapNutrients,
  moderatorFormSchema,
  type DraftIssueCode,
} from '@pilas/core/contribution';
import { allergens } from '@pilas/core/ingredients';
import { nutrientKeys } from '@pilas/core/nutrients';
import { z } from 'zod';
import { replaceLabelFields, toDraft } from '../contributions/product-changes.ts';
import type { ProductRecord } from '../products/product-record.ts';
import type { RecordEdit } from './decisions.ts';
import { issueTexts } from './texts.ts';

/** A browser sends nothing for an unchecked box, one string for one checked box, and an array for several. */
const checkboxSchema = z.stringbool().default(false);
const allergenListSchema = z
  .preprocess((value) => [value ?? []].flat(), z.array(z.enum(allergens)))
  .default([]);

export const editBodySchema = z.object({
  name: z.string(),
  brand: z.string(),
  categoryId: z.string(),
  quantity: z.string(),
  servingSize: z.string(),
  ingredientsText: z.string(),
  ...mapNutrients(() => z.string()),
  isLiquid: checkboxSchema,
  isPrepared: checkboxSchema,
  hasSweeteners: checkboxSchema,
  removeImage: checkboxSchema,
  allergenTags: allergenListSchema,
  traceTags: allergenListSchema,
});
export type EditBody = z.infer<typeof editBodySchema>;

export type EditResult =
  { status: 'valid'; edit: RecordEdit } | { status: 'invalid'; errors: Record<string, string> };

/** The constants of views/edit.eta. */
export const editFormOptions = {
  units: labelUnits,
  categoryGroups: parentCategories.map((parent) => ({
    name: parent.name.es,
    leaves: categories.filter(({ parentId }) => parentId === parent.id),
  })),
};

export function createEditBody(record: ProductRecord): EditBody {
  const form = createDraftForm(toDraft(record));
  const { allergenTags, traceTags } = record.declaredTags;
  const isPrepared = form.preparation === 'prepared';
  return { ...form, ...form.nutrients, isPrepared, removeImage: false, allergenTags, traceTags };
}

export function parseEditBody(body: EditBody): EditResult {
  const result = moderatorFormSchema.safeParse({
    ...body,
    preparation: body.isPrepared ? 'prepared' : 'asSold',
    basis: 'per100',
    energyUnit: 'kcal',
    sodiumUnit: 'mg',
    nutrients: mapNutrients((key) => body[key]),
  });
  if (!result.success) {
    const entries = result.error.issues.map(({ path, message }) => [
      path.at(-1),
      issueTexts[message as DraftIssueCode],
    ]);
    return { status: 'invalid', errors: Object.fromEntries(entries) };
  }

  const edit: RecordEdit = (record) => {
    // The form shows 2 decimals, so an untouched amount keeps its stored precision.
    const initialBody = createEditBody(record);
    const untouchedKeys = nutrientKeys.filter((key) => body[key] === initialBody[key]);
    const edited = replaceLabelFields(record, copyDraftFields(result.data, toDraft(record), untouchedKeys));
    return {
      ...edited,
      imageUrl: body.removeImage ? null : edited.imageUrl,
      declaredTags: { ...edited.declaredTags, allergenTags: body.allergenTags, traceTags: body.traceTags },
    };
  };
  return { status: 'valid', edit };
}
