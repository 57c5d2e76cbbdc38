import type { ReactElement } from 'react';

import type { User } from '@/apis/generated';

import { CountryRow } from './CountryRow';
import { DefaultLocationRow } from './DefaultLocationRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { IdentityCard } from './IdentityCard';
import { NotificationsRow } from './NotificationsRow';
import { RowGroup } from './RowGroup';
import { SignOutRow } from './SignOutRow';

type AccountSectionsProps = { user: User };

export function AccountSections({ user }: AccountSectionsProps): ReactElement {
  return (
    <>
      <IdentityCard user={user} />
      <RowGroup title="Pickup">
        <DefaultLocationRow locationId={user.defaultLocationId} />
        <NotificationsRow />
        <CountryRow country={user.country} />
      </RowGroup>
      <RowGroup title="Account">
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
    </>
  );
}
