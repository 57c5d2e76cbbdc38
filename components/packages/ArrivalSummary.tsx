import type { ReactElement } from 'react';

import type { Location } from '@/apis/generated';
import { Notice } from '@/components/core';
import { usePickupDetails } from '@/hooks/packages/usePickupDetails';
import { formatCalendarDate } from '@/lib/dates';
import type { ArrivedPackage } from '@/lib/packageFees';

import { DestinationCard } from './DestinationCard';
import { PickupCard } from './PickupCard';

type ArrivalSummaryProps = { arrivedPackage: ArrivedPackage; location: Location | undefined };

export function ArrivalSummary({ arrivedPackage, location }: ArrivalSummaryProps): ReactElement {
  const { today, sharePickup } = usePickupDetails(arrivedPackage, location);
  const holdEnd = formatCalendarDate(arrivedPackage.holdEndDate);

  return (
    <>
      <PickupCard arrivedPackage={arrivedPackage} today={today} />
      {today > arrivedPackage.holdEndDate && (
        <Notice
          tone="danger"
          icon="schedule"
          message={`The hold ended on ${holdEnd}. Collect it now, before the store returns it to the sender.`}
        />
      )}
      {location && (
        <DestinationCard location={location} subtitle={`Held until ${holdEnd}`} onSharePickup={sharePickup} />
      )}
    </>
  );
}
