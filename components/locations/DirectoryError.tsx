import type { ReactElement } from 'react';

import { ErrorState, ScreenScroll } from '@/components/core';
import { refreshDirectory } from '@/store/directory';

export function DirectoryError(): ReactElement {
  return (
    <ScreenScroll>
      <ErrorState title="Couldn’t load pickup locations" onRetry={refreshDirectory} />
    </ScreenScroll>
  );
}
