import {
  compareDraft,
  draftFormSchema,
  isNutrientKey,
  type DraftFormValues,
  type PartialDraft,
} from '@pilas/core/contribution';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';

interface Props {
  knownProduct: PartialDraft;
  values: DraftFormValues;
}

/** Names the known values that the form changes, which take effect only after a moderator approves. */
export function PendingChangesNotice({ knownProduct, values }: Props) {
  const { t } = useTranslation();
  const productDraft = draftFormSchema.safeParse(values).data;
  const changedFields = productDraft ? compareDraft(knownProduct, productDraft).changedFields : [];
  if (changedFields.length === 0) return null;

  const fieldNames = changedFields.map((field) =>
    isNutrientKey(field) ? t(`common.nutrients.${field}`) : t(`contribute.fields.${field}`),
  );
  return (
    <Notice
      icon="time-outline"
      color="highlight"
      message={t('contribute.review.pendingChanges', { fields: fieldNames.join(', ').toLowerCase() })}
    />
  );
}
