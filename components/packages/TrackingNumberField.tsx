import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FieldMessage, FormTextField, IconButton } from '@/components/core';
import type { TrackingFormControl } from '@/hooks/packages/useTrackingForm';
import { describeCarrierGuess } from '@/lib/trackingForm';
import { logFailure } from '@/services/errorLog';
import { showToast } from '@/store/toast';

type TrackingNumberFieldProps = { control: TrackingFormControl; isReadOnly: boolean };

export function TrackingNumberField({ control, isReadOnly }: TrackingNumberFieldProps): ReactElement {
  const { field } = useController({ control, name: 'trackingNumber' });
  const guessDescription = isReadOnly ? null : describeCarrierGuess(field.value);

  async function pasteFromClipboard(): Promise<void> {
    const clipboardText = await getStringAsync().catch(logFailure('Reading the clipboard'));
    if (clipboardText) field.onChange(clipboardText.trim());
    else showToast('Copy a tracking number or link first', 'info');
  }

  return (
    <FormTextField
      control={control}
      name="trackingNumber"
      label="Tracking number"
      placeholder="Number or tracking link"
      readOnly={isReadOnly}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      hint={guessDescription !== null && <FieldMessage tone="success" message={guessDescription} />}
      trailing={
        !isReadOnly && (
          <IconButton icon="content-paste" variant="plain" accessibilityLabel="Paste" onPress={pasteFromClipboard} />
        )
      }
    />
  );
}
