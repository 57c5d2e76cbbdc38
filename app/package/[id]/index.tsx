import type { ReactElement } from 'react';

import { PackageFallback } from '@/components/packages/PackageFallback';
import { PackageDetail } from '@/components/packages/PackageDetail';
import { useRoutePackage } from '@/hooks/packages/useRoutePackage';

export default function PackageDetailRoute(): ReactElement {
  const { listedPackage, loadState } = useRoutePackage();

  return listedPackage ? <PackageDetail listedPackage={listedPackage} /> : <PackageFallback loadState={loadState} />;
}
