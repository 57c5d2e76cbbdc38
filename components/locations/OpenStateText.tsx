import type { ReactElement } from 'react';

import type { Location } from '@/apis/generated';
import { AppText } from '@/components/core';
import type { ColorName } from '@/constants/theme';
import { useOpenStateDescription, type OpenStateDetailKind } from '@/hooks/finder/useOpenStateDescription';
import type { OpenState } from '@/lib/openingHours';

type OpenStateTextProps = { location: Location; detailKind?: OpenStateDetailKind; suffix?: string | null };

const STATUS_COLORS: Record<OpenState['status'], ColorName> = {
  open: 'success',
  open_all_day: 'success',
  closing_soon: 'warning',
  closed: 'danger',
};

export function OpenStateText({ location, detailKind = 'next_change', suffix }: OpenStateTextProps): ReactElement {
  const { status, label, detail } = useOpenStateDescription(location, detailKind);

  return (
    <AppText variant="secondary">
      <AppText variant="secondaryStrong" color={STATUS_COLORS[status]}>
        {label}
      </AppText>
      {detail && ` · ${detail}`}
      {suffix && ` · ${suffix}`}
    </AppText>
  );
}
