import { normalizeTrackingNumber } from '@/server/src/tracking/trackingNumber';

import type { ListedPackage } from './packageList';
import { normalizeSearchText } from './searchText';

/** Normalises the packages' text once and returns the function that filters them by nickname or tracking number. */
export function createPackageSearch(packages: ListedPackage[]): (query: string) => ListedPackage[] {
  const searchTexts = packages.map(
    ({ nickname, trackingNumber }) => `${normalizeSearchText(nickname ?? '')} ${trackingNumber.toLowerCase()}`,
  );

  return (query) => {
    const words = normalizeSearchText(query).split(' ');
    const pastedNumber = normalizeTrackingNumber(query);
    return packages.filter(
      ({ trackingNumber }, index) =>
        trackingNumber === pastedNumber || words.every((word) => searchTexts[index]?.includes(word)),
    );
  };
}
