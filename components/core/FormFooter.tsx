import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Button } from './Button';
import { Notice } from './Notice';

type FormFooterProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  label: string;
  onSubmit: () => void;
};

/** The submit button, below any failure that belongs to no field. */
export function FormFooter<Values extends FieldValues, Output>({
  control,
  label,
  onSubmit,
}: FormFooterProps<Values, Output>): ReactElement {
  const { errors, isSubmitting } = useFormState({ control });
  const errorMessage = errors.root?.message;

  return (
    <>
      {errorMessage !== undefined && <Notice tone="danger" icon="error" message={errorMessage} />}
      <Button label={label} isLoading={isSubmitting} onPress={onSubmit} />
    </>
  );
}
