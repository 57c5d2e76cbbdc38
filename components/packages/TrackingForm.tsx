import type { ReactElement } from 'react';

import { Button, FormLayout, FormTextField, Notice } from '@/components/core';
import { DiscardDialog } from '@/components/shell/DiscardDialog';
import { useTrackingForm } from '@/hooks/useTrackingForm';
import { isBeforeArrival, isSavedPackage, type ListedPackage } from '@/lib/packageList';

import { CarrierField } from './CarrierField';
import { DeletePackageButton } from './DeletePackageButton';
import { DestinationField } from './DestinationField';
import { TrackingNumberField } from './TrackingNumberField';

type TrackingFormProps = { editedPackage?: ListedPackage };

export function TrackingForm({ editedPackage }: TrackingFormProps): ReactElement {
  const { control, discardGuard, isSaving, formError, submitForm } = useTrackingForm(editedPackage);

  return (
    <FormLayout
      footer={
        <>
          {formError !== undefined && <Notice tone="danger" icon="error" message={formError} />}
          <Button label="Save" isLoading={isSaving} onPress={submitForm} />
        </>
      }
    >
      <TrackingNumberField
        control={control}
        isReadOnly={editedPackage !== undefined && isSavedPackage(editedPackage)}
      />
      <CarrierField control={control} />
      <FormTextField
        control={control}
        name="nickname"
        label="Nickname (optional)"
        placeholder="What’s inside?"
        autoComplete="off"
        returnKeyType="done"
      />
      <DestinationField control={control} isReadOnly={editedPackage !== undefined && !isBeforeArrival(editedPackage)} />
      {editedPackage && <DeletePackageButton listedPackage={editedPackage} onDeleted={discardGuard.disableGuard} />}
      <DiscardDialog guard={discardGuard} />
    </FormLayout>
  );
}
