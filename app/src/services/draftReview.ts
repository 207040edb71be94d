import {
  createDraftForm,
  emptyDraft,
  prefillCompletion,
  type DraftFormValues,
  type Extraction,
} from '@pilas/core/contribution';
import type { Language } from '@pilas/core/language';
import type { Draft } from '../storage/drafts';

const decimalSeparators = { es: ',', en: '.' } as const;

/** Returns the changes that open the review form with `extraction`, keeping the user's edits. */
export function startExtractedReview(
  draft: Draft,
  { extracted, labelBasis, servingColumn }: Extraction,
  language: Language,
): Partial<Draft> {
  const values = draft.knownProduct ? prefillCompletion(draft.knownProduct, extracted) : extracted;
  const form = createDraftForm(values, { basis: labelBasis, decimalSeparator: decimalSeparators[language] });
  return {
    stage: 'review',
    form: draft.form && draft.hasEdits ? fillEmptyFields(draft.form, form) : form,
    formOrigin: 'extracted',
    servingColumn,
  };
}

/** Returns the changes that open the review form without an extraction. */
export function startManualReview({ form, knownProduct }: Draft, language: Language): Partial<Draft> {
  if (form) return { stage: 'review', failure: null };
  return {
    stage: 'review',
    failure: null,
    form: createDraftForm(knownProduct ?? emptyDraft, { decimalSeparator: decimalSeparators[language] }),
  };
}

/** The table is taken whole from one form, since the two can have different columns and units. */
function fillEmptyFields(edited: DraftFormValues, extracted: DraftFormValues): DraftFormValues {
  const hasAmounts = Object.values(edited.nutrients).some((text) => text !== '');
  return {
    ...(hasAmounts ? edited : extracted),
    name: edited.name || extracted.name,
    brand: edited.brand || extracted.brand,
    categoryId: edited.categoryId || extracted.categoryId,
    quantity: edited.quantity || extracted.quantity,
    hasSweeteners: edited.hasSweeteners || extracted.hasSweeteners,
    ingredientsText: edited.ingredientsText || extracted.ingredientsText,
  };
}
