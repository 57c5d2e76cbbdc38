import type { ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = InputBoxProps & Omit<FieldProps, 'children'>;

export function TextField({ label, error, hint, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Field label={label} error={error} hint={hint}>
      <InputBox aria-label={label} accessibilityHint={error} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}
