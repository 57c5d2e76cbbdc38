import { type ReactElement, useState } from 'react';

import type { Country } from '@/apis/generated';
import { CountryOptions } from '@/components/auth/CountryOptions';
import { AppText, BottomSheet, IconTile, ListRow } from '@/components/core';
import { useProfileUpdate } from '@/hooks/account/useProfileUpdate';
import { COUNTRY_NAMES } from '@/lib/countries';

type CountryRowProps = { country: Country };

export function CountryRow({ country }: CountryRowProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { saveProfile, isSaving } = useProfileUpdate('Country saved');

  function selectCountry(selectedCountry: Country): void {
    setIsSheetVisible(false);
    if (selectedCountry !== country) void saveProfile({ country: selectedCountry });
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="public" tone="info" />}
        title="Country"
        subtitle={isSaving ? 'Saving…' : COUNTRY_NAMES[country]}
        onPress={isSaving ? undefined : () => setIsSheetVisible(true)}
      />
      <BottomSheet isVisible={isSheetVisible} title="Where do you live?" onClose={() => setIsSheetVisible(false)}>
        <AppText variant="secondary">
          In Canada you see kilometres and border badges; in the US, miles. You can ship to either country.
        </AppText>
        <CountryOptions value={country} onChange={selectCountry} />
      </BottomSheet>
    </>
  );
}
