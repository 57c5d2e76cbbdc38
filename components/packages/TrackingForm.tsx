import type { ReactElement } from 'react';

import { FormFooter, FormLayout, FormTextField } from '@/components/core';
import { DiscardDialog } from '@/components/shell/DiscardDialog';
import { useTrackingForm } from '@/hooks/packages/useTrackingForm';
import { isBeforeArrival, isSavedPackage, type ListedPackage } from '@/lib/packageList';

import { CarrierField } from './CarrierField';
import { DeletePackageButton } from './DeletePackageButton';
import { DestinationField } from './DestinationField';
import { TrackingNumberField } from './TrackingNumberField';

type TrackingFormProps = { editedPackage?: ListedPackage };

export function TrackingForm({ editedPackage }: TrackingFormProps): ReactElement {
  const { control, discardGuard, submitForm } = useTrackingForm(editedPackage);

  return (
    <FormLayout footer={<FormFooter control={control} label="Save" onSubmit={submitForm} />}>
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
