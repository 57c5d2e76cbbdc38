import { hash } from 'node:crypto';

import type { Routes } from './routing';

export const locationRoutes: Routes = {
  'GET /locations': ({ state: { directory }, ifNoneMatch }) => {
    const data = { ...directory, locations: directory.locations.filter(({ active }) => active) };
    const etag = `"${hash('sha1', JSON.stringify(data))}"`;
    return ifNoneMatch === etag ? { status: 304 } : { status: 200, data, headers: { etag } };
  },
};
