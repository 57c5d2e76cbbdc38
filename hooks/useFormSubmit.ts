import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { type ApiFailure, describeFailure } from '@/apis/failure';

import { useExclusiveAction } from './useExclusiveAction';

/**
 * Returns the form's submit function, which ignores calls while one is running. A failure that `submitValues` resolves
 * to appears beside the fields that it names, or else as `errors.root`.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submitValues: (values: Output) => Promise<ApiFailure | undefined>,
): () => Promise<void> {
  function showFailure(failure: ApiFailure): void {
    const serverErrors = failure.kind === 'rejected' ? Object.entries(failure.error.fieldErrors ?? {}) : [];
    const fieldErrors = serverErrors.filter(([fieldName]) => fieldName in form.getValues());

    for (const [fieldName, message] of fieldErrors) form.setError(fieldName as FieldPath<Values>, { message });
    if (fieldErrors.length === 0) form.setError('root', { message: describeFailure(failure) });
  }

  const validateAndSubmit = form.handleSubmit(async (values) => {
    const failure = await submitValues(values);
    if (failure) showFailure(failure);
  });

  const [submitForm] = useExclusiveAction(() => validateAndSubmit());

  return submitForm;
}
