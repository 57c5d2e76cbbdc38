import type { ReactElement } from 'react';

import { AppText } from '@/components/core';

type LowestPriceTextProps = { price: string };

export function LowestPriceText({ price }: LowestPriceTextProps): ReactElement {
  return (
    <AppText variant="caption">
      From{' '}
      <AppText variant="captionStrong" color="money" isTabular>
        {price}
      </AppText>
    </AppText>
  );
}
