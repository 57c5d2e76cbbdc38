import type { ReactElement } from 'react';

import type { Location } from '@/apis/generated';
import { IconTile, type IconName } from '@/components/core';

export const LOCATION_ICONS: Record<Location['kind'], IconName> = { standard: 'storefront', border: 'flag' };

type LocationIconProps = { kind: Location['kind'] };

export function LocationIcon({ kind }: LocationIconProps): ReactElement {
  return <IconTile icon={LOCATION_ICONS[kind]} tone={kind === 'border' ? 'warning' : 'info'} />;
}
