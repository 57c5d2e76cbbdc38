import { useState, type ReactElement } from 'react';

import type { Location } from '@/apis/generated';
import { NavigationBar, Notice, ScreenScroll } from '@/components/core';
import { textVariants } from '@/constants/theme';
import { useSignInLinks } from '@/hooks/account/useSignInLinks';
import { useCurrentUser } from '@/store/session';

import { DirectoryOfflineBanner } from './DirectoryOfflineBanner';
import { HoursCard } from './HoursCard';
import { LocationActions } from './LocationActions';
import { LocationAddressCard } from './LocationAddressCard';
import { LocationHeader } from './LocationHeader';
import { PricesCard } from './PricesCard';
import { ShippingAddressCard } from './ShippingAddressCard';

type LocationDetailsProps = { location: Location };

export function LocationDetails({ location }: LocationDetailsProps): ReactElement {
  const user = useCurrentUser();
  const { openSignIn } = useSignInLinks();
  const [isTitleOutOfView, setIsTitleOutOfView] = useState(false);

  return (
    <>
      <NavigationBar title={isTitleOutOfView ? location.name : undefined} />
      <ScreenScroll
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsTitleOutOfView(nativeEvent.contentOffset.y > textVariants.title.lineHeight)}
      >
        <LocationHeader location={location} />
        <DirectoryOfflineBanner />
        {!location.active && (
          <Notice
            tone="warning"
            icon="info-outline"
            message="This store no longer accepts new packages. You can still collect yours."
          />
        )}
        <LocationActions location={location} />
        {user && location.active ? (
          <ShippingAddressCard location={location} user={user} />
        ) : (
          <LocationAddressCard location={location} onSignIn={openSignIn} />
        )}
        <PricesCard location={location} />
        <HoursCard location={location} />
      </ScreenScroll>
    </>
  );
}
