import type { ReactElement } from 'react';

import { MissingPackage } from '@/components/packages/MissingPackage';
import { PackageDetail } from '@/components/packages/PackageDetail';
import { useRoutePackage } from '@/hooks/useRoutePackage';

export default function PackageDetailRoute(): ReactElement {
  const { listedPackage, loadState } = useRoutePackage();

  return listedPackage ? <PackageDetail listedPackage={listedPackage} /> : <MissingPackage loadState={loadState} />;
}
