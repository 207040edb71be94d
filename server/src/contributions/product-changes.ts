import {
  applyCorrection,
  compareDraft,
  copyDraftFields,
  emptyDraft,
  type PartialDraft,
} from '@pilas/core/contribution';
import { emptyDeclaredTags } from '@pilas/core/product';
import { parseQuantity } from '@pilas/core/quantity';
import { getThumbnailUrl } from '../photos/thumbnail-route.ts';
import type { ProductRecord } from '../products/product-record.ts';
import type { SubmittedContribution } from './contribution-repository.ts';

type Submission = Pick<SubmittedContribution, 'id' | 'barcode' | 'submittedDraft'>;

export function toDraft(record: ProductRecord | null): PartialDraft {
  if (!record) return emptyDraft;
  return {
    ...record,
    nutrients: { ...record.nutrients, hasSweeteners: record.declaredTags.hasSweeteners || null },
  };
}

/** Returns `record` with every label field replaced by that of `draft`. */
export function replaceLabelFields(record: ProductRecord, draft: PartialDraft): ProductRecord {
  const { hasSweeteners, ...amounts } = draft.nutrients;
  return {
    ...record,
    name: draft.name,
    brand: draft.brand,
    categoryId: draft.categoryId,
    quantity: draft.quantity,
    servingSize: draft.servingSize,
    isLiquid: draft.isLiquid ?? record.isLiquid,
    preparation: draft.preparation ?? record.preparation,
    nutrients: amounts,
    ingredientsText: draft.ingredientsText,
    declaredTags: { ...record.declaredTags, hasSweeteners: hasSweeteners === true },
  };
}

/**
 * Applies the part of an unmoderated submission that takes effect at once: the fields that `current` lacks.
 * `record` is `current` itself when there are none.
 */
export function fillUnknownFields(current: ProductRecord | null, submission: Submission) {
  const base = current ?? createEmptyRecord(submission);
  const { filledFields, changedFields } = compareDraft(toDraft(base), submission.submittedDraft);
  const hasPendingCorrection = changedFields.length > 0;
  if (filledFields.length === 0) return { record: base, hasPendingCorrection };

  const record: ProductRecord = {
    ...replaceLabelFields(base, copyDraftFields(toDraft(base), submission.submittedDraft, filledFields)),
    imageUrl: base.imageUrl ?? getThumbnailUrl(submission.id),
    hasUnmoderatedIngredients: base.hasUnmoderatedIngredients || filledFields.includes('ingredientsText'),
    source: 'community',
    moderatedAt: null,
  };
  return { record, hasPendingCorrection };
}

/** Applies every value of a submission, as its approval does. */
export function applyAllFields(current: ProductRecord | null, submission: Submission): ProductRecord {
  const base = current ?? createEmptyRecord(submission);
  return {
    ...replaceLabelFields(base, applyCorrection(toDraft(base), submission.submittedDraft)),
    imageUrl: base.imageUrl ?? getThumbnailUrl(submission.id),
    source: 'community',
  };
}

function createEmptyRecord({ barcode, submittedDraft }: Submission): ProductRecord {
  const { hasSweeteners, ...unknownAmounts } = emptyDraft.nutrients;
  return {
    ...emptyDraft,
    barcode,
    imageUrl: null,
    isLiquid: parseQuantity(submittedDraft.quantity ?? '')?.unit === 'ml',
    preparation: 'asSold',
    nutrients: unknownAmounts,
    hasUnmoderatedIngredients: false,
    declaredTags: emptyDeclaredTags,
    source: 'community',
    attribution: null,
    status: 'published',
    moderatedAt: null,
  };
}
