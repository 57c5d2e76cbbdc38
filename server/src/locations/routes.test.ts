import { brotliDecompressSync, gunzipSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { generateSampleLocations } from '../../dev/sampleDirectory/sampleDirectory.ts';
import { startTestDirectory } from '../../tests/directory.ts';
import type { DirectoryCache } from './directoryCache.ts';
import { createLocationRoutes } from './routes.ts';
import { directorySchema } from './schemas.ts';
import { locations } from './table.ts';

async function requestDirectory(directoryCache: DirectoryCache, headers: Record<string, string> = {}) {
  return createLocationRoutes({ directoryCache }).request('/locations', { headers });
}

async function fetchDirectory(directoryCache: DirectoryCache) {
  const response = await requestDirectory(directoryCache);
  return directorySchema.parse(await response.json());
}

async function fetchEtag(directoryCache: DirectoryCache) {
  const response = await requestDirectory(directoryCache);
  return response.headers.get('ETag')!;
}

it('lists only active locations', async () => {
  const { directoryCache } = await startTestDirectory([{ id: 'A' }, { id: 'B', active: false }]);

  const directory = await fetchDirectory(directoryCache);

  expect(directory.locations.map((location) => location.id)).toEqual(['A']);
});

it("lists a Canadian location's prices in its currency, with metric labels", async () => {
  const fees = { smallFee: '4.00', mediumFee: '7.50', largeFee: '12.00', dailyStorageFee: '0.75' };
  const { directoryCache } = await startTestDirectory([{ country: 'CA', currency: 'CAD', ...fees }]);

  const directory = await fetchDirectory(directoryCache);

  expect(directory.locations[0]?.prices).toEqual([
    { kind: 'small', label: 'Small, up to 4.5 kg', amount: '4.00', currency: 'CAD' },
    { kind: 'medium', label: 'Medium, up to 14 kg', amount: '7.50', currency: 'CAD' },
    { kind: 'large', label: 'Large, up to 32 kg', amount: '12.00', currency: 'CAD' },
    { kind: 'storage_per_day', label: 'Storage per day', amount: '0.75', currency: 'CAD' },
  ]);
});

it('returns 304 for the current ETag', async () => {
  const { directoryCache } = await startTestDirectory([{ id: 'A' }]);

  const response = await requestDirectory(directoryCache, { 'If-None-Match': await fetchEtag(directoryCache) });

  expect(response.status).toBe(304);
});

it('returns 200 for the ETag of an earlier version', async () => {
  const { database, directoryCache } = await startTestDirectory([{ id: 'A' }]);
  const earlierEtag = await fetchEtag(directoryCache);
  await database.update(locations).set({ name: 'Renamed Store' });
  await directoryCache.refresh();

  const response = await requestDirectory(directoryCache, { 'If-None-Match': earlierEtag });

  expect(response.status).toBe(200);
});

it('gives the same locations the same ETag on every server', async () => {
  const firstServer = await startTestDirectory([{ id: 'A' }, { id: 'B' }]);
  const secondServer = await startTestDirectory([{ id: 'B' }, { id: 'A' }]);

  expect(await fetchEtag(firstServer.directoryCache)).toBe(await fetchEtag(secondServer.directoryCache));
});

it.each([
  ['gzip, deflate, br', 'br', brotliDecompressSync],
  ['gzip', 'gzip', gunzipSync],
  ['br;q=0, gzip', 'gzip', gunzipSync],
])('answers Accept-Encoding "%s" with a %s body', async (acceptEncoding, encoding, decompress) => {
  const { directoryCache } = await startTestDirectory([{ id: 'A' }]);

  const response = await requestDirectory(directoryCache, { 'Accept-Encoding': acceptEncoding });

  expect(response.headers.get('Content-Encoding')).toBe(encoding);
  expect(JSON.parse(decompress(await response.arrayBuffer()).toString())).toEqual(await fetchDirectory(directoryCache));
});

it.each(['br', 'gzip'])('sends 1,100 locations in at most 100 kB with %s', async (encoding) => {
  const { directoryCache } = await startTestDirectory(generateSampleLocations(1100));

  const response = await requestDirectory(directoryCache, { 'Accept-Encoding': encoding });

  expect((await response.arrayBuffer()).byteLength).toBeLessThanOrEqual(100_000);
});
