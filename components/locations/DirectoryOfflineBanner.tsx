import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/core';
import { refreshDirectory, useDirectoryStore } from '@/store/directory';

/** Shown while a cached directory could not be revalidated. */
export function DirectoryOfflineBanner(): ReactElement | null {
  const { updatedAt, hasRefreshFailed } = useDirectoryStore();

  return hasRefreshFailed && updatedAt ? <OfflineBanner updatedAt={updatedAt} onRetry={refreshDirectory} /> : null;
}
