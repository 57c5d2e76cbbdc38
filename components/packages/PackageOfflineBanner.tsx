import type { ReactElement } from 'react';

import { Notice, OfflineBanner } from '@/components/core';
import { refreshPackages, usePackageStore } from '@/store/packages';

type PackageOfflineBannerProps = {
  /** Whether the screen shows packages. Without any, it has its own error state for a list that never loaded. */
  hasContent: boolean;
};

export function PackageOfflineBanner({ hasContent }: PackageOfflineBannerProps): ReactElement | null {
  const hasRefreshFailed = usePackageStore((state) => state.hasRefreshFailed);
  const updatedAt = usePackageStore((state) => state.updatedAt);

  if (!hasRefreshFailed) return null;
  if (updatedAt) return <OfflineBanner updatedAt={updatedAt} onRetry={refreshPackages} />;
  return hasContent ? (
    <Notice tone="warning" icon="cloud-off" message="Offline. Your other packages haven’t loaded yet." />
  ) : null;
}
