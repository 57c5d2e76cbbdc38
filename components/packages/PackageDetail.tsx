import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { IconButton, NavigationBar, Screen, ScreenScroll } from '@/components/core';
import { usePackagePullToRefresh } from '@/hooks/packages/usePackagePullToRefresh';
import { isArrivedPackage, isChargedPackage } from '@/lib/packageFees';
import { getPackageTitle, isSavedPackage, type ListedPackage } from '@/lib/packageList';
import { goBack } from '@/services/navigation';
import { useLocationById } from '@/store/knownLocations';

import { ArrivalSummary } from './ArrivalSummary';
import { DeletePackageButton } from './DeletePackageButton';
import { DestinationCard } from './DestinationCard';
import { FeeCard } from './FeeCard';
import { PackageOfflineBanner } from './PackageOfflineBanner';
import { StatusCard } from './StatusCard';
import { TimelineCard } from './TimelineCard';
import { TrackingNumberCard } from './TrackingNumberCard';

type PackageDetailProps = { listedPackage: ListedPackage };

export function PackageDetail({ listedPackage }: PackageDetailProps): ReactElement {
  const { carrier, trackingNumber, locationId } = listedPackage;
  const location = useLocationById(locationId);
  const refreshControlProps = usePackagePullToRefresh();

  function openEditForm(): void {
    router.push(`/package/${trackingNumber}/edit`);
  }

  return (
    <Screen>
      <NavigationBar
        title={getPackageTitle(listedPackage)}
        onBack={() => goBack('/packages')}
        trailing={<IconButton icon="edit" accessibilityLabel="Edit package" onPress={openEditForm} />}
      />
      <ScreenScroll refreshControl={<RefreshControl {...refreshControlProps} />}>
        <PackageOfflineBanner hasContent />
        {isArrivedPackage(listedPackage) ? (
          <ArrivalSummary arrivedPackage={listedPackage} location={location} />
        ) : (
          <>
            <StatusCard listedPackage={listedPackage} onEdit={openEditForm} />
            {location && <DestinationCard location={location} />}
          </>
        )}
        {isSavedPackage(listedPackage) && <TimelineCard events={listedPackage.events} />}
        <TrackingNumberCard carrier={carrier} trackingNumber={trackingNumber} />
        {isChargedPackage(listedPackage) && <FeeCard chargedPackage={listedPackage} />}
        <DeletePackageButton listedPackage={listedPackage} />
      </ScreenScroll>
    </Screen>
  );
}
