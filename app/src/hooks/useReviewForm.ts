import { zodResolver } from '@hookform/resolvers/zod';
import {
  draftFormSchema,
  draftIssueCodes,
  type DraftFormValues,
  type ProductDraft,
} from '@pilas/core/contribution';
import { useEffect, useEffectEvent } from 'react';
import { useController, useForm, useWatch, type FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export type TextFieldName = FieldPathByValue<DraftFormValues, string>;

/** Validates the whole form and calls `onChange` after every edit. */
export function useReviewForm(
  defaultValues: DraftFormValues,
  onChange: (values: DraftFormValues, isEdited: boolean) => void,
) {
  const form = useForm<DraftFormValues, unknown, ProductDraft>({
    defaultValues,
    resolver: zodResolver(draftFormSchema),
  });
  const values = useWatch({ control: form.control, compute: (current: DraftFormValues) => current });

  const handleChange = useEffectEvent((current: DraftFormValues) => {
    onChange(current, JSON.stringify(current) !== JSON.stringify(defaultValues));
    // The column and the serving size also decide whether the other fields are valid.
    void form.trigger();
  });
  useEffect(() => handleChange(values), [values]);

  return { form, values };
}

/** Returns the props of a text input and its translated error. An empty field is an error only after Submit. */
export function useReviewField(name: TextFieldName) {
  const { t } = useTranslation();
  const { field, fieldState, formState } = useController<DraftFormValues, TextFieldName>({ name });
  const issueCode = draftIssueCodes.find((code) => code === fieldState.error?.message);
  const isErrorVisible = issueCode && (issueCode !== 'required' || formState.isSubmitted);
  return {
    inputProps: { ref: field.ref, value: field.value, onChangeText: (text: string) => field.onChange(text) },
    error: isErrorVisible ? t(`contribute.issues.${issueCode}`) : undefined,
  };
}
