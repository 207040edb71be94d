import type { ComponentProps } from 'react';
import { useReviewField, type TextFieldName } from '../../../hooks/useReviewForm';
import { TextField } from '../../ui';

interface Props extends ComponentProps<typeof TextField> {
  name: TextFieldName;
}

/** Autocorrection is off, since it rewrites brands and the names of additives. */
export function ReviewTextField({ name, ...fieldProps }: Props) {
  const { inputProps, error } = useReviewField(name);
  return <TextField autoCorrect={false} {...fieldProps} {...inputProps} error={error} />;
}
