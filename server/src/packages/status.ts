export const PACKAGE_STATUSES = ['expected', 'arrived', 'picked_up', 'returned'] as const;
export type PackageStatus = (typeof PACKAGE_STATUSES)[number];

const NEXT_STATUSES: Record<PackageStatus, PackageStatus[]> = {
  expected: ['arrived'],
  arrived: ['picked_up', 'returned'],
  picked_up: [],
  // A returned package can be delivered again.
  returned: ['arrived'],
};

export function isTransitionAllowed(currentStatus: PackageStatus, nextStatus: PackageStatus): boolean {
  return NEXT_STATUSES[currentStatus].includes(nextStatus);
}
