import { type ComponentProps, type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { AppText, FormTextField, IconButton } from '@/components/core';
import { MIN_PASSWORD_LENGTH } from '@/lib/accountForms';

type FieldProps<Values extends FieldValues> = ComponentProps<typeof FormTextField<Values, Values>>;

export function NameField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return (
    <FormTextField
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      submitBehavior="submit"
      hint={<AppText variant="caption">As on your ID, for shipping labels.</AppText>}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return (
    <FormTextField
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      // iOS saves and offers a password only beside a `username` field.
      textContentType="username"
      returnKeyType="next"
      submitBehavior="submit"
      placeholder="name@example.com"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormTextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? 'visibility-off' : 'visibility'}
          accessibilityLabel={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return (
    <PasswordField
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      hint={<AppText variant="caption">At least {MIN_PASSWORD_LENGTH} characters.</AppText>}
      {...props}
    />
  );
}
