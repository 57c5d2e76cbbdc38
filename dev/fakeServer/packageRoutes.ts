import type { NewPackage, PackageList, PackageUpdate } from '@/apis/generated';

import { createErrorResponse, createFieldError, defineSessionRoute, type Routes } from './routing';
import { createPackage, type FakeServerState } from './state';

const NOT_FOUND = createErrorResponse(404, 'not_found', 'We can’t find that package.');
const NOT_EXPECTED = createErrorResponse(409, 'package_not_expected', 'This package has already arrived.');
const LOCATION_UNAVAILABLE = createFieldError('locationId', 'This location no longer accepts packages.');

function isActiveLocation(state: FakeServerState, locationId: string): boolean {
  return state.directory.locations.some(({ id, active }) => id === locationId && active);
}

export const packageRoutes: Routes = {
  'GET /packages': defineSessionRoute(({ account: { packages } }, { state: { directory } }) => {
    const locations = directory.locations.filter(({ id }) => packages.some(({ locationId }) => locationId === id));
    return { status: 200, data: { ...directory, packages, locations } satisfies PackageList };
  }),

  'POST /packages': defineSessionRoute<NewPackage>(({ account }, { state, body }) => {
    const existingPackage = account.packages.find(({ trackingNumber }) => trackingNumber === body.trackingNumber);
    if (existingPackage) {
      return createErrorResponse(409, 'duplicate_tracking_number', 'You already saved this number.', {
        existingPackage,
      });
    }
    if (!isActiveLocation(state, body.locationId)) return LOCATION_UNAVAILABLE;
    return { status: 201, data: createPackage(account, body) };
  }),

  'PATCH /packages/:id': defineSessionRoute<PackageUpdate>(({ account }, { state, body, id }) => {
    const savedPackage = account.packages.find((candidate) => candidate.id === id);
    if (!savedPackage) return NOT_FOUND;
    if (body.locationId && savedPackage.status !== 'expected') return NOT_EXPECTED;
    if (body.locationId && !isActiveLocation(state, body.locationId)) return LOCATION_UNAVAILABLE;
    return { status: 200, data: Object.assign(savedPackage, body) };
  }),

  'DELETE /packages/:id': defineSessionRoute(({ account }, { id }) => {
    const savedPackage = account.packages.find((candidate) => candidate.id === id);
    if (!savedPackage) return NOT_FOUND;
    if (savedPackage.status !== 'expected') return NOT_EXPECTED;
    account.packages = account.packages.filter((candidate) => candidate !== savedPackage);
    return { status: 204 };
  }),
};
